import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { COLORS, FONTS, FONT_SIZES, RADII, SIZES, SPACING } from '../../constants/theme.js';

/** The bordered TextInput that TextField and SearchField share. The box shows the focus. */
const InputBox = ({
  prefix,
  suffix,
  invalid,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const accentColor = invalid ? COLORS.error : COLORS.charcoal;

  const handleFocus = (event) => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View
      style={[
        styles.box,
        inputProps.readOnly && styles.readOnly,
        style,
        (isFocused || invalid) && { borderColor: accentColor },
        isFocused && { boxShadow: `0 0 0 1px ${accentColor}` },
      ]}
    >
      {prefix ? <View style={styles.prefix}>{prefix}</View> : null}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={COLORS.textMuted}
        maxFontSizeMultiplier={2}
        // On iOS, the page follows the caret only of a multiline input that does not scroll itself.
        scrollEnabled={false}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
        {...inputProps}
      />
      {suffix ? <View style={styles.suffix}>{suffix}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.control,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.control,
    backgroundColor: COLORS.surface,
  },
  readOnly: { backgroundColor: COLORS.page, borderColor: COLORS.border },
  input: {
    ...FONTS.regular,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: SPACING.gutter,
    fontSize: FONT_SIZES.md,
    color: COLORS.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  prefix: { marginLeft: SPACING.gutter, marginRight: -SPACING.xs },
  suffix: { marginRight: SPACING.xs },
});

export default InputBox;
