import { findNextFreeKeyNumber } from '@keyrail/domain/duplicates';
import { FIELD_LABELS } from '@keyrail/domain/labels';
import { useState } from 'react';

import Button from '../buttons/Button.js';
import Chip from '../inputs/Chip.js';
import TextField from '../inputs/TextField.js';
import Sheet from '../overlays/Sheet.js';
import BlockingVehicleNotice from '../vehicleForm/BlockingVehicleNotice.js';
import { isConflictError } from '../../forms/conflicts.js';
import { useAction } from '../../hooks/useAction.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useIsStockLoaded, useVehicles } from '../../hooks/useVehicles.js';
import { formatPlateText } from '../../utils/plateText.js';
import { showToast } from '../../utils/toast.js';

const KeyNumberSheet = ({ vehicle, onClose }) => {
  const { submitCommand } = useCommands();
  const isStockLoaded = useIsStockLoaded();
  const freeKeyNumber = findNextFreeKeyNumber(useVehicles());
  const [text, setText] = useState(vehicle.keyNumber ?? '');

  const save = useAction(async (keyNumber) => {
    const savedVehicle = await submitCommand('setKey', vehicle.id, { keyNumber });
    onClose();
    if (savedVehicle.keyNumber === vehicle.keyNumber) return;
    showToast(savedVehicle.keyNumber ? `Key ${savedVehicle.keyNumber} saved` : 'Key removed');
  });
  const saveText = () => save.run(text);
  const hasConflict = isConflictError(save.error);

  const handleChangeText = (nextText) => {
    setText(nextText);
    save.clearError();
  };

  const freeKeyChip = isStockLoaded && text !== freeKeyNumber && (
    <Chip label={`Use ${freeKeyNumber}`} onPress={() => handleChangeText(freeKeyNumber)} />
  );

  return (
    <Sheet
      title={`Key for ${formatPlateText(vehicle)}`}
      onClose={onClose}
      footer={
        <>
          <Button label="Save" busy={save.isBusy} onPress={saveText} />
          {vehicle.keyNumber !== null && (
            <Button label="Remove key" variant="outline" onPress={() => save.run(null)} />
          )}
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        label={FIELD_LABELS.keyNumber}
        value={text}
        invalid={save.error !== null}
        error={hasConflict ? null : save.error?.message}
        suffix={freeKeyChip}
        onChangeText={handleChangeText}
        onSubmitEditing={saveText}
      />
      <BlockingVehicleNotice error={save.error} onArchived={saveText} onOpen={onClose} />
    </Sheet>
  );
};

export default KeyNumberSheet;
