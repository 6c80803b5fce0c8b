import { createDrawerNavigator } from '@react-navigation/drawer';
import { Platform, StyleSheet } from 'react-native';

import FirstRunOffers from '../components/alerts/FirstRunOffers.js';
import { COLORS, SIZES } from '../constants/theme.js';
import { useBannerTaps } from '../hooks/useBannerTaps.js';
import { useBreakpoint } from '../hooks/useBreakpoint.js';
import { useDraftReminder } from '../hooks/useDraftReminder.js';
import { useDeferredSection } from '../hooks/useOpenSection.js';
import DrawerContent from './DrawerContent.js';
import DrawerScreenLayout from './DrawerScreenLayout.js';
import { listScreens } from './screens.js';
import { extendSectionRouter } from './sectionRouter.js';

const Drawer = createDrawerNavigator();

// A browser's Back retraces every step. Android's visits each section at most once.
const HISTORY_PROPS = Platform.select({
  web: { backBehavior: 'fullHistory', UNSTABLE_router: extendSectionRouter },
  default: { backBehavior: 'history' },
});

const renderDrawerContent = (contentProps) => <DrawerContent {...contentProps} />;

const renderDrawerScreenLayout = (layoutProps) => <DrawerScreenLayout {...layoutProps} />;

const DrawerNavigator = () => {
  const { isDesk } = useBreakpoint();
  useDeferredSection();
  useDraftReminder();
  useBannerTaps();

  return (
    <>
      <Drawer.Navigator
        {...HISTORY_PROPS}
        drawerContent={renderDrawerContent}
        screenLayout={renderDrawerScreenLayout}
        screenOptions={{
          headerShown: false,
          drawerType: isDesk ? 'permanent' : 'front',
          drawerStyle: [styles.drawer, { width: isDesk ? SIZES.drawer : SIZES.slidingDrawer }],
          overlayColor: COLORS.backdrop,
          overlayAccessibilityLabel: 'Close menu',
        }}
      >
        {listScreens('drawer').map(({ name, component }) => (
          <Drawer.Screen key={name} name={name} component={component} />
        ))}
      </Drawer.Navigator>
      <FirstRunOffers />
    </>
  );
};

const styles = StyleSheet.create({
  drawer: { borderRightWidth: 0, backgroundColor: COLORS.primary },
});

export default DrawerNavigator;
