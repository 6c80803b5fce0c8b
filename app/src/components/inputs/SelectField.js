import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme.js';
import Icon from '../base/Icon.js';
import Text from '../base/Text.js';
import Touchable from '../base/Touchable.js';
import OptionPicker from '../overlays/OptionPicker.js';

/** A labelled field that opens an OptionPicker. `value` must be the value of one of `options`. */
const SelectField = ({ label, options, value, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value).label;

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={styles.box}
      >
        <Text numberOfLines={1} style={styles.value}>
          {valueLabel}
        </Text>
        <Icon name="expand-more" size={20} color={COLORS.textMuted} />
      </Touchable>
      <OptionPicker
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={(selectedValue) => selectedValue !== value && onChange(selectedValue)}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.gutter,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.control,
  },
  value: { flex: 1 },
});

export default SelectField;
