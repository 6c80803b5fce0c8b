import { Platform, Pressable, StyleSheet, Switch } from 'react-native';

import { COLORS } from '../../constants/theme.js';
import ListRow from '../display/ListRow.js';

const TRACK_COLORS = { false: COLORS.outline, true: COLORS.primary };
const WEB_PROPS = Platform.select({
  web: {
    activeThumbColor: COLORS.surface,
    // A click that bubbled to the row would toggle the value a second time.
    onClick: (event) => event.stopPropagation(),
  },
});

/** A `disabledReason` disables the switch and replaces `subtitle`. */
const SwitchRow = ({
  title,
  subtitle,
  value,
  onValueChange,
  disabled,
  disabledReason,
  ...rowProps
}) => {
  const isDisabled = Boolean(disabled || disabledReason);

  // The row extends the touch target. Screen readers and the keyboard use the switch itself.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={isDisabled ? undefined : () => onValueChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={disabledReason || subtitle}
        disabled={isDisabled}
        trailing={
          <Switch
            aria-label={title}
            value={value}
            onValueChange={onValueChange}
            disabled={isDisabled}
            trackColor={TRACK_COLORS}
            thumbColor={COLORS.surface}
            style={isDisabled && styles.disabled}
            {...WEB_PROPS}
          />
        }
        {...rowProps}
      />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  // iOS dims a disabled switch itself.
  disabled: { opacity: Platform.select({ ios: 1, default: 0.45 }) },
});

export default SwitchRow;
