import { formatMake, formatModel } from '../formatting.js';
import { getVehicleIdentifier } from '../identifiers.js';

const MAX_DETAIL_LENGTH = 200;

/** `byline` precedes the name of the member who caused the alert. */
const ALERT_KINDS = {
  arrival: { topic: 'arrivals', byline: 'Checked in by' },
  task_assigned: { topic: 'task_assigned', byline: 'Assigned by' },
  mention: { topic: 'mentions', byline: 'From' },
  key_missing: { topic: 'key_reminders' },
  key_overdue: { topic: 'key_reminders' },
  approval_requested: { topic: 'approvals', byline: 'Requested by' },
  approval_approved: { topic: 'approvals', byline: 'Approved by' },
  approval_rejected: { topic: 'approvals', byline: 'Rejected by' },
  join_requested: { topic: 'approvals', byline: 'From' },
  join_approved: { topic: 'approvals', byline: 'Approved by' },
};

/** "AB12CDE Ford". The model stands in for an empty make. */
const formatVehicleName = (vehicle) => {
  const description = formatMake(vehicle.make) || formatModel(vehicle.model);
  return `${getVehicleIdentifier(vehicle)} ${description}`.trim();
};

// Counts code points, since half of a surrogate pair cannot be stored.
const truncateDetail = (text) => {
  const characters = [...text];
  if (characters.length <= MAX_DETAIL_LENGTH) return text;
  return `${characters.slice(0, MAX_DETAIL_LENGTH).join('')}…`;
};

/**
 * An alert for every member of `recipientIds` except its actor. `subjectId` names the task,
 * approval or key loan that it is about.
 */
export const createAlert = (kind, fields) => {
  const { headline, recipientIds, vehicle, detail, actorId = null, subjectId = null } = fields;
  return {
    kind,
    topic: ALERT_KINDS[kind].topic,
    title: vehicle ? `${headline}: ${formatVehicleName(vehicle)}` : headline,
    detail: detail ? truncateDetail(detail) : null,
    vehicleId: vehicle?.id ?? null,
    actorId,
    subjectId,
    recipientIds: [...new Set(recipientIds)].filter((memberId) => memberId !== actorId),
  };
};

/** The line under the title. Alerts store no names, so that a deleted account leaves none behind. */
export const formatAlertBody = ({ kind, detail }, actorName) => {
  const { byline } = ALERT_KINDS[kind];
  return [byline && `${byline} ${actorName}`, detail].filter(Boolean).join(': ');
};
