import { StyleSheet } from 'react-native';

import InputBox from '../../components/inputs/InputBox.js';
import { COLORS, FONTS, FONT_SIZES, SPACING } from '../../constants/theme.js';

const PLACEHOLDERS = { vrm: 'ENTER REG', vin: '17-CHARACTER VIN', lastSix: 'LAST SIX OF VIN' };

/** An input drawn as a number plate. `kind` is 'vrm', 'vin' or 'lastSix'. */
const PlateInput = ({ kind, inputStyle, ...inputProps }) => (
  <InputBox
    placeholder={PLACEHOLDERS[kind]}
    placeholderTextColor={kind === 'vrm' ? COLORS.warning : COLORS.textMuted}
    maxFontSizeMultiplier={1.1}
    style={[styles.plate, kind === 'vrm' && styles.yellowPlate, kind === 'vin' && styles.vinPlate]}
    inputStyle={[styles.text, kind === 'vin' && styles.vinText, inputStyle]}
    {...inputProps}
  />
);

const styles = StyleSheet.create({
  // Takes nearly all the spare width of its row. A button that wraps fills the next one.
  plate: { flexGrow: 1000, flexBasis: 140, borderColor: COLORS.outline },
  yellowPlate: { borderColor: COLORS.plateBorder, backgroundColor: COLORS.plate },
  vinPlate: { flexBasis: 205 },
  text: {
    ...FONTS.plate,
    paddingVertical: 0,
    paddingHorizontal: SPACING.xs,
    fontSize: FONT_SIZES.xxl,
    letterSpacing: 1,
    textAlign: 'center',
  },
  vinText: { fontSize: FONT_SIZES.xl },
});

export default PlateInput;
