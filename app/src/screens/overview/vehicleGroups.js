import { TASK_TYPE_LABELS } from '@keyrail/domain/labels';
import { AGE_BANDS, groupByAgeBand, isOverTarget } from '@keyrail/domain/overview/stockFigures';
import { listOpenTasks } from '@keyrail/domain/tasks';

const filterByOpenTask = (vehicles, isMatch) =>
  vehicles.filter((vehicle) => listOpenTasks(vehicle).some(isMatch));

/** The `title` and live `vehicles` of the group that the route parameters name. */
export const selectLiveGroup = (params, { vehicles, targetDays, now, getMemberName }) => {
  const { group, band, type, member = null } = params;

  if (group === 'over-target') {
    return {
      title: 'Over target',
      vehicles: vehicles.filter((vehicle) => isOverTarget(vehicle, targetDays, now)),
    };
  }
  if (group === 'age' && AGE_BANDS[Number(band)]) {
    return {
      title: `${AGE_BANDS[Number(band)].label} days in stock`,
      vehicles: groupByAgeBand(vehicles, now)[Number(band)],
    };
  }
  if (group === 'task' && Object.hasOwn(TASK_TYPE_LABELS, type)) {
    return {
      title: `${TASK_TYPE_LABELS[type]} still open`,
      vehicles: filterByOpenTask(vehicles, (task) => task.type === type),
    };
  }
  if (group === 'person') {
    return {
      title: member === null ? 'Unassigned tasks' : `Tasks for ${getMemberName(member)}`,
      vehicles: filterByOpenTask(vehicles, ({ assignee }) => assignee === member),
    };
  }
  return { title: 'Overview', vehicles: [] };
};
