import { formatCount } from '../formatting.js';
import { hasPermission } from '../permissions.js';
import { listOpenTasks } from '../tasks.js';
import { HOUR_MS, MINUTE_MS } from '../time.js';
import { isKeyOutstanding, isLive } from '../vehicle.js';

export const EMAIL_DELAY_MS = 10 * MINUTE_MS;
export const MIN_EMAIL_INTERVAL_MS = HOUR_MS;

const isDecidableBy = (recipient, approval, permission) =>
  approval.state === 'pending' && hasPermission(recipient.role, permission);

/** The kinds that go by e-mail, each with the condition under which it still matters. */
const RELEVANCE_CHECKS = {
  task_assigned: ({ vehicle, subjectId, recipient }) =>
    listOpenTasks(vehicle).some(
      ({ id, assignee }) => id === subjectId && assignee === recipient.id,
    ),
  key_missing: ({ vehicle }) => isKeyOutstanding(vehicle),
  key_overdue: ({ vehicle, subjectId }) => vehicle.keyTakenAt === subjectId,
  approval_requested: ({ approval, recipient }) =>
    isDecidableBy(recipient, approval, 'decideSignoff'),
  approval_rejected: ({ approval, vehicle }) =>
    approval.kind !== 'prep_signoff' || vehicle.signoffRejection !== null,
  join_requested: ({ approval, recipient }) => isDecidableBy(recipient, approval, 'managePeople'),
};

export const isEmailedKind = (kind) => kind in RELEVANCE_CHECKS;

/** `vehicle` and `approval` are the current state of what the alert is about, or null. */
export const isAlertRelevant = ({ kind, subjectId }, { recipient, vehicle, approval }) =>
  (vehicle === null || isLive(vehicle)) &&
  RELEVANCE_CHECKS[kind]({ subjectId, recipient, vehicle, approval });

const formatEmailEntry = ({ title, body, vehicleId }, publicUrl) => {
  const path = vehicleId ? `/stock/${vehicleId}` : '/approvals';
  return `${title}\n${body}\n${publicUrl}${path}`;
};

/** The subject and plain text of one e-mail that lists all of `notifications`. */
export const formatAlertEmail = (notifications, { workspaceName, publicUrl }) => {
  const countText = `${formatCount(notifications.length, 'unread alert')} at ${workspaceName}`;
  return {
    subject: notifications.length === 1 ? notifications[0].title : countText,
    text: [
      `You have ${countText}.`,
      ...notifications.map((notification) => formatEmailEntry(notification, publicUrl)),
      `Keyrail sends at most one of these emails an hour. To turn them off:\n${publicUrl}/settings`,
    ].join('\n\n'),
  };
};
