import { TASK_TYPES } from './constants.js';

const NEXT_TASK_STATUSES = { todo: 'in_progress', in_progress: 'done' };

/** Derived from the vehicle id, so a device can address a task of an unsent vehicle. */
export const buildTaskId = (vehicleId, taskType) => `${vehicleId}_${taskType}`;

/** The inverse of buildTaskId, or null for a malformed `taskId`. */
export const parseTaskId = (taskId) => {
  const [vehicleId, taskType, ...extraParts] = taskId.split('_');
  return TASK_TYPES.includes(taskType) && extraParts.length === 0 ? { vehicleId, taskType } : null;
};

export const findTask = (vehicle, taskType) => vehicle.tasks.find(({ type }) => type === taskType);

export const isTaskFinished = ({ status }) => status === 'done' || status === 'not_needed';

export const listOpenTasks = (vehicle) => vehicle.tasks.filter((task) => !isTaskFinished(task));

/** The status that one tap moves a task to, or null for a finished task. */
export const getNextTaskStatus = ({ status }) => NEXT_TASK_STATUSES[status] ?? null;

/** True when the change is a member taking an unassigned task or handing back their own. */
export const isSelfAssignment = (task, assignee, actorId) =>
  [task.assignee, assignee].every((memberId) => memberId === null || memberId === actorId);
