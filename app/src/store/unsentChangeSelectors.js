import { hasPermission } from '@keyrail/domain/permissions';
import { isLive } from '@keyrail/domain/vehicle';
import { createSelector } from '@reduxjs/toolkit';

import { isCheckInEntry, isPhotoEntry } from './outboxEntry.js';
import { selectEntriesByVehicleId, selectProblems } from './outboxSelectors.js';
import { selectConfirmedVehiclesById } from './stockSlice.js';
import { selectRole } from './teamSelectors.js';

/** The field of the command that the server objected to, if a different value could be sent. */
const findRefusedField = ({ command: { fields } }, problem, blockingVehicle) => {
  if (problem.code === 'key_in_use' && fields.keyNumber) return 'keyNumber';
  if (problem.details.fieldErrors?.location) return 'location';
  if (problem.code !== 'duplicate_vehicle') return null;
  return (
    ['vrm', 'vin'].find((name) => fields[name] && fields[name] === blockingVehicle?.[name]) ?? null
  );
};

const describeFixes = (entry, problem, vehiclesById, role) => {
  const otherVehicle = vehiclesById[problem.details.vehicleId];
  const blockingVehicle = otherVehicle && isLive(otherVehicle) ? otherVehicle : null;
  return {
    blockingVehicle,
    refusedField: findRefusedField(entry, problem, blockingVehicle),
    canMerge:
      problem.code === 'duplicate_vehicle' && isCheckInEntry(entry) && blockingVehicle !== null,
    canArchive: blockingVehicle?.stage === 'sold' && hasPermission(role, 'moveStage'),
  };
};

const listHeldEntries = (entry, entriesByVehicleId) => {
  if (isPhotoEntry(entry)) return [];
  return entriesByVehicleId[entry.command.vehicleId].filter(
    ({ position, isSent }) => position > entry.position && !isSent,
  );
};

/** Each problem with the later entries that wait behind it, and the fixes that apply to it. */
export const selectAttentionItems = createSelector(
  [selectProblems, selectEntriesByVehicleId, selectConfirmedVehiclesById, selectRole],
  (problems, entriesByVehicleId, vehiclesById, role) =>
    problems.map(({ entry, problem }) => ({
      entry,
      problem,
      heldEntries: listHeldEntries(entry, entriesByVehicleId),
      ...describeFixes(entry, problem, vehiclesById, role),
    })),
);

/** The unsent entries that need only a connection, as one array for each vehicle. */
export const selectWaitingGroups = createSelector(
  [selectEntriesByVehicleId, selectAttentionItems],
  (entriesByVehicleId, items) => {
    const listedEntries = new Set(
      items.flatMap(({ entry, heldEntries }) => [entry, ...heldEntries]),
    );
    return Object.values(entriesByVehicleId)
      .map((entries) => entries.filter((entry) => !entry.isSent && !listedEntries.has(entry)))
      .filter((entries) => entries.length > 0);
  },
);
