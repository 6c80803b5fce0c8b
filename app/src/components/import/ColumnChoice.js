import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme.js';
import Icon from '../base/Icon.js';
import Text from '../base/Text.js';
import Touchable from '../base/Touchable.js';
import Chip from '../inputs/Chip.js';
import ChipRow from '../inputs/ChipRow.js';

const UNUSED_LABEL = 'No column';

/** One field and its column, which expands to offer every column of the file. */
const ColumnChoice = ({ label, columns, value, example, expanded, onToggle, onSelect }) => (
  <View style={styles.container}>
    <Touchable
      aria-label={`${label}: ${value ?? UNUSED_LABEL}`}
      aria-expanded={expanded}
      style={styles.row}
      onPress={onToggle}
    >
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        <Text variant={value ? 'bodyStrong' : 'detail'} color={!value && COLORS.textSecondary}>
          {value ?? UNUSED_LABEL}
        </Text>
        {example ? (
          <Text variant="caption" color={COLORS.textSecondary} numberOfLines={1}>
            {example}
          </Text>
        ) : null}
      </View>
      <Icon name={expanded ? 'expand-less' : 'expand-more'} size={20} color={COLORS.textMuted} />
    </Touchable>
    {expanded && (
      <ChipRow label={`Column for ${label}`} overflow="wrap" style={styles.options}>
        {[...columns, null].map((column) => (
          <Chip
            key={column ?? ''}
            label={column ?? UNUSED_LABEL}
            selected={column === value}
            onPress={() => onSelect(column)}
          />
        ))}
      </ChipRow>
    )}
  </View>
);

const styles = StyleSheet.create({
  container: { borderTopWidth: 1, borderColor: COLORS.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
  value: { flex: 2 },
  options: { paddingBottom: SPACING.sm },
});

export default ColumnChoice;
