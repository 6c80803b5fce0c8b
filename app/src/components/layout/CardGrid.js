import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';

const CELL_PADDING = SPACING.gutter / 2;

/** One column on a phone and two on wider screens. Each of `items` needs an `id`. */
const CardGrid = ({ label, items, renderItem }) => {
  const { isPhone } = useBreakpoint();

  return (
    <View role="list" aria-label={label} style={styles.grid}>
      {items.map((item) => (
        <View key={item.id} role="listitem" style={[styles.cell, !isPhone && styles.halfWidth]}>
          {renderItem(item)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '100%', padding: CELL_PADDING },
  halfWidth: { width: '50%' },
});

export default CardGrid;
