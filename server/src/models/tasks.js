import sql from 'sql-template-tag';
import { insertRecords, selectFields, updateRecords } from './columns.js';

const KEY_FIELDS = ['vehicleId', 'type'];
const TIME_FIELDS = ['updatedAt', 'statusChangedAt'];
const VALUE_FIELDS = [
  'status',
  'assignee',
  'note',
  'updatedBy',
  'statusChangedBy',
  'waitingSeconds',
  'workingSeconds',
];

/** A JSON array of the four tasks of the vehicle with the alias `v`. */
export const TASKS_JSON = sql`(
  SELECT array_to_json(array_agg(task ORDER BY task.type)) FROM (
    SELECT concat(t.vehicle_id, '_', t.type) AS id,
      ${selectFields('t', [...KEY_FIELDS, ...VALUE_FIELDS])},
      format_iso_time(t.updated_at) AS "updatedAt",
      format_iso_time(t.status_changed_at) AS "statusChangedAt"
    FROM tasks t WHERE t.vehicle_id = v.id
  ) task)`;

export const insertTasks = (db, workspaceId, tasks) =>
  insertRecords(db, {
    table: 'tasks',
    fields: ['workspaceId', ...KEY_FIELDS, ...VALUE_FIELDS, ...TIME_FIELDS],
    records: tasks.map((task) => ({ ...task, workspaceId })),
  });

export const updateTasks = (db, tasks) =>
  updateRecords(db, {
    table: 'tasks',
    keyFields: KEY_FIELDS,
    fields: [...VALUE_FIELDS, ...TIME_FIELDS],
    records: tasks,
  });

/** `{ vehicleId, type }` for each of the member's unfinished tasks on a live vehicle. */
export const listAssignedOpenTasks = async (db, member) => {
  const { rows } = await db.query(sql`
    SELECT ${selectFields('t', KEY_FIELDS)}
    FROM vehicles v JOIN tasks t ON t.vehicle_id = v.id
    WHERE v.workspace_id = ${member.workspaceId} AND v.stage <> 'archived'
      AND t.assignee = ${member.id} AND t.status IN ('todo', 'in_progress')`);
  return rows;
};
