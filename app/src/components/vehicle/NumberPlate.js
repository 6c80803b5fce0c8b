import { StyleSheet, View } from 'react-native';

import { COLORS, FONTS, FONT_SIZES, RADII, SPACING } from '../../constants/theme.js';
import { formatPlateText } from '../../utils/plateText.js';
import Text from '../base/Text.js';

/** A yellow plate for a VRM, or a white one for a last six. `size` is 'small' or 'large'. */
const NumberPlate = ({ vehicle, size = 'small', style }) => (
  <View style={[styles.container, style]}>
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={1.4}
      style={[styles.plate, styles[size], !vehicle.vrm && styles.lastSix]}
    >
      {formatPlateText(vehicle)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  plate: {
    ...FONTS.plate,
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: COLORS.plateBorder,
    borderRadius: RADII.sm,
    backgroundColor: COLORS.plate,
    letterSpacing: 1,
  },
  lastSix: { borderColor: COLORS.outline, backgroundColor: COLORS.surface },
  small: { fontSize: FONT_SIZES.lg, lineHeight: 24 },
  large: { fontSize: FONT_SIZES.xxl, lineHeight: 30 },
});

export default NumberPlate;
