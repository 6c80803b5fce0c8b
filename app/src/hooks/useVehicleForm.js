import { FIELD_LABELS } from '@keyrail/domain/labels';
import { useEffect, useState } from 'react';

import { findConflicts } from '../forms/conflicts.js';
import { filterFields } from '../forms/formValues.js';
import { describeSaveError } from '../forms/saveErrors.js';
import { showErrorToast } from '../utils/toast.js';
import { useAction } from './useAction.js';
import { useFieldFocus } from './useFieldFocus.js';
import { useVehicles } from './useVehicles.js';

const isSaveShortcut = ({ nativeEvent: { key, ctrlKey, metaKey } }) =>
  key === 'Enter' && (ctrlKey || metaKey);

/**
 * The errors, conflicts and focus that the parts of a vehicle form share. The caller owns `values`.
 * `savedFields` are the fields as they would be saved, and `onSave` rejects to refuse them.
 */
export const useVehicleForm = ({ values, savedFields, fieldOrder, onChange, onSave }) => {
  const conflicts = findConflicts(savedFields, useVehicles());
  const focus = useFieldFocus();
  const [errors, setErrors] = useState({});
  const [failedFields, setFailedFields] = useState([]);

  // In an effect, so that the position is measured with the error messages laid out.
  useEffect(() => focus.revealFirstField(failedFields), [focus, failedFields]);

  const showError = (error) => {
    const { fieldErrors, fields } = describeSaveError(error, fieldOrder);
    setErrors(fieldErrors);
    setFailedFields(fields);
    if (fields.length === 0) showErrorToast(error);
  };

  const saveForm = (...saveArguments) => {
    // Reported first, so that nobody completes the form for a car that is already in stock.
    if (conflicts.identifierError) throw conflicts.identifierError;
    return onSave(...saveArguments);
  };
  const { run: save, isBusy: isSaving } = useAction(saveForm, { onError: showError });

  const setValue = (field, value) => {
    setErrors((current) => filterFields(current, (_message, errorField) => errorField !== field));
    onChange(field, value);
  };

  const handleKeyPress = (event) => {
    if (!isSaveShortcut(event)) return;
    event.preventDefault();
    save();
  };

  /** The props that connect a TextField to `field`. */
  const getFieldProps = (field) => ({
    ref: (input) => focus.attachInput(field, input),
    label: FIELD_LABELS[field],
    value: values[field],
    error: errors[field],
    autoComplete: 'off',
    onChangeText: (text) => setValue(field, text),
    onKeyPress: handleKeyPress,
  });

  return {
    values,
    errors,
    conflicts,
    isSaving,
    save,
    setValue,
    showError,
    clearErrors: () => setErrors({}),
    getFieldProps,
    attachScrollView: focus.attachScrollView,
    focusField: (field) => focus.focusFirstField([field]),
    focusNextField: (field) =>
      focus.focusFirstField(fieldOrder.slice(fieldOrder.indexOf(field) + 1)),
  };
};
