import { listOpenTasks } from '../tasks.js';
import { countUkDays } from '../time.js';
import { isAwaitingPrep, isImportedAsPrepared } from '../vehicle.js';

export const AGE_BANDS = [
  { label: '0–14', maxDays: 14 },
  { label: '15–30', maxDays: 30 },
  { label: '31–60', maxDays: 60 },
  { label: '61–90', maxDays: 90 },
  { label: '91+', maxDays: Infinity },
];

/** One array of vehicles for each of AGE_BANDS. */
export const groupByAgeBand = (vehicles, now) => {
  const groups = AGE_BANDS.map(() => []);
  for (const vehicle of vehicles) {
    const dayCount = countUkDays(vehicle.createdAt, now);
    groups[AGE_BANDS.findIndex(({ maxDays }) => dayCount <= maxDays)].push(vehicle);
  }
  return groups;
};

/** True for a vehicle that has never been ready and arrived more than `targetDays` ago. */
export const isOverTarget = (vehicle, targetDays, now) =>
  isAwaitingPrep(vehicle) &&
  vehicle.firstReadyAt === null &&
  !isImportedAsPrepared(vehicle) &&
  countUkDays(vehicle.createdAt, now) > targetDays;

/** `[{assignee, todoCount, inProgressCount}]`, the largest first. Unassigned tasks come last. */
export const countOpenTasksByAssignee = (vehicles) => {
  const countsByAssignee = new Map();
  for (const { assignee, status } of vehicles.flatMap(listOpenTasks)) {
    const counts = countsByAssignee.get(assignee) ?? { assignee, todoCount: 0, inProgressCount: 0 };
    counts[status === 'todo' ? 'todoCount' : 'inProgressCount'] += 1;
    countsByAssignee.set(assignee, counts);
  }

  const getSortValue = ({ assignee, todoCount, inProgressCount }) =>
    assignee === null ? 0 : todoCount + inProgressCount;
  return [...countsByAssignee.values()].sort(
    (first, second) => getSortValue(second) - getSortValue(first),
  );
};
