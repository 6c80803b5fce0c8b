import { listDueReminders } from '@keyrail/domain/alerts/reminders';
import { claimDueReminders, listWorkspaceIdsToRemind } from '../models/reminders.js';
import { listVehiclesByIds } from '../models/vehicles.js';
import { recordAlerts } from '../writes/alerts.js';
import { writeAsSystem } from '../writes/transaction.js';

/** The claim and the notifications commit together under the workspace lock, so each goes once. */
const raiseWorkspaceReminders = async (write) => {
  const { db, workspace, members, receivedAt } = write;
  const claims = await claimDueReminders(db, workspace.id, receivedAt);
  const vehicleIds = claims.map(({ vehicleId }) => vehicleId);
  const vehicles = await listVehiclesByIds(db, workspace.id, vehicleIds);
  const vehiclesById = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));

  const alerts = claims.flatMap(({ vehicleId, kind }) => {
    const dueReminders = listDueReminders(vehiclesById.get(vehicleId), members, receivedAt);
    return dueReminders.filter((reminder) => reminder.kind === kind);
  });
  await recordAlerts(write, alerts);
};

export const raiseReminders = async (context) => {
  const workspaceIds = await listWorkspaceIdsToRemind(context.database.system, context.clock.now());
  for (const workspaceId of workspaceIds) {
    await writeAsSystem(context, workspaceId, raiseWorkspaceReminders);
  }
};
