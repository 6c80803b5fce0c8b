import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme.js';
import Text from '../base/Text.js';
import Button from '../buttons/Button.js';

const DISPLAY_FORMATS = { date: 'EEE d MMM', time: 'HH:mm' };

/** Edits one part of the Date `value` with the platform's picker. `mode` is 'date' or 'time'. */
const DateTimeField = ({ label, mode, value, onChange, style }) => {
  const valueText = format(value, DISPLAY_FORMATS[mode]);
  const pickerProps = { mode, value, onValueChange: (_event, date) => onChange(date) };

  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      {Platform.OS === 'android' ? (
        <Button
          label={valueText}
          aria-label={`${label}: ${valueText}`}
          variant="outline"
          onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
        />
      ) : (
        <DateTimePicker
          {...pickerProps}
          aria-label={label}
          display="compact"
          locale="en-GB"
          accentColor={COLORS.primary}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { alignItems: 'flex-start', gap: SPACING.xs },
});

export default DateTimeField;
