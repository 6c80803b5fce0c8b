import { tz } from '@date-fns/tz';
import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { createIntegerSchema, dateSchema } from '@keyrail/domain/schemas/primitives';
import { formatUkDay, UK_TIME_ZONE } from '@keyrail/domain/time';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { z } from 'zod/v3';
import { listReadyMedians, listSlowestVehicles, listTaskTimes } from '../models/reports.js';
import { listVehiclesByIds } from '../models/vehicles.js';
import { findWorkspace } from '../models/workspaces.js';
import { readAsCaller } from './support/requestRead.js';

const DEFAULT_WEEK_COUNT = 8;
const MAX_WEEK_COUNT = 520;
const MAX_VEHICLE_COUNT = 200;
const IN_UK_TIME = { in: tz(UK_TIME_ZONE) };

const periodQuerySchema = z.object({
  weeks: createIntegerSchema(
    1,
    MAX_WEEK_COUNT,
    `weeks must be from 1 to ${MAX_WEEK_COUNT}.`,
  ).default(DEFAULT_WEEK_COUNT),
  until: dateSchema.optional(),
});

/** `weeks` UK weeks, Monday to Sunday. The last one holds the date `until`, or today. */
const parsePeriod = ({ query, context }) => {
  const { weeks, until = context.clock.now() } = parseInput(periodQuerySchema, query);
  const lastWeekStart = startOfISOWeek(until, IN_UK_TIME);
  const getWeekStart = (weekIndex) =>
    new Date(addWeeks(lastWeekStart, weekIndex + 1 - weeks).getTime());
  const weekStarts = Array.from({ length: weeks }, (_, weekIndex) => getWeekStart(weekIndex));
  return { weekStarts, start: weekStarts[0], end: getWeekStart(weeks) };
};

const findMedian = (medians, weekIndex) => {
  const row = medians.find((median) => median.weekIndex === weekIndex);
  return { medianDaysToReady: row?.medianDaysToReady ?? null, readyCount: row?.readyCount ?? 0 };
};

export const getOverview = async (request, response) => {
  const period = parsePeriod(request);
  const { medians, taskTimes, workspace } = await readAsCaller(
    request,
    async (db, workspaceId) => ({
      medians: await listReadyMedians(db, workspaceId, period),
      taskTimes: await listTaskTimes(db, workspaceId, period),
      workspace: await findWorkspace(db, workspaceId),
    }),
  );

  response.json({
    ...findMedian(medians, null),
    targetDaysToReady: workspace?.targetDaysToReady,
    weeks: period.weekStarts.map((weekStart, weekIndex) => ({
      startDate: formatUkDay(weekStart),
      ...findMedian(medians, weekIndex),
    })),
    taskTimes,
  });
};

export const listReadyVehicles = async (request, response) => {
  const period = parsePeriod(request);
  const body = await readAsCaller(request, async (db, workspaceId) => {
    const rows = await listSlowestVehicles(db, workspaceId, period, MAX_VEHICLE_COUNT + 1);
    const vehicles = await listVehiclesByIds(
      db,
      workspaceId,
      rows.map(({ id }) => id),
    );
    const vehiclesById = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));
    return {
      vehicles: rows
        .slice(0, MAX_VEHICLE_COUNT)
        .map((row) => ({ ...vehiclesById.get(row.id), ...row })),
      more: rows.length > MAX_VEHICLE_COUNT,
    };
  });
  response.json(body);
};
