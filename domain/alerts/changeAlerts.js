import { formatMileage } from '../formatting.js';
import { TASK_TYPE_LABELS } from '../labels.js';
import { hasPermission } from '../permissions.js';
import { findTask } from '../tasks.js';
import { createAlert } from './messages.js';

// Every `members` parameter in this module is the workspace's active members.

const APPROVAL_NOUNS = { prep_signoff: 'Sign-off', mileage_correction: 'Mileage correction' };

const listPermittedIds = (members, permission) =>
  members.filter(({ role }) => hasPermission(role, permission)).map(({ id }) => id);

export const listArrivalAlerts = (vehicle, members) => {
  if (vehicle.importedStage !== null) return [];
  const recipientIds = members.map(({ id }) => id);
  const actorId = vehicle.createdBy;
  return [createAlert('arrival', { headline: 'New arrival', vehicle, actorId, recipientIds })];
};

/** For a `task` whose assignee has just changed. */
export const listAssignmentAlerts = (vehicle, task) => {
  if (task.assignee === null) return [];
  const alert = createAlert('task_assigned', {
    headline: `${TASK_TYPE_LABELS[task.type]} assigned to you`,
    vehicle,
    actorId: task.updatedBy,
    subjectId: task.id,
    recipientIds: [task.assignee],
  });
  return [alert];
};

const createMentionAlert = (vehicle, { type, summary, actorId, details }) =>
  createAlert('mention', {
    headline: 'You were mentioned',
    detail: type === 'comment' ? summary : findTask(vehicle, details.taskType).note,
    vehicle,
    actorId,
    recipientIds: details.mentions,
  });

const listEventAlerts = (vehicle, event, members) => {
  const { field, taskType, mentions } = event.details;
  if (event.isOvertaken) return [];
  if (event.type === 'checked_in') return listArrivalAlerts(vehicle, members);
  if (field === 'assignee') return listAssignmentAlerts(vehicle, findTask(vehicle, taskType));
  return mentions?.length > 0 ? [createMentionAlert(vehicle, event)] : [];
};

const createRequestAlert = (vehicle, { id, kind, mileage, requestedBy }, members) =>
  createAlert('approval_requested', {
    headline: `${APPROVAL_NOUNS[kind]} waiting`,
    detail: mileage !== null && `${formatMileage(vehicle.mileage)} to ${formatMileage(mileage)}`,
    vehicle,
    actorId: requestedBy,
    subjectId: id,
    recipientIds: listPermittedIds(members, 'decideSignoff'),
  });

const createDecisionAlert = (vehicle, { id, kind, state, reason, requestedBy, decidedBy }) =>
  createAlert(state === 'approved' ? 'approval_approved' : 'approval_rejected', {
    headline: `${APPROVAL_NOUNS[kind]} ${state}`,
    detail: reason,
    vehicle,
    actorId: decidedBy,
    subjectId: id,
    recipientIds: [requestedBy],
  });

const listApprovalAlerts = (vehicle, approval, members) => {
  if (approval.state === 'withdrawn') return [];
  if (approval.state === 'pending') return [createRequestAlert(vehicle, approval, members)];
  return [createDecisionAlert(vehicle, approval)];
};

/** The alerts that one result of applyCommand causes. */
export const listCommandAlerts = ({ vehicle, events, approvals }, members) => [
  ...events.flatMap((event) => listEventAlerts(vehicle, event, members)),
  ...approvals.flatMap((approval) => listApprovalAlerts(vehicle, approval, members)),
];

/** A rejected joiner gets no alert: they cannot read the feed, and their screen gives the reason. */
export const listJoinRequestAlerts = ({ id, state, requestedBy, decidedBy }, members) => {
  if (state === 'pending') {
    const recipientIds = listPermittedIds(members, 'managePeople');
    const fields = { actorId: requestedBy, subjectId: id, recipientIds };
    return [createAlert('join_requested', { headline: 'New request to join', ...fields })];
  }
  if (state === 'approved') {
    const fields = { actorId: decidedBy, subjectId: id, recipientIds: [requestedBy] };
    return [createAlert('join_approved', { headline: 'You’ve joined the team', ...fields })];
  }
  return [];
};
