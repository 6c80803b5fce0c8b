import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, FONTS, FONT_SIZES, RADII, SIZES, SPACING } from '../../constants/theme.js';
import Text from '../base/Text.js';

const INPUT_STYLE = {
  ...FONTS.regular,
  boxSizing: 'border-box',
  minHeight: SIZES.control,
  padding: SPACING.gutter,
  border: `1px solid ${COLORS.borderStrong}`,
  borderRadius: RADII.control,
  background: COLORS.surface,
  color: COLORS.text,
  fontSize: FONT_SIZES.md,
};

/** Edits one part of the Date `value` with the browser's picker. `mode` is 'date' or 'time'. */
const DateTimeField = ({ label, mode, value, onChange, style }) => {
  // The input's own value while it has focus, which is empty until all its parts are typed.
  const [typedText, setTypedText] = useState(null);
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  const handleChange = ({ target }) => {
    setTypedText(target.value);
    const { date, time } = { ...parts, [mode]: target.value };
    const nextValue = new Date(`${date}T${time}`);
    if (!Number.isNaN(nextValue.getTime())) onChange(nextValue);
  };

  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      <input
        type={mode}
        aria-label={label}
        value={typedText ?? parts[mode]}
        onChange={handleChange}
        onBlur={() => setTypedText(null)}
        style={INPUT_STYLE}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});

export default DateTimeField;
