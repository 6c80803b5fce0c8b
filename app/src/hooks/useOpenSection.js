import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { ROUTES } from '../constants/routes.js';

/** Returns `openSection(routeName, params)`: shows a drawer screen, closing any screen above it. */
export const useOpenSection = () => {
  const navigation = useNavigation();

  return useCallback(
    (routeName, params) =>
      navigation.navigate(ROUTES.drawer, { screen: routeName, params }, { pop: true }),
    [navigation],
  );
};
