import { formatNumber } from '@keyrail/domain/formatting';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme.js';
import Icon from '../base/Icon.js';
import Text from '../base/Text.js';
import Touchable from '../base/Touchable.js';

/** A filter or a suggestion. The pill is shorter than its touch target. */
const Chip = ({ label, count, icon, selected, disabled, ...touchableProps }) => {
  const color = selected ? COLORS.primaryDark : COLORS.textSecondary;

  return (
    <Touchable
      selected={selected}
      disabled={disabled}
      highlightColor="transparent"
      style={[styles.target, disabled && styles.disabled]}
      {...touchableProps}
    >
      {({ hovered }) => (
        <View style={[styles.pill, hovered && styles.hovered, selected && styles.selected]}>
          {icon && <Icon name={icon} size={16} color={color} />}
          <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
            {count === undefined ? label : `${label} ${formatNumber(count)}`}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 34,
    paddingHorizontal: SPACING.gutter,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  label: { flexShrink: 1 },
  hovered: { backgroundColor: COLORS.surfaceMuted },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primaryTint },
  disabled: { opacity: 0.45 },
});

export default Chip;
