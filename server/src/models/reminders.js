import { KEY_MISSING_DELAY_MS, KEY_OVERDUE_DELAY_MS } from '@keyrail/domain/alerts/reminders';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import sql from 'sql-template-tag';

/** Narrows the vehicles by index. listDueReminders in the domain decides what is sent. */
const selectUnclaimedReminders = (now) => sql`
  SELECT * FROM (
    SELECT workspace_id, id AS vehicle_id, 'key_missing' AS kind, created_at AS started_at
    FROM vehicles
    WHERE key_number IS NULL AND stage IN ('arrived', 'in_prep') AND imported_stage IS NULL
      AND created_at <= ${subMilliseconds(now, KEY_MISSING_DELAY_MS)}
    UNION ALL
    SELECT workspace_id, id, 'key_overdue', key_taken_at
    FROM vehicles WHERE key_taken_at <= ${subMilliseconds(now, KEY_OVERDUE_DELAY_MS)}
  ) due
  WHERE NOT EXISTS (
    SELECT FROM reminders r
    WHERE r.vehicle_id = due.vehicle_id AND r.kind = due.kind AND r.started_at = due.started_at
  )`;

export const listWorkspaceIdsToRemind = async (db, now) => {
  const { rows } = await db.query(sql`
    SELECT DISTINCT workspace_id FROM (${selectUnclaimedReminders(now)}) unclaimed`);
  return rows.map((row) => row.workspace_id);
};

/** Records the workspace's newly due reminders, and returns `{ vehicleId, kind }` for each. */
export const claimDueReminders = async (db, workspaceId, now) => {
  const { rows } = await db.query(sql`
    INSERT INTO reminders (vehicle_id, kind, started_at)
    SELECT vehicle_id, kind, started_at FROM (${selectUnclaimedReminders(now)}) unclaimed
    WHERE workspace_id = ${workspaceId}
    RETURNING vehicle_id AS "vehicleId", kind`);
  return rows;
};
