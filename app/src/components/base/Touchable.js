import { Platform, Pressable, StyleSheet } from 'react-native';

import { COLORS } from '../../constants/theme.js';

// react-native-web activates only role="button" with the space bar.
const SPACE_BAR_ROLES = ['checkbox', 'radio', 'tab'];
// ARIA forbids aria-selected on a button, and React Native has no aria-pressed.
const SELECTED_PROP = Platform.select({ web: 'aria-pressed', default: 'aria-selected' });

/** The base of every control. `highlightColor` is its background while hovered or pressed. */
const Touchable = ({
  role = 'button',
  highlightColor = COLORS.page,
  selected,
  disabled,
  onPress,
  style,
  ...pressableProps
}) => {
  const handleKeyDown = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress(event);
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={SPACE_BAR_ROLES.includes(role) ? handleKeyDown : undefined}
      style={({ hovered, pressed }) => [
        style,
        (hovered || pressed) && !disabled && { backgroundColor: highlightColor },
        pressed && styles.pressed,
      ]}
      {...{ [SELECTED_PROP]: selected }}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.75 },
});

export default Touchable;
