import { needsMileageApproval } from '@keyrail/domain/commands/edit';
import { formatMileage } from '@keyrail/domain/formatting';
import { getLastSix } from '@keyrail/domain/identifiers';
import { findPendingApproval } from '@keyrail/domain/vehicle';

import { filterFields, formatFormValues, parseField, parseFieldValue } from './formValues.js';
import { clearStatusDates } from './registryFields.js';

// `typed` holds only the fields that the user changed. Every other field follows the vehicle as it
// syncs, and is never sent.

const getStoredValues = (vehicle) => ({ ...formatFormValues(vehicle), isNew: vehicle.isNew });

export const getEditValues = (vehicle, typed) => {
  const values = { ...getStoredValues(vehicle), ...typed };
  const vin = parseFieldValue('vin', values.vin);
  return vin ? { ...values, lastSix: getLastSix(vin) } : values;
};

/** Returns the next `typed`. A field that is set back to the vehicle's own text leaves it. */
export const setEditValue = (vehicle, typed, field, value) =>
  value === getStoredValues(vehicle)[field]
    ? filterFields(typed, (_value, typedField) => typedField !== field)
    : { ...typed, [field]: value };

/** The input of the editVehicle command. Invalid text stays in it, for the command to refuse. */
export const buildEditChanges = (vehicle, typed) =>
  clearStatusDates(
    filterFields(typed, (value, field) => parseField(field, value).data !== vehicle[field]),
  );

export const isCorrectionRequest = (vehicle, changes, role) => {
  const mileage = parseFieldValue('mileage', changes.mileage);
  return mileage !== null && needsMileageApproval(vehicle, mileage, role);
};

/** What a member with `role` needs to know about a mileage correction, or null. */
export const getMileageAdvice = (vehicle, changes, role) => {
  if (isCorrectionRequest(vehicle, changes, role)) {
    return `A lower mileage goes to a manager for approval. ${formatMileage(vehicle.mileage)} stands until then.`;
  }
  const correction = findPendingApproval(vehicle, 'mileage_correction');
  if (!correction) return null;
  return `A correction to ${formatMileage(correction.mileage)} is waiting for approval. Changing the mileage withdraws it.`;
};
