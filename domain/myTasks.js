import { isTaskFinished } from './tasks.js';
import { DAY_MS, compareIsoTimes } from './time.js';

const isTaskForMember = (task, { id, role, trades }) => {
  if (task.assignee !== null) return task.assignee === id;
  return trades.includes(task.type) || (role === 'prep' && trades.length === 0);
};

const findGroupName = ({ vehicle, task }, member, recentSince) => {
  if (isTaskFinished(task)) {
    const isOwn = task.status === 'done' && task.statusChangedBy === member.id;
    return isOwn && task.statusChangedAt > recentSince ? 'done' : null;
  }
  if (!isTaskForMember(task, member)) return null;
  return vehicle.neededBy === null ? task.status : 'reserved';
};

const compareByStatusTime = (first, second) =>
  compareIsoTimes(first.task.statusChangedAt, second.task.statusChangedAt);

const compareByDeadline = (first, second) =>
  compareIsoTimes(first.vehicle.neededBy, second.vehicle.neededBy);

/**
 * The `{vehicle, task}` entries of `member`, by group in display order. Open tasks of reserved
 * vehicles come first, by deadline. The other open tasks are ordered longest waiting first.
 */
export const groupMemberTasks = (vehicles, member, now) => {
  const groups = { reserved: [], in_progress: [], todo: [], done: [] };
  // Compared as text: parsing the time of every finished task would dominate this function.
  const recentSince = new Date(new Date(now) - DAY_MS).toISOString();
  for (const vehicle of vehicles) {
    for (const task of vehicle.tasks) {
      const entry = { vehicle, task };
      const groupName = findGroupName(entry, member, recentSince);
      if (groupName) groups[groupName].push(entry);
    }
  }
  groups.reserved.sort(compareByDeadline);
  groups.in_progress.sort(compareByStatusTime);
  groups.todo.sort(compareByStatusTime);
  groups.done.sort(compareByStatusTime).reverse();
  return groups;
};
