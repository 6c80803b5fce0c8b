import { LIMITS } from '@keyrail/domain/constants';
import { findNextFreeKeyNumber } from '@keyrail/domain/duplicates';
import { useMemo } from 'react';

import { parseFieldValue } from '../../forms/formValues.js';
import { useIsSettled } from '../../hooks/useIsSettled.js';
import { useIsStockLoaded, useVehicles } from '../../hooks/useVehicles.js';
import { getMotMileageWarning } from '../../utils/registryStatus.js';
import Notice from '../feedback/Notice.js';
import Chip from '../inputs/Chip.js';
import TextField from '../inputs/TextField.js';
import BlockingVehicleNotice from './BlockingVehicleNotice.js';
import FieldRow from './FieldRow.js';
import FormField from './FormField.js';

/** Mileage, key number and condition notes. `mileageAdvice` is a sentence about the typed mileage. */
const ConditionFields = ({ form, motMileage = null, mileageAdvice, notesDisabledReason }) => {
  const { mileage, keyNumber } = form.values;
  const vehicles = useVehicles();
  const isStockLoaded = useIsStockLoaded();
  const isMileageSettled = useIsSettled(mileage);
  const keyError = useIsSettled(keyNumber) ? form.conflicts.keyError : null;
  const freeKeyNumber = useMemo(() => findNextFreeKeyNumber(vehicles), [vehicles]);
  const motWarning = getMotMileageWarning(parseFieldValue('mileage', mileage), motMileage);

  const freeKeyChip = isStockLoaded && keyNumber === '' && (
    <Chip
      label={`Use ${freeKeyNumber}`}
      onPress={() => form.setValue('keyNumber', freeKeyNumber)}
    />
  );

  return (
    <>
      <FieldRow>
        <FormField form={form} field="mileage" suffix="mi" />
        <FormField
          form={form}
          field="keyNumber"
          suffix={freeKeyChip}
          invalid={Boolean(keyError || form.errors.keyNumber)}
        />
      </FieldRow>
      <BlockingVehicleNotice error={keyError} />
      {isMileageSettled && motWarning && <Notice type="warning" message={motWarning} />}
      {isMileageSettled && mileageAdvice && <Notice message={mileageAdvice} />}
      <TextField
        {...form.getFieldProps('conditionNotes')}
        multiline
        placeholder="Damage, spare keys, service history…"
        characterLimit={LIMITS.notesLength}
        disabledReason={notesDisabledReason}
      />
    </>
  );
};

export default ConditionFields;
