import { applyCommand } from '@keyrail/domain/commands/applyCommand';
import { KeyrailError } from '@keyrail/domain/errors';
import { chooseCoverPhoto } from '@keyrail/domain/photos';

import {
  isCheckInEntry,
  isPhotoEntry,
  listRemovedPhotoIds,
  mergeEntryPhotos,
} from './outboxEntry.js';

/** A refused command is not shown as applied, but a refused check-in keeps its car on the board. */
const getVisibleCommand = (entry) => {
  const { command, refusal } = entry;
  if ('photoId' in command.fields) return null;
  if (refusal === null) return command;
  if (!isCheckInEntry(entry)) return null;
  return refusal.code === 'key_in_use'
    ? { ...command, fields: { ...command.fields, keyNumber: null } }
    : command;
};

const applyEntry = (vehicle, entry, context) => {
  const command = getVisibleCommand(entry);
  if (!command) return vehicle;
  try {
    const fullContext = { ...context, receivedAt: command.madeAt, otherVehicles: [] };
    return applyCommand(vehicle, command, fullContext).vehicle;
  } catch (error) {
    // A command that no longer applies stays queued: only the server refuses it.
    if (error instanceof KeyrailError) return vehicle;
    throw error;
  }
};

/** The confirmed count may already include a photo whose acknowledgement is still to come. */
const countPhotos = (confirmedCount, entries) => {
  const photoEntries = entries.filter(isPhotoEntry);
  const maxCount = Math.max(confirmedCount, ...photoEntries.map(({ photo }) => photo.ordinal));
  const count = confirmedCount + photoEntries.length - listRemovedPhotoIds(entries).length;
  return Math.max(0, Math.min(count, maxCount));
};

/** `applyCommand` needs a vehicle's whole photo list, which the feed does not carry. */
const getPhotoFields = ({ photoCount, coverPhotoId }, entries) => {
  const candidates = mergeEntryPhotos(coverPhotoId ? [{ id: coverPhotoId }] : [], entries);
  return {
    photoCount: countPhotos(photoCount, entries),
    coverPhotoId: chooseCoverPhoto(candidates)?.id ?? null,
  };
};

const getSyncState = (entries) => {
  if (entries.some(({ refusal }) => refusal !== null)) return 'refused';
  return entries.every(({ isSent }) => isSent) ? undefined : 'unsent';
};

/** The vehicle as its author sees it: `entries`, in order, over the confirmed state or null. */
export const projectVehicle = (confirmedVehicle, entries, context) => {
  const vehicle = entries.reduce(
    (current, entry) => applyEntry(current, entry, context),
    confirmedVehicle,
  );
  if (!vehicle) return null;
  return { ...vehicle, ...getPhotoFields(vehicle, entries), syncState: getSyncState(entries) };
};
