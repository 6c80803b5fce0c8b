import { foldText } from '@keyrail/domain/text';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { buildMakeIndex, listSuggestions } from '../../forms/suggestions.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import Chip from '../inputs/Chip.js';
import ChipRow from '../inputs/ChipRow.js';
import FieldRow from './FieldRow.js';
import FormField from './FormField.js';

// Fewer on a wide screen, where a mouse cannot swipe and each chip is a tab stop.
const PHONE_CHIPS = { overflow: 'scroll', limit: 16 };
const WIDE_CHIPS = { overflow: 'wrap', limit: 6 };

const MakeModelFields = ({ form }) => {
  const vehicles = useVehicles();
  const { overflow, limit } = useBreakpoint().isPhone ? PHONE_CHIPS : WIDE_CHIPS;
  const makeIndex = useMemo(() => buildMakeIndex(vehicles), [vehicles]);
  const { field, names } = listSuggestions(makeIndex, form.values);

  return (
    <View>
      <FieldRow>
        <FormField form={form} field="make" />
        <FormField form={form} field="model" />
      </FieldRow>
      {names.length > 0 && (
        <View style={styles.suggestions}>
          <ChipRow key={field} label="Suggestions" overflow={overflow} style={styles.chips}>
            {names.slice(0, limit).map((name) => (
              <Chip
                key={name}
                label={name}
                selected={foldText(name) === foldText(form.values[field])}
                onPress={() => form.setValue(field, name)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The chips scroll to the edges of the card.
  suggestions: { marginTop: SPACING.sm, marginBottom: -SPACING.xs, marginHorizontal: -SPACING.md },
  chips: { paddingHorizontal: SPACING.md },
});

export default MakeModelFields;
