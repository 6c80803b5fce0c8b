import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';

/** Lays `children` out side by side, vertically centred. */
const Row = ({ gap = SPACING.sm, wrap = false, style, ...viewProps }) => (
  <View style={[styles.row, wrap && styles.wrap, { gap }, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

export default Row;
