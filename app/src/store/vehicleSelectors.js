import { compareByArrival, isLive } from '@keyrail/domain/vehicle';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { selectDetails } from './detailsSlice.js';
import {
  buildEntryEvents,
  buildEntryPhoto,
  isCheckInEntry,
  mergeEntryEvents,
  mergeEntryPhotos,
} from './outboxEntry.js';
import {
  getEntryProblem,
  selectEntriesByVehicleId,
  selectVehicleEntries,
} from './outboxSelectors.js';
import { selectFailureCounts, selectUploadProgress } from './outboxSlice.js';
import { projectVehicle } from './projectVehicle.js';
import { selectConfirmedVehiclesById } from './stockSlice.js';
import { selectCommandContext } from './teamSelectors.js';

// Memoised on each entry's identity, so that a change to one vehicle re-renders no other.
const projectVehicleOnce = weakMapMemoize((context, confirmedVehicle, ...entries) =>
  projectVehicle(confirmedVehicle, entries, context),
);

const selectProjectedVehiclesById = createSelector(
  [selectConfirmedVehiclesById, selectEntriesByVehicleId, selectCommandContext],
  (confirmedById, entriesByVehicleId, context) =>
    Object.fromEntries(
      Object.entries(entriesByVehicleId).map(([vehicleId, entries]) => [
        vehicleId,
        projectVehicleOnce(context, confirmedById[vehicleId] ?? null, ...entries),
      ]),
    ),
);

/** A live or archived vehicle with its unsent commands applied, or null when it is not known. */
export const selectVehicle = (state, vehicleId) =>
  selectProjectedVehiclesById(state)[vehicleId] ??
  selectConfirmedVehiclesById(state)[vehicleId] ??
  null;

const hasSameKeys = (first, second) => {
  const keys = Object.keys(first);
  return keys.length === Object.keys(second).length && keys.every((key) => key in second);
};

// An arrival time never changes, so the stock is sorted only when a vehicle is added or removed.
const listIdsByArrival = lruMemoize(
  (vehiclesById) =>
    Object.values(vehiclesById)
      .sort(compareByArrival)
      .map(({ id }) => id),
  hasSameKeys,
);

const selectIdsByArrival = createSelector([selectConfirmedVehiclesById], listIdsByArrival);

/** Every live vehicle with its unsent commands applied: unsent check-ins, then the latest arrivals. */
export const selectVehicles = createSelector(
  [selectIdsByArrival, selectConfirmedVehiclesById, selectProjectedVehiclesById],
  (confirmedIds, confirmedById, projectedById) =>
    Object.values(projectedById)
      .filter((vehicle) => vehicle !== null && !(vehicle.id in confirmedById))
      .sort(compareByArrival)
      .concat(confirmedIds.map((id) => projectedById[id] ?? confirmedById[id]))
      .filter(isLive),
);

/** The vehicles whose key, VRM and VIN are taken. A refused check-in has taken none. */
export const selectAcceptedVehicles = (state) =>
  selectVehicles(state).filter(
    ({ id, syncState }) =>
      syncState !== 'refused' ||
      !selectVehicleEntries(state, id).some((entry) => isCheckInEntry(entry) && entry.refusal),
  );

const getUploadState = (entry, problem, progress) => {
  if (entry.isSent) return 'done';
  if (progress !== undefined) return 'uploading';
  return problem ? 'failed' : 'queued';
};

export const selectVehiclePhotos = createSelector(
  [selectDetails, selectVehicleEntries, selectFailureCounts, selectUploadProgress],
  (details, entries, failureCounts, uploadProgress) =>
    mergeEntryPhotos(details.photos, entries, (entry) => {
      const problem = getEntryProblem(entry, failureCounts);
      const progress = uploadProgress[entry.command.id];
      return {
        ...buildEntryPhoto(entry),
        uploadState: getUploadState(entry, problem, progress),
        progress: progress ?? 0,
        failureMessage: problem?.message ?? null,
      };
    }),
);

export const selectVehicleEvents = createSelector(
  [selectDetails, selectVehicleEntries],
  (details, entries) =>
    mergeEntryEvents(details.events, entries, (entry) =>
      buildEntryEvents(entry).map((event) => ({ ...event, isUnsent: !entry.isSent })),
    ),
);
