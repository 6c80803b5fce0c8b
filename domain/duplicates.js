import { createConflictError } from './errors.js';
import { getVehicleIdentifier } from './identifiers.js';
import { isLive } from './vehicle.js';

/** No two live vehicles share a value of any of these. */
export const UNIQUE_FIELDS = ['vrm', 'vin', 'keyNumber'];

const DUPLICATE_VEHICLE_MESSAGE = 'Already in stock – open it?';

/** Another live vehicle with the same non-empty value of `field`, or null. */
export const findLiveMatch = (vehicle, field, otherVehicles) => {
  if (!vehicle[field]) return null;
  const isMatch = (other) =>
    other[field] === vehicle[field] && other.id !== vehicle.id && isLive(other);
  return otherVehicles.find(isMatch) ?? null;
};

/** A shared VRM or VIN blocks a write. A shared last six does not. */
const findDuplicateVehicle = (vehicle, otherVehicles) =>
  findLiveMatch(vehicle, 'vrm', otherVehicles) ?? findLiveMatch(vehicle, 'vin', otherVehicles);

const createDuplicateError = (code, message, { id, stage }) =>
  createConflictError(code, message, { vehicleId: id, stage });

export const assertNoDuplicates = (vehicle, otherVehicles) => {
  const duplicate = findDuplicateVehicle(vehicle, otherVehicles);
  if (duplicate)
    throw createDuplicateError('duplicate_vehicle', DUPLICATE_VEHICLE_MESSAGE, duplicate);

  const keyOwner = findLiveMatch(vehicle, 'keyNumber', otherVehicles);
  if (keyOwner) {
    const message = `Key ${vehicle.keyNumber} is on ${getVehicleIdentifier(keyOwner)}`;
    throw createDuplicateError('key_in_use', message, keyOwner);
  }
};

/** The lowest positive integer that no live vehicle has as its key. "007" occupies 7. */
export const findNextFreeKeyNumber = (vehicles) => {
  const usedNumbers = new Set(vehicles.filter(isLive).map(({ keyNumber }) => Number(keyNumber)));
  let keyNumber = 1;
  while (usedNumbers.has(keyNumber)) keyNumber += 1;
  return String(keyNumber);
};
