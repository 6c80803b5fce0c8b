import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SIZES, SPACING } from '../../constants/theme.js';

/** The buttons below a scrolling form or list, clear of the home indicator. */
const PinnedFooter = ({ maxWidth = SIZES.form, children }) => {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.footer, { paddingBottom: SPACING.gutter + insets.bottom }]}>
      <View style={[styles.content, { maxWidth }]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    padding: SPACING.gutter,
    borderTopWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  content: { width: '100%', gap: SPACING.sm },
});

export default PinnedFooter;
