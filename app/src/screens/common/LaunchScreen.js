import { Platform, StyleSheet, View } from 'react-native';

import BrandMark from '../../components/brand/BrandMark.js';
import { COLORS } from '../../constants/theme.js';

// Continues the splash: the native one on a phone, and public/index.html's in a browser.
const SPLASH = Platform.select({
  web: { backgroundColor: COLORS.page, markSize: 72 },
  default: { backgroundColor: COLORS.primary, markSize: 192 },
});

/** Shown while the stored session is read. */
const LaunchScreen = () => (
  <View accessible role="progressbar" aria-label="Opening Keyrail" style={styles.screen}>
    <BrandMark size={SPLASH.markSize} />
  </View>
);

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: SPLASH.backgroundColor,
  },
});

export default LaunchScreen;
