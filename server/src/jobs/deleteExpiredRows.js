import { subDays } from 'date-fns/subDays';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { deleteNotificationsBefore } from '../models/notifications.js';
import { deleteExpiredRateLimits } from '../models/rateLimits.js';
import { deleteSessionsUnusedSince } from '../models/sessions.js';
import { deleteExpiredSignInCodes } from '../models/signInCodes.js';
import { SESSION_IDLE_TIMEOUT_MS } from '../services/sessions.js';

const NOTIFICATION_RETENTION_DAYS = 30;

export const deleteExpiredRows = async ({ database, clock }) => {
  const now = clock.now();
  await deleteExpiredSignInCodes(database.system, now);
  await deleteSessionsUnusedSince(database.system, subMilliseconds(now, SESSION_IDLE_TIMEOUT_MS));
  await deleteExpiredRateLimits(database.system, now);
  await deleteNotificationsBefore(database.system, subDays(now, NOTIFICATION_RETENTION_DAYS));
};
