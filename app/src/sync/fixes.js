import { LIMITS } from '@keyrail/domain/constants';
import { assertNoDuplicates, findLiveMatch } from '@keyrail/domain/duplicates';
import { parseCommandFields } from '@keyrail/domain/schemas/commands';

import { isCheckInEntry } from '../store/outboxEntry.js';
import { selectPhotoEntry, selectVehicleEntries } from '../store/outboxSelectors.js';
import { selectIsOffline } from '../store/sessionSlice.js';
import { selectAcceptedVehicles, selectVehicle } from '../store/vehicleSelectors.js';

/** Without `conditionNotes`, which would replace the other vehicle's. The merge appends them. */
const moveEntry = (entry, vehicleId) => {
  const { conditionNotes, ...fields } = entry.command.fields;
  return { ...entry, command: { ...entry.command, vehicleId, fields } };
};

/** The ways out of "Needs attention". Each takes the entry that was refused or keeps failing. */
export const createFixes = ({ store, outbox, commands }) => {
  const getBlockingVehicle = ({ refusal }) =>
    selectVehicle(store.getState(), refusal.details.vehicleId);

  const retryEntry = (entry) => outbox.replaceEntries([{ ...entry, refusal: null }]);

  const retryPhoto = async (photo) => {
    const entry = selectPhotoEntry(store.getState(), photo.id);
    if (entry) await retryEntry(entry);
  };

  /** The command keeps its id: the server stores no response for a command that it refused. */
  const changeFields = async (entry, changes) => {
    const { command } = entry;
    const fields = parseCommandFields(command.type, { ...command.fields, ...changes });
    const changedFields = Object.fromEntries(
      Object.keys(changes).map((name) => [name, fields[name]]),
    );
    const vehicle = { id: command.vehicleId, ...changedFields };
    assertNoDuplicates(vehicle, selectAcceptedVehicles(store.getState()));
    await retryEntry(commands.rewriteEntry(entry, fields));
  };

  /** Queues the archiving just before the refused entry, and sends that again. */
  const archiveBlockingVehicle = async (entry) => {
    const [archiveEntry] = commands.buildEntries(entry.refusal.details.vehicleId, [
      { type: 'moveStage', input: { stage: 'archived', archiveReason: 'sold' } },
    ]);
    await outbox.addEntries([{ ...archiveEntry, position: entry.position - 0.5 }]);
    await retryEntry(entry);
  };

  /** Notes become a comment when appending could overflow the field or overwrite unseen text. */
  const buildNotesChange = (vehicle, notes) => {
    const conditionNotes = [vehicle.conditionNotes, notes].filter(Boolean).join('\n\n');
    const isCurrent = !vehicle.areNotesMissing && !selectIsOffline(store.getState());
    return isCurrent && conditionNotes.length <= LIMITS.notesLength
      ? { type: 'editVehicle', input: { conditionNotes } }
      : { type: 'addComment', input: { text: notes } };
  };

  const listMergeChanges = (vehicle, { conditionNotes, keyNumber }) => {
    const changes = [];
    if (conditionNotes && !vehicle.conditionNotes.includes(conditionNotes)) {
      changes.push(buildNotesChange(vehicle, conditionNotes));
    }
    const otherVehicles = selectAcceptedVehicles(store.getState());
    const isKeyFree = keyNumber && !findLiveMatch({ keyNumber }, 'keyNumber', otherVehicles);
    if (isKeyFree && vehicle.keyNumber === null) {
      changes.push({ type: 'setKey', input: { keyNumber } });
    }
    return changes;
  };

  /** Moves a duplicate check-in's notes, photos and later changes to the car already in stock. */
  const mergeIntoExistingVehicle = async (checkInEntry) => {
    const vehicle = getBlockingVehicle(checkInEntry);
    const { vehicleId, fields } = checkInEntry.command;
    const movedEntries = selectVehicleEntries(store.getState(), vehicleId)
      .filter((entry) => !isCheckInEntry(entry))
      .map((entry) => moveEntry(entry, vehicle.id));
    // Later changes may have corrected the notes and the key of the check-in.
    const duplicate = selectVehicle(store.getState(), vehicleId) ?? fields;
    const newEntries = commands.buildEntries(vehicle.id, listMergeChanges(vehicle, duplicate));
    const entries = [...newEntries, ...movedEntries];
    if (entries.length > 0) await outbox.replaceEntries(entries);
    await outbox.discardEntries([checkInEntry]);
  };

  /** A check-in takes its photos and later changes with it, since they have no car without it. */
  const discardEntry = (entry) =>
    outbox.discardEntries(
      isCheckInEntry(entry)
        ? selectVehicleEntries(store.getState(), entry.command.vehicleId)
        : [entry],
    );

  return {
    retryEntry,
    retryPhoto,
    changeFields,
    archiveBlockingVehicle,
    mergeIntoExistingVehicle,
    discardEntry,
  };
};
