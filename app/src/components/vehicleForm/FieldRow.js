import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/theme.js';

const MIN_ROW_WIDTH = 240;

/** Fields of equal width, side by side. They wrap when the system text size is large. */
const FieldRow = ({ children }) => {
  const { fontScale } = useWindowDimensions();
  const flexBasis = (MIN_ROW_WIDTH * fontScale) / Children.count(children);

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gutter },
  cell: { flexGrow: 1, flexShrink: 1 },
});

export default FieldRow;
