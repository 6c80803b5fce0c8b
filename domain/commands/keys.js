import { createConflictError } from '../errors.js';
import { KEY_REASON_LABELS } from '../labels.js';
import { assertPermission } from '../permissions.js';
import { assertActiveMember, writeField } from './change.js';
import { writeLocation, writeVehicleField } from './vehicleFields.js';

export const clearKeyHolder = (vehicle) => {
  Object.assign(vehicle, { keyHolderId: null, keyTakenAt: null, keyReason: null });
};

export const writeKeyNumber = (change, keyNumber) => {
  writeVehicleField(change, 'keyNumber', keyNumber);
  if (change.vehicle.keyNumber === null) clearKeyHolder(change.vehicle);
};

export const setKey = (change) => writeKeyNumber(change, change.command.fields.keyNumber);

const describeHolderChange = ({ vehicle, actor }, holderId) => {
  if (holderId === null) return { action: 'returned', details: {} };
  if (holderId === vehicle.keyHolderId) return { action: 'still out', details: {} };
  if (holderId !== actor.id) return { action: 'handed', details: { toMemberId: holderId } };
  if (vehicle.keyHolderId === null) return { action: 'taken', details: {} };
  return { action: 'taken over', details: { fromMemberId: vehicle.keyHolderId } };
};

const buildHolderEvent = (change, holderId, reason) => {
  const { action, details } = describeHolderChange(change, holderId);
  const title = `Key ${change.vehicle.keyNumber} ${action}`;
  const summary = reason ? `${title}\n${KEY_REASON_LABELS[reason]}` : title;
  return { type: 'key_holder_changed', summary, details };
};

const assertHolderAllowed = (change, holderId) => {
  const { vehicle, actor, command } = change;
  if (holderId !== actor.id) assertPermission(actor.role, 'assignKey');
  // Prep staff set a location only when they return a key.
  if (command.fields.location) assertPermission(actor.role, 'editVehicle');
  assertActiveMember(change, 'holderId', holderId);
  if (vehicle.keyNumber === null) {
    throw createConflictError('no_key', 'Give this car a key number first.');
  }
};

export const setKeyHolder = (change) => {
  const { vehicle, command } = change;
  const { holderId, location } = command.fields;
  const reason = holderId === null ? null : (command.fields.reason ?? null);
  if (holderId !== null) assertHolderAllowed(change, holderId);

  writeField(change, {
    field: 'keyHolderId',
    // The holder and the reason are written together, as one value.
    currentValue: `${vehicle.keyHolderId}:${vehicle.keyReason}`,
    value: `${holderId}:${reason}`,
    event: buildHolderEvent(change, holderId, reason),
    assignValue: () => {
      if (holderId !== vehicle.keyHolderId) vehicle.keyTakenAt = holderId ? command.madeAt : null;
      vehicle.keyHolderId = holderId;
      vehicle.keyReason = reason;
    },
  });
  if (location) writeLocation(change, location);
};
