import { loadStock } from './loadStock.js';
import { loadTeam } from './loadTeam.js';

/** The team has read its alerts up to yesterday, and none of the replayed ones is e-mailed. */
const markOldAlertsRead = ({ database, clock }, workspace) =>
  database.system.query(
    `UPDATE notifications
     SET is_email_pending = false, is_read = is_read OR created_at < $1::timestamptz - interval '1 day'
     WHERE workspace_id = $2`,
    [clock.now(), workspace.id],
  );

/** The reminder job also runs during the replay, when it sees cars as they were weeks ago. */
const resetReminders = ({ database }, workspace) =>
  database.system.query(
    `WITH deleted AS (DELETE FROM notifications WHERE workspace_id = $1 AND topic = 'key_reminders')
     DELETE FROM reminders WHERE vehicle_id IN (SELECT id FROM vehicles WHERE workspace_id = $1)`,
    [workspace.id],
  );

/**
 * Loads the demo dealership into a running server, dated from the server's clock.
 *
 * @param server `{ url, context }`, as returned by startServer.
 * @returns `{ workspace, members }`. `members` is TEAM, with an `id` and a `token` for each.
 */
export const loadDemoDealership = async (server) => {
  const team = await loadTeam(server);
  await loadStock(server.context, team);
  await markOldAlertsRead(server.context, team.workspace);
  await resetReminders(server.context, team.workspace);
  return team;
};
