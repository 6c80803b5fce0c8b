import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';

import { ROUTES } from '../constants/routes.js';

const hasPushedScreen = (navigation) => (navigation.getParent() ?? navigation).getState().index > 0;

/** Returns `openSection(routeName, params)`: shows a drawer screen, closing any screen above it. */
export const useOpenSection = () => {
  const navigation = useNavigation();

  return useCallback(
    (routeName, params) => {
      const section = { screen: routeName, params };
      // Given both steps in one action, React Navigation only rewinds the browser's history, and
      // so loses the entry that Back should return to.
      const isDeferred = Platform.OS === 'web' && hasPushedScreen(navigation);
      const drawerParams = isDeferred ? { deferredSection: section } : section;
      navigation.navigate(ROUTES.drawer, drawerParams, { pop: true });
    },
    [navigation],
  );
};

// Back restores the drawer's earlier params, which must not open their section a second time.
const openedSections = new WeakSet();

/** For the drawer's route: opens `deferredSection` once the screens above it have closed. */
export const useDeferredSection = () => {
  const navigation = useNavigation();
  const section = useRoute().params?.deferredSection;

  useEffect(() => {
    if (!section || openedSections.has(section)) return undefined;
    const timer = setTimeout(() => {
      openedSections.add(section);
      navigation.navigate(ROUTES.drawer, section, { pop: true });
    });
    return () => clearTimeout(timer);
  }, [navigation, section]);
};
