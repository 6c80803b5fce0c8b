import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { formatCount } from './formatting.js';

export const UK_TIME_ZONE = 'Europe/London';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const createUkFormat = (options) =>
  new Intl.DateTimeFormat('en-GB', { timeZone: UK_TIME_ZONE, ...options });

const UK_DATE_FORMAT = createUkFormat({ day: 'numeric', month: 'short', year: 'numeric' });
const UK_NUMERIC_DATE_FORMAT = createUkFormat({
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});
const UK_TIME_FORMAT = createUkFormat({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
const RELATIVE_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** A time is an ISO string, a Date or epoch milliseconds. */
export const getElapsedMs = (start, end) => new Date(end).getTime() - new Date(start).getTime();

/** Orders UTC ISO strings, the earlier first, without parsing them. */
export const compareIsoTimes = (first, second) => {
  if (first === second) return 0;
  return first < second ? -1 : 1;
};

/** Rounds down to the largest whole unit: "5 minutes", "3 hours", "2 days". */
export const formatDuration = (durationMs) => {
  if (durationMs >= DAY_MS) return formatCount(Math.floor(durationMs / DAY_MS), 'day');
  if (durationMs >= HOUR_MS) return formatCount(Math.floor(durationMs / HOUR_MS), 'hour');
  return formatCount(Math.max(1, Math.floor(durationMs / MINUTE_MS)), 'minute');
};

export const formatAge = (time, now) => formatDuration(getElapsedMs(time, now));

/** The UK calendar date of `time`, as days since 1970. */
const getUkDayNumber = (time) => {
  const date = new Date(time);
  // Formatting is slow, and UK time is at most an hour ahead, so earlier hours share the UTC date.
  if (date.getUTCHours() < 23) return Math.floor(date.getTime() / DAY_MS);
  const [day, month, year] = UK_NUMERIC_DATE_FORMAT.format(date).split('/').map(Number);
  return Date.UTC(year, month - 1, day) / DAY_MS;
};

/** The UK calendar date of `time`, as "2027-01-08". */
export const formatUkDay = (time) =>
  new Date(getUkDayNumber(time) * DAY_MS).toISOString().slice(0, 10);

/** The number of UK midnights between `start` and `end`. */
export const countUkDays = (start, end) => getUkDayNumber(end) - getUkDayNumber(start);

/** Hours during a vehicle's first day in stock, then UK calendar days, up to its archiving. */
export const formatStockAge = ({ createdAt, archivedAt }, now) => {
  const end = archivedAt ?? now;
  if (getElapsedMs(createdAt, end) < DAY_MS) return formatAge(createdAt, end);
  return formatCount(Math.max(1, countUkDays(createdAt, end)), 'day');
};

/** "8 Jan 2027" in UK time, whatever the time zone of the process. */
export const formatUkDate = (time) => UK_DATE_FORMAT.format(new Date(time));

export const formatUkDateTime = (time) =>
  `${formatUkDate(time)} ${UK_TIME_FORMAT.format(new Date(time))}`;

/** "today", "Tue" or "3 Dec", in the time zone of the device. */
export const formatRelativeDay = (time, now) => {
  const dayOffset = differenceInCalendarDays(time, now);
  if (dayOffset in RELATIVE_DAY_NAMES) return RELATIVE_DAY_NAMES[dayOffset];
  if (Math.abs(dayOffset) < 7) return format(time, 'EEE');
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
};

/** "today 09:40". */
export const formatRelativeTime = (time, now) =>
  `${formatRelativeDay(time, now)} ${format(time, 'HH:mm')}`;
