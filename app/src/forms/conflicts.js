import { assertNoDuplicates, findLiveMatch } from '@keyrail/domain/duplicates';
import { getLastSix } from '@keyrail/domain/identifiers';

import { parseFieldValue } from './formValues.js';

export const isConflictError = (error) =>
  error?.code === 'duplicate_vehicle' || error?.code === 'key_in_use';

const findConflictError = (vehicle, vehicles) => {
  try {
    assertNoDuplicates(vehicle, vehicles);
    return null;
  } catch (error) {
    if (isConflictError(error)) return error;
    throw error;
  }
};

/**
 * Checks unsaved `fields` (raw text, and the `id` of an edited vehicle) against live `vehicles`.
 * `identifierError` and `keyError` are what a save would throw. `lastSixMatch` only warns.
 */
export const findConflicts = ({ id, ...fields }, vehicles) => {
  const vrm = parseFieldValue('vrm', fields.vrm);
  const vin = parseFieldValue('vin', fields.vin);
  const lastSix = vin ? getLastSix(vin) : parseFieldValue('lastSix', fields.lastSix);
  const keyNumber = parseFieldValue('keyNumber', fields.keyNumber);

  const identifierError = findConflictError({ id, vrm, vin }, vehicles);
  return {
    identifierError,
    keyError: findConflictError({ id, keyNumber }, vehicles),
    lastSixMatch: identifierError ? null : findLiveMatch({ id, lastSix }, 'lastSix', vehicles),
  };
};
