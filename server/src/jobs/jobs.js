import { millisecondsInHour } from 'date-fns/constants';
import { deleteExpiredRows } from './deleteExpiredRows.js';

export const JOBS = [
  { name: 'deleteExpiredRows', intervalMs: millisecondsInHour, run: deleteExpiredRows },
];
