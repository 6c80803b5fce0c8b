import { millisecondsInHour } from 'date-fns/constants';
import { deleteExpiredRows } from './deleteExpiredRows.js';
import { raiseReminders } from './raiseReminders.js';
import { sendAlertEmails } from './sendAlertEmails.js';

export const JOBS = [
  { name: 'deleteExpiredRows', intervalMs: millisecondsInHour, run: deleteExpiredRows },
  { name: 'raiseReminders', intervalMs: 15_000, run: raiseReminders },
  { name: 'sendAlertEmails', intervalMs: 60_000, run: sendAlertEmails },
];
