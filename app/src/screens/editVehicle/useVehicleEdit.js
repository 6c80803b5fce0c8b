import { IDENTIFIER_FIELDS } from '@keyrail/domain/identifiers';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { CONDITION_FIELDS, DESCRIPTION_FIELDS } from '../../forms/formValues.js';
import {
  buildEditChanges,
  getEditValues,
  getMileageAdvice,
  isCorrectionRequest,
  setEditValue,
} from '../../forms/vehicleEdit.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useCurrentMember } from '../../hooks/useTeam.js';
import { useVehicleForm } from '../../hooks/useVehicleForm.js';
import { showToast } from '../../utils/toast.js';

const FIELD_ORDER = [
  ...IDENTIFIER_FIELDS,
  'make',
  'model',
  ...DESCRIPTION_FIELDS,
  ...CONDITION_FIELDS,
];
const CORRECTION_MESSAGE = 'Saved. The lower mileage goes to a manager for approval.';

/** The state of the Edit form. A successful `form.save()` closes the screen. */
export const useVehicleEdit = (vehicle) => {
  const navigation = useNavigation();
  const role = useCurrentMember()?.role;
  const { submitCommand } = useCommands();
  const [typed, setTyped] = useState({});
  const [isSaved, setIsSaved] = useState(false);
  const changes = buildEditChanges(vehicle, typed);
  const hasChanges = !isSaved && Object.keys(changes).length > 0;

  // In an effect, so that the unsaved-changes guard is off before the screen closes.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const saveChanges = async () => {
    if (hasChanges) {
      await submitCommand('editVehicle', vehicle.id, changes);
      showToast(isCorrectionRequest(vehicle, changes, role) ? CORRECTION_MESSAGE : 'Changes saved');
    }
    setIsSaved(true);
  };

  const form = useVehicleForm({
    values: getEditValues(vehicle, typed),
    savedFields: { id: vehicle.id, ...changes },
    fieldOrder: FIELD_ORDER,
    onChange: (field, value) => setTyped((current) => setEditValue(vehicle, current, field, value)),
    onSave: saveChanges,
  });

  return { form, hasChanges, mileageAdvice: getMileageAdvice(vehicle, changes, role) };
};
