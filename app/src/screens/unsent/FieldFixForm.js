import { findNextFreeKeyNumber } from '@keyrail/domain/duplicates';
import { FIELD_LABELS } from '@keyrail/domain/labels';
import { useState } from 'react';

import { useAction } from '../../hooks/useAction.js';
import { useFixes } from '../../hooks/useUnsentChanges.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import Button from '../../components/buttons/Button.js';
import TextField from '../../components/inputs/TextField.js';
import Row from '../../components/layout/Row.js';

/** Sends a refused change again with another key number, registration or VIN. */
const FieldFixForm = ({ item: { entry, refusedField }, onCancel }) => {
  const { changeFields } = useFixes();
  const vehicles = useVehicles();
  // Kept from the first render: `refusedField` becomes null if the other car changes meanwhile.
  const [field] = useState(refusedField);
  const [value, setValue] = useState(() =>
    field === 'keyNumber' ? findNextFreeKeyNumber(vehicles) : entry.command.fields[field],
  );
  const { run: saveValue, error } = useAction(() => changeFields(entry, { [field]: value }));

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        label={FIELD_LABELS[field]}
        value={value}
        error={error?.message}
        onChangeText={setValue}
        onSubmitEditing={saveValue}
      />
      <Row wrap>
        <Button size="small" label="Save and send" onPress={saveValue} />
        <Button size="small" variant="outline" label="Cancel" onPress={onCancel} />
      </Row>
    </>
  );
};

export default FieldFixForm;
