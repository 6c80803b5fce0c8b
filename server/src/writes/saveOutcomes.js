import { isDeepStrictEqual } from 'node:util';
import { listCommandAlerts } from '@keyrail/domain/alerts/changeAlerts';
import { findTask } from '@keyrail/domain/tasks';
import { isLive } from '@keyrail/domain/vehicle';
import { saveApproval } from '../models/approvals.js';
import { buildEventSearchText, insertEvents } from '../models/historyEvents.js';
import { insertTasks, updateTasks } from '../models/tasks.js';
import { insertVehicles, updateVehicles } from '../models/vehicles.js';
import { reserveRevisions } from '../models/workspaces.js';
import { recordAlerts } from './alerts.js';

/** One `{ storedVehicle, vehicle }` for each vehicle: before its first command and after its last. */
const mergeOutcomes = (outcomes) => {
  const changesById = new Map();
  for (const { previousVehicle, vehicle } of outcomes) {
    const change = changesById.get(vehicle.id) ?? { storedVehicle: previousVehicle };
    changesById.set(vehicle.id, { ...change, vehicle });
  }
  return [...changesById.values()];
};

const listChangedTasks = ({ storedVehicle, vehicle }) =>
  vehicle.tasks.filter((task) => !isDeepStrictEqual(task, findTask(storedVehicle, task.type)));

const saveVehicles = async ({ db, workspace }, outcomes) => {
  const mergedChanges = mergeOutcomes(outcomes);
  const firstRevision = await reserveRevisions(db, workspace.id, mergedChanges.length);
  const changes = mergedChanges.map(({ storedVehicle, vehicle }, index) => ({
    storedVehicle,
    vehicle: { ...vehicle, workspaceId: workspace.id, revision: firstRevision + index },
  }));
  const updates = changes.filter(({ storedVehicle }) => storedVehicle !== null);
  const inserts = changes.filter(({ storedVehicle }) => storedVehicle === null);
  const updatedVehicles = updates.map(({ vehicle }) => vehicle);
  const newVehicles = inserts.map(({ vehicle }) => vehicle);
  const newTasks = newVehicles.flatMap(({ tasks }) => tasks);

  const liveUpdates = updates.filter(({ storedVehicle }) => isLive(storedVehicle));
  const archivedUpdates = updates.filter(({ storedVehicle }) => !isLive(storedVehicle));

  // A task changes only while its vehicle is live: before it is archived, or after it is restored.
  // Updates go before an insert that takes a key they release.
  await updateTasks(db, liveUpdates.flatMap(listChangedTasks));
  await updateVehicles(db, updatedVehicles);
  await updateTasks(db, archivedUpdates.flatMap(listChangedTasks));
  await insertVehicles(db, newVehicles);
  await insertTasks(db, workspace.id, newTasks);
};

/** A check-in is also found by the identifiers that the vehicle arrived with. */
const getSearchableText = ({ type, summary }, { vrm, vin, lastSix }) =>
  type === 'checked_in' ? [summary, vrm, vin ?? lastSix].join(' ') : summary;

const listEventRecords = ({ workspace, receivedAt }, outcomes) =>
  outcomes.flatMap(({ vehicle, events }) =>
    events.map((event) => ({
      ...event,
      workspaceId: workspace.id,
      receivedAt,
      searchText: buildEventSearchText(getSearchableText(event, vehicle)),
    })),
  );

/** Stores everything that the commands produced, in the write's transaction. */
export const saveOutcomes = async (write, outcomes) => {
  await saveVehicles(write, outcomes);
  await insertEvents(write.db, listEventRecords(write, outcomes));
  const approvals = outcomes.flatMap((outcome) => outcome.approvals);
  for (const approval of approvals) await saveApproval(write.db, write.workspace.id, approval);
  const alerts = outcomes.flatMap((outcome) => listCommandAlerts(outcome, write.members));
  await recordAlerts(write, alerts, approvals);
};
