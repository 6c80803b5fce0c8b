import { formatDeadline, getDeadlineStatus } from '../deadlines.js';
import { formatCount } from '../formatting.js';
import { TASK_TYPE_LABELS } from '../labels.js';
import { listOpenTasks } from '../tasks.js';
import {
  DAY_MS,
  compareIsoTimes,
  countUkDays,
  formatAge,
  formatStockAge,
  getElapsedMs,
} from '../time.js';
import { findPendingApproval, isKeyOutstanding } from '../vehicle.js';
import { isOverTarget } from './stockFigures.js';

const describePrepBlocker = (vehicle, now) => {
  if (findPendingApproval(vehicle, 'prep_signoff')) return 'Waiting for sign-off';
  const openTasks = listOpenTasks(vehicle);
  if (openTasks.length === 0) return 'Sign-off needs requesting again';

  const [longestRunning] = openTasks
    .filter(({ status }) => status === 'in_progress')
    .sort((first, second) => compareIsoTimes(first.statusChangedAt, second.statusChangedAt));
  if (longestRunning) {
    const age = formatAge(longestRunning.statusChangedAt, now);
    return `${TASK_TYPE_LABELS[longestRunning.type]} in progress for ${age}`;
  }
  return `${openTasks.map(({ type }) => TASK_TYPE_LABELS[type]).join(', ')} not started`;
};

// Each rule returns `{reason, detail, sortTime}` when it applies to the vehicle, or else null.

const getDeadlineUrgency = (vehicle, { now }) => {
  const isNear = ['missed', 'soon'].includes(getDeadlineStatus(vehicle, now));
  if (!isNear || vehicle.signedOffAt !== null) return null;
  const detail = describePrepBlocker(vehicle, now);
  return { reason: formatDeadline(vehicle, now), detail, sortTime: vehicle.neededBy };
};

const getTargetUrgency = (vehicle, { targetDays, now }) => {
  if (!isOverTarget(vehicle, targetDays, now)) return null;
  const dayText = formatCount(countUkDays(vehicle.createdAt, now), 'day');
  const reason = vehicle.stage === 'arrived' ? `${dayText} since arrival` : `${dayText} in prep`;
  return { reason, detail: describePrepBlocker(vehicle, now), sortTime: vehicle.createdAt };
};

const getRejectionUrgency = (vehicle, { now }) => {
  if (vehicle.signoffRejection === null) return null;
  const detail = describePrepBlocker(vehicle, now);
  return { reason: 'Sign-off rejected', detail, sortTime: vehicle.createdAt };
};

const getSignoffUrgency = (vehicle, { now }) => {
  const signoff = findPendingApproval(vehicle, 'prep_signoff');
  if (!signoff || getElapsedMs(signoff.createdAt, now) < DAY_MS) return null;
  const reason = `Finished ${formatAge(signoff.createdAt, now)} ago`;
  return { reason, detail: describePrepBlocker(vehicle, now), sortTime: signoff.createdAt };
};

const getKeyUrgency = (vehicle, { now }) => {
  if (!isKeyOutstanding(vehicle)) return null;
  const reason = `Arrived ${formatStockAge(vehicle, now)} ago`;
  return { reason, detail: 'No key number', sortTime: vehicle.createdAt };
};

const RULES_BY_URGENCY = [
  getDeadlineUrgency,
  getTargetUrgency,
  getRejectionUrgency,
  getSignoffUrgency,
  getKeyUrgency,
];

const findUrgency = (vehicle, options) => {
  for (const [rank, getUrgency] of RULES_BY_URGENCY.entries()) {
    const urgency = getUrgency(vehicle, options);
    if (urgency) return { ...urgency, rank, vehicle };
  }
  return null;
};

/** "Needs a push today": `[{vehicle, reason, detail}]`, the most urgent first. */
export const listUrgentVehicles = (vehicles, { targetDays, now }) =>
  vehicles
    .map((vehicle) => findUrgency(vehicle, { targetDays, now }))
    .filter(Boolean)
    .sort(
      (first, second) =>
        first.rank - second.rank || compareIsoTimes(first.sortTime, second.sortTime),
    );
