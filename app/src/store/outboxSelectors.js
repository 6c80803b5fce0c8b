import { createSelector } from '@reduxjs/toolkit';

import { isPhotoEntry } from './outboxEntry.js';
import { isStalled, selectEntries, selectFailureCounts } from './outboxSlice.js';

const NO_ENTRIES = [];

const STALLED_PROBLEM = {
  code: 'stalled',
  message: 'This keeps failing to send. Keyrail will carry on trying.',
  details: {},
};

export const selectEntriesByVehicleId = createSelector([selectEntries], (entries) => {
  const entriesByVehicleId = {};
  for (const entry of entries) (entriesByVehicleId[entry.command.vehicleId] ??= []).push(entry);
  return entriesByVehicleId;
});

export const selectVehicleEntries = (state, vehicleId) =>
  selectEntriesByVehicleId(state)[vehicleId] ?? NO_ENTRIES;

export const selectUnsentEntries = createSelector([selectEntries], (entries) =>
  entries.filter(({ isSent }) => !isSent),
);

export const selectUnsentCount = (state) => selectUnsentEntries(state).length;

const selectEntriesByPhotoId = createSelector([selectEntries], (entries) =>
  Object.fromEntries(
    entries.filter(isPhotoEntry).map((entry) => [entry.command.fields.photoId, entry]),
  ),
);

export const selectPhotoEntry = (state, photoId) => selectEntriesByPhotoId(state)[photoId] ?? null;

/** `{ code, message, details }` when the entry was refused or keeps failing. Otherwise null. */
export const getEntryProblem = (entry, failureCounts) =>
  entry.refusal ?? (isStalled(entry, failureCounts) ? STALLED_PROBLEM : null);

/** The entries under "Needs attention", each with its `problem`. */
export const selectProblems = createSelector(
  [selectUnsentEntries, selectFailureCounts],
  (entries, failureCounts) =>
    entries
      .map((entry) => ({ entry, problem: getEntryProblem(entry, failureCounts) }))
      .filter(({ problem }) => problem !== null),
);

export const selectProblemCount = (state) => selectProblems(state).length;
