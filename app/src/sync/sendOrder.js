import { UNIQUE_FIELDS } from '@keyrail/domain/duplicates';
import { isCheckInEntry, isPhotoEntry } from '../store/outboxEntry.js';

const isArchiving = ({ fields }) => fields.stage === 'archived';

/** A stage move may be the one that restores an archived vehicle. */
const mustPrecedePhotos = (entry) => isCheckInEntry(entry) || entry.command.type === 'moveStage';

/** The server takes no photo for an archived vehicle, and cannot remove one that it lacks. */
const mustFollowPhotos = (command) => isArchiving(command) || command.type === 'removePhoto';

/**
 * The `unsentEntries` that may be sent now, in order. An entry waits for any command before it on
 * the same vehicle that is refused, deferred or itself waiting.
 */
export const listSendableEntries = (unsentEntries, deferredIds) => {
  const blockedVehicleIds = new Set();
  const photoBlockedVehicleIds = new Set();
  const uploadingVehicleIds = new Set();
  const sendableEntries = [];
  let isArchivingImminent = false;

  const visitPhoto = (entry) => {
    const { id, vehicleId } = entry.command;
    if (entry.refusal !== null) return;
    uploadingVehicleIds.add(vehicleId);
    if (!deferredIds.has(id) && !photoBlockedVehicleIds.has(vehicleId)) sendableEntries.push(entry);
  };

  const visitCommand = (entry) => {
    const { command, refusal } = entry;
    const awaitsPhotos = uploadingVehicleIds.has(command.vehicleId) && mustFollowPhotos(command);
    // The command may reuse the key or an identifier that the archiving is about to release.
    const awaitsArchiving =
      isArchivingImminent && UNIQUE_FIELDS.some((field) => command.fields[field]);
    isArchivingImminent ||= awaitsPhotos && isArchiving(command) && deferredIds.size === 0;

    if (refusal !== null || deferredIds.has(command.id) || awaitsPhotos || awaitsArchiving) {
      blockedVehicleIds.add(command.vehicleId);
      return;
    }
    if (mustPrecedePhotos(entry)) photoBlockedVehicleIds.add(command.vehicleId);
    sendableEntries.push(entry);
  };

  for (const entry of unsentEntries) {
    if (blockedVehicleIds.has(entry.command.vehicleId)) continue;
    if (isPhotoEntry(entry)) visitPhoto(entry);
    else visitCommand(entry);
  }
  return sendableEntries;
};
