import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SHADOWS, SPACING } from '../../constants/theme.js';
import Text from '../base/Text.js';
import Touchable from '../base/Touchable.js';

export const FLOATING_BUTTON_HEIGHT = 56;

/** The main action of a list. The list needs FLOATING_BUTTON_HEIGHT of extra bottom padding. */
const FloatingButton = ({ label, ...touchableProps }) => {
  const insets = useSafeAreaInsets();

  return (
    <Touchable
      highlightColor={COLORS.primaryDark}
      style={[styles.button, { bottom: SPACING.md + insets.bottom }]}
      {...touchableProps}
    >
      <Text variant="bodyStrong" color={COLORS.textOnDark}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    ...SHADOWS.floating,
    position: 'absolute',
    right: SPACING.md,
    minHeight: FLOATING_BUTTON_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primary,
  },
});

export default FloatingButton;
