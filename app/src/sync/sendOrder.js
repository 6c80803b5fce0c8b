import { isBlockingEntry, isCheckInEntry, isPhotoEntry } from '../store/outboxEntry.js';

/**
 * The `unsentEntries` that may be sent now, in order. An entry waits for a refused or deferred
 * command before it on the same vehicle. A photo also waits for its vehicle's check-in.
 */
export const listSendableEntries = (unsentEntries, deferredIds) => {
  const blockedVehicleIds = new Set();
  const unsentVehicleIds = new Set();
  const uploadingVehicleIds = new Set();
  const sendableEntries = [];

  // The server takes no photo for an archived car, and cannot remove a photo that it lacks.
  const mustFollowUploads = ({ type, vehicleId, fields }) =>
    uploadingVehicleIds.has(vehicleId) && (type === 'removePhoto' || fields.stage === 'archived');

  for (const entry of unsentEntries) {
    const { id, vehicleId } = entry.command;
    if (blockedVehicleIds.has(vehicleId)) continue;

    if (isPhotoEntry(entry)) {
      if (entry.refusal !== null) continue;
      uploadingVehicleIds.add(vehicleId);
      if (!deferredIds.has(id) && !unsentVehicleIds.has(vehicleId)) sendableEntries.push(entry);
    } else if (isBlockingEntry(entry) || deferredIds.has(id) || mustFollowUploads(entry.command)) {
      blockedVehicleIds.add(vehicleId);
    } else {
      // A stage move may be the one that restores an archived car.
      if (isCheckInEntry(entry) || entry.command.type === 'moveStage')
        unsentVehicleIds.add(vehicleId);
      sendableEntries.push(entry);
    }
  }
  return sendableEntries;
};
