import { applyCommand } from '@keyrail/domain/commands/applyCommand';
import { UNIQUE_FIELDS } from '@keyrail/domain/duplicates';
import { LIMITS } from '@keyrail/domain/constants';
import { createForbiddenError, createInvalidError } from '@keyrail/domain/errors';
import { parseCommandFields } from '@keyrail/domain/schemas/commands';

import { mergeEntryPhotos } from '../store/outboxEntry.js';
import { selectPhotoEntry } from '../store/outboxSelectors.js';
import { selectUploadProgress } from '../store/outboxSlice.js';
import { selectIsActive } from '../store/sessionSlice.js';
import { selectConfirmedVehiclesById } from '../store/stockSlice.js';
import { selectCommandContext } from '../store/teamSelectors.js';
import {
  selectAcceptedVehicles,
  selectVehicle,
  selectVehiclePhotos,
} from '../store/vehicleSelectors.js';
import { canQueueCommand } from './commandRequests.js';
import { OUTBOX_VERSION } from './outbox.js';
import { createSerialQueue } from './scheduling.js';

/** What the list of unsent changes and the timeline show for a command. */
const describeResult = ({ vehicle: { vrm, lastSix }, events }) => ({
  identifiers: { vrm, lastSix },
  events,
});

/** Omits a duplicate that is already queued: the server refuses it, so it blocks no new command. */
const listOtherVehicles = (state, vehicle, { type, fields }) => {
  if (type !== 'moveStage' && !UNIQUE_FIELDS.some((field) => fields[field])) return [];
  return selectAcceptedVehicles(state).filter(
    (other) => !UNIQUE_FIELDS.some((field) => vehicle?.[field] && vehicle[field] === other[field]),
  );
};

/** Checks a user's changes against what the device knows, and queues them. */
export const createCommands = ({ services: { createId }, store, clock, outbox }) => {
  // One at a time, so that a double tap is checked against the first tap's result.
  const enqueue = createSerialQueue();

  /** Turns `changes` (`{ type, input, photo }`) to one vehicle into entries, or throws. */
  const buildEntries = (vehicleId, changes) => {
    const state = store.getState();
    if (!selectIsActive(state)) throw createForbiddenError('Sign in to make changes.');
    let vehicle = selectVehicle(state, vehicleId);
    const context = selectCommandContext(state);
    const entries = [];

    for (const { type, input, photo = null } of changes) {
      const fields = parseCommandFields(type, input);
      const position = clock.issueCommandTime();
      const madeAt = new Date(position).toISOString();
      const command = { id: createId(), type, vehicleId, madeAt, fields };
      const photos = mergeEntryPhotos(selectVehiclePhotos(state, vehicleId), entries);
      const otherVehicles = listOtherVehicles(state, vehicle, command);
      const result = applyCommand(vehicle, command, {
        ...context,
        photos,
        otherVehicles,
        receivedAt: madeAt,
      });
      vehicle = result.vehicle;
      entries.push({
        version: OUTBOX_VERSION,
        authorId: context.actor.id,
        position,
        command,
        ...describeResult(result),
        photo,
        refusal: null,
        isSent: false,
      });
    }
    return entries;
  };

  /** A refused entry with other `fields`. Everything before it has reached the server. */
  const rewriteEntry = (entry, fields) => {
    const state = store.getState();
    const command = { ...entry.command, fields };
    const vehicle = selectConfirmedVehiclesById(state)[command.vehicleId] ?? null;
    const context = {
      ...selectCommandContext(state),
      otherVehicles: [],
      receivedAt: command.madeAt,
    };
    return { ...entry, command, ...describeResult(applyCommand(vehicle, command, context)) };
  };

  /** Resolves with the changed vehicle once every change is stored. */
  const queueChanges = (vehicleId, changes) =>
    enqueue(async () => {
      if (changes.length > 0) await outbox.addEntries(buildEntries(vehicleId, changes));
      return selectVehicle(store.getState(), vehicleId);
    });

  const buildPhotoChanges = (photos, existingCount, taskType) =>
    photos.map(({ fileName, width, height, isIdentifier }, index) => ({
      type: 'addPhoto',
      input: { photoId: createId(), taskType, isIdentifier },
      photo: { fileName, width, height, ordinal: existingCount + index + 1 },
    }));

  const submitCommand = async (type, vehicleId, input) => {
    if (!canQueueCommand(type)) throw new TypeError(`Command type "${type}" cannot be queued.`);
    return queueChanges(vehicleId, [{ type, input }]);
  };

  const checkInVehicle = async (input, photos = []) => {
    if (photos.length > LIMITS.photosPerCheckIn) {
      const message = `A check-in takes up to ${LIMITS.photosPerCheckIn} photos.`;
      throw createInvalidError(message, { photos: message });
    }
    return queueChanges(createId(), [{ type: 'checkIn', input }, ...buildPhotoChanges(photos, 0)]);
  };

  const addPhotos = (vehicleId, photos, taskType) => {
    const existingCount = selectVehicle(store.getState(), vehicleId)?.photoCount ?? 0;
    return queueChanges(vehicleId, buildPhotoChanges(photos, existingCount, taskType));
  };

  /** A photo that has not left the device is discarded without a request. */
  const removePhoto = async ({ id: photoId, vehicleId }) => {
    const state = store.getState();
    const entry = selectPhotoEntry(state, photoId);
    const isWaiting = entry && !entry.isSent && !(entry.command.id in selectUploadProgress(state));
    if (isWaiting) await outbox.discardEntries([entry]);
    else await submitCommand('removePhoto', vehicleId, { photoId });
  };

  return { buildEntries, rewriteEntry, submitCommand, checkInVehicle, addPhotos, removePhoto };
};
