import { formatAge, getElapsedMs, HOUR_MS } from '../time.js';
import { isKeyOutstanding } from '../vehicle.js';
import { createAlert } from './messages.js';

export const KEY_MISSING_DELAY_MS = 2 * HOUR_MS;
export const KEY_OVERDUE_DELAY_MS = 4 * HOUR_MS;

const isKeyMissingDue = (vehicle, now) => {
  const isPastDelay = (time) => getElapsedMs(vehicle.createdAt, time) >= KEY_MISSING_DELAY_MS;
  // A key number that was removed after the delay had been set in time.
  const keylessSince = vehicle.fieldTimes.keyNumber ?? vehicle.createdAt;
  return (
    vehicle.importedStage === null &&
    isKeyOutstanding(vehicle) &&
    isPastDelay(now) &&
    !isPastDelay(keylessSince)
  );
};

const isKeyOverdue = ({ keyTakenAt }, now) =>
  keyTakenAt !== null && getElapsedMs(keyTakenAt, now) >= KEY_OVERDUE_DELAY_MS;

const createKeyMissingAlert = (vehicle, members, now) =>
  createAlert('key_missing', {
    headline: 'No key number',
    detail: `Checked in ${formatAge(vehicle.createdAt, now)} ago`,
    vehicle,
    recipientIds: members.map(({ id }) => id),
  });

const createKeyOverdueAlert = (vehicle, now) =>
  createAlert('key_overdue', {
    headline: `You still have key ${vehicle.keyNumber}`,
    detail: `Out for ${formatAge(vehicle.keyTakenAt, now)}`,
    vehicle,
    // A loan of a key is identified by its start time.
    subjectId: vehicle.keyTakenAt,
    recipientIds: [vehicle.keyHolderId],
  });

/** The reminders that `vehicle` has due at `now`. The caller sends each only once. */
export const listDueReminders = (vehicle, members, now) => [
  ...(isKeyMissingDue(vehicle, now) ? [createKeyMissingAlert(vehicle, members, now)] : []),
  ...(isKeyOverdue(vehicle, now) ? [createKeyOverdueAlert(vehicle, now)] : []),
];
