import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES } from '../../constants/theme.js';
import Icon from '../base/Icon.js';
import Touchable from '../base/Touchable.js';

/** `label` is the accessible name. `variant` is 'plain', 'outline' or 'onDark'. */
const IconButton = ({
  icon,
  label,
  variant = 'plain',
  busy = false,
  disabled = false,
  style,
  children,
  ...touchableProps
}) => {
  const isOnDark = variant === 'onDark';
  const color = isOnDark ? COLORS.textOnDark : COLORS.textSecondary;

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      highlightColor={isOnDark ? COLORS.borderOnDark : COLORS.surfaceMuted}
      style={[
        styles.button,
        variant === 'outline' && styles.outline,
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  outline: {
    width: SIZES.control,
    height: SIZES.control,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.md,
    backgroundColor: COLORS.surface,
  },
  disabled: { opacity: 0.45 },
});

export default IconButton;
