import { assertNoDuplicates } from '../duplicates.js';
import { createConflictError, createNotFoundError } from '../errors.js';
import { assertPermission } from '../permissions.js';
import { buildSearchTokens } from '../search.js';
import { isTaskFinished } from '../tasks.js';
import { isLive } from '../vehicle.js';
import { decideApproval, requestSignoff } from './approval.js';
import { checkInVehicle, importVehicle } from './arrival.js';
import { createChange } from './change.js';
import { addComment } from './comment.js';
import { editVehicle } from './edit.js';
import { setKey, setKeyHolder } from './keys.js';
import { addPhoto, removePhoto } from './photo.js';
import { moveStage, updatePrepStage } from './stage.js';
import { updateTask } from './task.js';

/** `permission` is the minimum. A handler asserts more where it depends on the fields. */
const COMMAND_TYPES = {
  checkIn: { handler: checkInVehicle, permission: 'checkIn', createsVehicle: true },
  importVehicle: { handler: importVehicle, permission: 'importStock', createsVehicle: true },
  editVehicle: { handler: editVehicle, permission: 'setKey' },
  moveStage: { handler: moveStage, permission: 'moveStage', allowsArchived: true },
  setKey: { handler: setKey, permission: 'setKey' },
  setKeyHolder: { handler: setKeyHolder, permission: 'holdKey' },
  updateTask: { handler: updateTask, permission: 'updateTask' },
  addComment: { handler: addComment, permission: 'addComment' },
  addPhoto: { handler: addPhoto, permission: 'addPhoto' },
  removePhoto: { handler: removePhoto, permission: 'addPhoto' },
  requestSignoff: { handler: requestSignoff, permission: 'requestSignoff' },
  decideApproval: { handler: decideApproval, permission: 'decideSignoff' },
};

const assertWritable = (vehicle, { allowsArchived }) => {
  if (!vehicle) throw createNotFoundError('That car could not be found.');
  if (!isLive(vehicle) && !allowsArchived) {
    const message = 'This car is archived. A manager can restore it.';
    throw createConflictError('vehicle_archived', message, { vehicleId: vehicle.id });
  }
};

/**
 * Applies one command to one vehicle, without mutating its arguments. The server runs it to decide
 * a write, and the app runs it to show queued writes.
 *
 * @param vehicle The current vehicle, or null for a command that creates one.
 * @param command `{id, type, vehicleId, madeAt, fields}`, with `fields` from parseCommandFields.
 * @param context `{actor, receivedAt, activeMemberIds, locations, otherVehicles, photos}`.
 * @returns The next `vehicle`, its history `events`, and the `approvals` opened or closed.
 * @throws {KeyrailError} When a permission or a rule refuses the command.
 */
export const applyCommand = (vehicle, command, context) => {
  const commandType = COMMAND_TYPES[command.type];
  assertPermission(context.actor.role, commandType.permission);
  // A repeated check-in with the same vehicle id changes nothing.
  if (commandType.createsVehicle && vehicle) return { vehicle, events: [], approvals: [] };
  if (!commandType.createsVehicle) assertWritable(vehicle, commandType);

  const change = createChange(vehicle, command, context);
  commandType.handler(change);
  updatePrepStage(change);

  const nextVehicle = change.vehicle;
  if (isLive(nextVehicle)) assertNoDuplicates(nextVehicle, context.otherVehicles);
  nextVehicle.prepDone = nextVehicle.tasks.filter(isTaskFinished).length;
  nextVehicle.searchTokens = buildSearchTokens(nextVehicle);
  nextVehicle.updatedAt = context.receivedAt;
  return { vehicle: nextVehicle, events: change.events, approvals: change.approvals };
};
