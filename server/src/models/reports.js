import { UK_TIME_ZONE } from '@keyrail/domain/time';
import sql from 'sql-template-tag';

// A difference of UK wall-clock times, so a day on which the clocks change counts as one day.
const DAYS_TO_READY = sql`date_part('epoch',
  (v.first_ready_at AT TIME ZONE ${UK_TIME_ZONE}) - (v.created_at AT TIME ZONE ${UK_TIME_ZONE})
) / 86400`;

/** A vehicle that was imported as ready has no `first_ready_at`, so no period includes it. */
const buildPeriodCondition = (workspaceId, { start, end }) => sql`
  v.workspace_id = ${workspaceId} AND v.first_ready_at >= ${start} AND v.first_ready_at < ${end}`;

/** A row for each week that has vehicles, and one for the whole period with a null `weekIndex`. */
export const listReadyMedians = async (db, workspaceId, period) => {
  const { rows } = await db.query(sql`
    SELECT week_index AS "weekIndex", count(*) AS "readyCount",
      percentile_cont(0.5) WITHIN GROUP (ORDER BY days) AS "medianDaysToReady"
    FROM (
      SELECT width_bucket(v.first_ready_at, ${period.weekStarts}::timestamptz[]) - 1 AS week_index,
        ${DAYS_TO_READY} AS days
      FROM vehicles v WHERE ${buildPeriodCondition(workspaceId, period)}
      OFFSET 0 -- Computes days once a row, and not once for each grouping set.
    ) ready_vehicles
    GROUP BY ROLLUP (week_index)`);
  return rows;
};

/** Mean days before the first sign-off, by task type, longest first. Omits tasks not needed. */
export const listTaskTimes = async (db, workspaceId, period) => {
  const { rows } = await db.query(sql`
    SELECT t.type, count(*) AS "taskCount",
      avg(t.waiting_seconds::float8) / 86400 AS "waitingDays",
      avg(t.working_seconds::float8) / 86400 AS "workingDays"
    FROM vehicles v JOIN tasks t ON t.vehicle_id = v.id
    WHERE ${buildPeriodCondition(workspaceId, period)} AND t.status <> 'not_needed'
    GROUP BY t.type
    ORDER BY avg(t.waiting_seconds::float8) + avg(t.working_seconds::float8) DESC, t.type`);
  return rows;
};

export const listSlowestVehicles = async (db, workspaceId, period, limit) => {
  const { rows } = await db.query(sql`
    SELECT v.id, ${DAYS_TO_READY} AS "daysToReady"
    FROM vehicles v WHERE ${buildPeriodCondition(workspaceId, period)}
    ORDER BY "daysToReady" DESC, v.id LIMIT ${limit}`);
  return rows;
};
