import { useId } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme.js';
import Icon from '../base/Icon.js';
import Text from '../base/Text.js';
import Touchable from '../base/Touchable.js';

const OUTLINED = { fill: COLORS.surface, border: COLORS.borderStrong };
const PALETTES = {
  primary: { fill: COLORS.primary, highlight: COLORS.primaryDark, text: COLORS.textOnDark },
  dark: { fill: COLORS.charcoal, highlight: COLORS.slate, text: COLORS.textOnDark },
  outline: { ...OUTLINED, highlight: COLORS.surfaceMuted, text: COLORS.textSecondary },
  danger: { ...OUTLINED, highlight: COLORS.primaryTint, text: COLORS.error },
  text: { highlight: COLORS.primaryTint, text: COLORS.primaryDark },
};

/** A `disabledReason` disables the button and is shown below it. `style` positions the whole. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  busy = false,
  disabled = false,
  disabledReason,
  style,
  ...touchableProps
}) => {
  const reasonId = useId();
  const { fill = 'transparent', border = 'transparent', highlight, text } = PALETTES[variant];
  const isDisabled = disabled || Boolean(disabledReason);

  return (
    <View style={[styles.container, style]}>
      <Touchable
        disabled={isDisabled || busy}
        aria-busy={busy}
        aria-describedby={disabledReason ? reasonId : undefined}
        highlightColor={highlight}
        style={[
          styles.button,
          styles[size],
          { backgroundColor: fill, borderColor: border },
          isDisabled && styles.disabled,
        ]}
        {...touchableProps}
      >
        {busy && <ActivityIndicator aria-hidden color={text} />}
        {!busy && icon && <Icon name={icon} size={20} color={text} />}
        <Text variant={size === 'small' ? 'label' : 'bodyStrong'} color={text} style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {disabledReason ? (
        <Text id={reasonId} variant="caption" style={styles.label}>
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, maxWidth: '100%' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.md,
  },
  regular: { minHeight: SIZES.control },
  small: { minHeight: SIZES.touchTarget },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
