import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES } from '../constants/theme.js';
import { useBreakpoint } from '../hooks/useBreakpoint.js';
import { useOpenSection } from '../hooks/useOpenSection.js';
import Menu from './Menu.js';
import ScreenBoundary from './ScreenBoundary.js';
import { findScreen } from './screens.js';

/** A pushed screen covers the drawer, so at a desk it shows the menu beside itself. */
const StackScreenLayout = ({ route, children }) => {
  const { isDesk } = useBreakpoint();
  const openSection = useOpenSection();

  return (
    <View style={styles.layout}>
      {isDesk && (
        <View style={styles.menu}>
          <Menu activeRouteName={findScreen(route.name).section} onSelect={openSection} />
        </View>
      )}
      <View style={styles.screen}>
        <ScreenBoundary route={route} leading="back">
          {children}
        </ScreenBoundary>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  menu: { width: SIZES.drawer, backgroundColor: COLORS.primary },
  screen: { flex: 1 },
});

export default StackScreenLayout;
