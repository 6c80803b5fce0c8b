import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import Text from '../base/Text.js';
import Touchable from '../base/Touchable.js';

const SEMANTICS = {
  radio: { groupRole: 'radiogroup', stateProp: 'aria-checked' },
  tab: { groupRole: 'tablist', stateProp: 'aria-selected' },
};
const TRACK_PADDING = 3;

/** `options` is `[{ value, label }]`. `role` is 'radio' for a value, or 'tab' to switch views. */
const SegmentedControl = ({ label, options, value, onChange, role = 'radio', disabled, style }) => {
  const { groupRole, stateProp } = SEMANTICS[role];
  const { isPhone } = useBreakpoint();

  return (
    <View role={groupRole} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...{ [stateProp]: isSelected }}
            disabled={disabled}
            highlightColor="transparent"
            onPress={() => !isSelected && onChange(option.value)}
            style={[
              styles.target,
              role === 'tab' && styles.equalWidth,
              disabled && !isSelected && styles.disabled,
            ]}
          >
            {({ hovered }) => (
              <View
                style={[
                  styles.segment,
                  isPhone && styles.narrowSegment,
                  hovered && styles.hovered,
                  isSelected && styles.selected,
                ]}
              >
                <Text variant="label" color={isSelected && COLORS.text} style={styles.label}>
                  {option.label}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: RADII.control,
    backgroundColor: COLORS.surfaceMuted,
  },
  target: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingVertical: TRACK_PADDING,
    borderRadius: RADII.control,
  },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADII.md,
  },
  narrowSegment: { paddingHorizontal: SPACING.sm },
  hovered: { backgroundColor: COLORS.border },
  selected: { ...SHADOWS.card, backgroundColor: COLORS.surface },
  disabled: { opacity: 0.45 },
  label: { textAlign: 'center' },
});

export default SegmentedControl;
