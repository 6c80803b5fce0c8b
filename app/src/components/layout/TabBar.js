import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme.js';
import SegmentedControl from '../inputs/SegmentedControl.js';

/** The tabs below a screen's header. Takes the props of SegmentedControl. */
const TabBar = (controlProps) => (
  <View style={styles.bar}>
    <SegmentedControl role="tab" style={styles.tabs} {...controlProps} />
  </View>
);

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  tabs: { width: '100%', maxWidth: SIZES.form },
});

export default TabBar;
