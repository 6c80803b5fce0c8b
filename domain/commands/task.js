import { TASK_TYPE_LABELS } from '../labels.js';
import { assertPermission } from '../permissions.js';
import { findTask, isSelfAssignment, isTaskFinished } from '../tasks.js';
import { getElapsedMs } from '../time.js';
import { openSignoff, withdrawApproval } from './approvalRecords.js';
import {
  assertActiveMember,
  filterActiveMentions,
  isFieldOvertaken,
  recordEvent,
  writeField,
} from './change.js';
import {
  summarizeOvertakenTaskStatus,
  summarizeTaskNote,
  summarizeTaskStatus,
} from './summaries.js';

const DURATION_FIELDS = { todo: 'waitingSeconds', in_progress: 'workingSeconds' };

const buildFieldPath = (task, field) => `${task.type}.${field}`;

const writeTaskField = (change, task, { field, value, summary, details }) => {
  writeField(change, {
    field: buildFieldPath(task, field),
    currentValue: task[field],
    value,
    event: { type: 'task_changed', summary, details: { taskType: task.type, field, ...details } },
    assignValue: () => {
      task[field] = value;
      task.updatedBy = change.actor.id;
      task.updatedAt = change.command.madeAt;
    },
  });
};

/** Adds the time spent in `oldStatus` to the task's totals, which stop at the first sign-off. */
const recordStatusTime = ({ vehicle, command, actor }, task, oldStatus) => {
  if (oldStatus in DURATION_FIELDS && vehicle.firstReadyAt === null) {
    const elapsedMs = Math.max(0, getElapsedMs(task.statusChangedAt, command.madeAt));
    task[DURATION_FIELDS[oldStatus]] += Math.round(elapsedMs / 1000);
  }
  task.statusChangedAt = command.madeAt;
  task.statusChangedBy = actor.id;
};

/** An open task of a suspended or former member would be on nobody's list. */
export const unassignInactiveMember = (change, task) => {
  const { assignee } = task;
  if (isTaskFinished(task) || assignee === null) return;
  if (change.context.activeMemberIds.includes(assignee)) return;
  task.assignee = null;
  recordEvent(change, {
    type: 'task_changed',
    summary: `${TASK_TYPE_LABELS[task.type]} unassigned`,
    details: { taskType: task.type, field: 'assignee', fromMemberId: assignee, toMemberId: null },
  });
};

export const writeTaskStatus = (change, task, status) => {
  const { vehicle } = change;
  const oldStatus = task.status;
  const wasPrepComplete = vehicle.tasks.every(isTaskFinished);
  writeTaskField(change, task, {
    field: 'status',
    value: status,
    summary: isFieldOvertaken(change, buildFieldPath(task, 'status'))
      ? summarizeOvertakenTaskStatus(task, status)
      : summarizeTaskStatus(task, status),
    details: { from: oldStatus, to: status },
  });
  if (task.status === oldStatus) return;

  recordStatusTime(change, task, oldStatus);
  unassignInactiveMember(change, task);
  if (!vehicle.tasks.every(isTaskFinished)) {
    withdrawApproval(change, 'prep_signoff');
    vehicle.signedOffAt = null;
  } else if (!wasPrepComplete) {
    openSignoff(change);
  }
};

const writeAssignee = (change, task, assignee) => {
  const { actor } = change;
  if (!isSelfAssignment(task, assignee, actor.id)) assertPermission(actor.role, 'assignTask');
  assertActiveMember(change, 'assignee', assignee);

  const label = TASK_TYPE_LABELS[task.type];
  const assignedSummary = task.assignee === null ? `${label} assigned` : `${label} reassigned`;
  writeTaskField(change, task, {
    field: 'assignee',
    value: assignee,
    summary: assignee === null ? `${label} unassigned` : assignedSummary,
    details: { fromMemberId: task.assignee, toMemberId: assignee },
  });
};

export const updateTask = (change) => {
  const { vehicle, command, actor } = change;
  const { taskType, status, assignee, note, mentions } = command.fields;
  const task = findTask(vehicle, taskType);
  const oldStatus = task.status;

  if (assignee !== undefined) writeAssignee(change, task, assignee);
  if (note !== undefined) {
    writeTaskField(change, task, {
      field: 'note',
      value: note,
      summary: summarizeTaskNote(task, note),
      details: { mentions: filterActiveMentions(change, mentions) },
    });
  }
  if (status !== undefined) writeTaskStatus(change, task, status);

  // The "started" event already names the actor, so taking the task adds no second event.
  const wasStarted = oldStatus !== 'in_progress' && task.status === 'in_progress';
  if (wasStarted && actor.role === 'prep' && assignee === undefined) task.assignee ??= actor.id;
};
