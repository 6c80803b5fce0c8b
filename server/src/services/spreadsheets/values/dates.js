import { tzOffset } from '@date-fns/tz';
import { DAY_MS, formatUkDate, HOUR_MS, MINUTE_MS, UK_TIME_ZONE } from '@keyrail/domain/time';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { quoteCell } from '../cells.js';

const EXCEL_EPOCH = new Date(1899, 11, 30);
const MIN_YEAR = 1900;
const MIN_ARRIVAL_YEAR = 1990;

/** A date without a time is stored at noon, so that it is the same day in UTC and in the UK. */
const DEFAULT_TIME = [12, 0, 0];

const UNAMBIGUOUS_FORMATS = [
  'yyyy M d',
  'd MMMM yy',
  'd MMMM yyyy',
  'MMMM d yyyy',
  'yyyyMMdd',
  'ddMMMyy',
  'ddMMMyyyy',
];
const FORMATS_BY_ORDER = {
  dayFirst: ['d M yy', 'd M yyyy', ...UNAMBIGUOUS_FORMATS],
  monthFirst: ['M d yy', 'M d yyyy', ...UNAMBIGUOUS_FORMATS],
};

const SERIAL_DATE_PATTERN = /^[2-6]\d{4}(\.\d+)?$/;
const NUMERIC_DATE_PATTERN = /^(\d{1,2})[-/. ](\d{1,2})[-/. ]\d{2}/;
const YEARLESS_DATE_PATTERN = /^\d{1,2}(st|nd|rd|th)?[-/. ]([a-z]+|\d{1,2})$/i;
const TIME_PATTERN = /[T ](\d{1,2}):(\d\d)(?::(\d\d))?(?:\.\d+)? ?([ap]m)?(Z|[+-]\d\d:?\d\d)?$/i;

const formatDay = (day) => lightFormat(day, 'yyyy-MM-dd');

export const getUkOffsetMs = (time) => tzOffset(UK_TIME_ZONE, new Date(time)) * MINUTE_MS;

const normalizeDateText = (text) =>
  text
    .replace(TIME_PATTERN, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i, '')
    .replace(/(\d)(st|nd|rd|th)\b( of)?/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[-/., ]+/g, ' ')
    .trim();

/** Returns the calendar day in `text` as a Date at local midnight, or null. */
const parseDay = (text, { dateOrder, now }) => {
  if (SERIAL_DATE_PATTERN.test(text)) return addDays(EXCEL_EPOCH, Math.floor(Number(text)));
  const dateText = normalizeDateText(text);
  for (const format of FORMATS_BY_ORDER[dateOrder]) {
    const day = parse(dateText, format, now);
    if (day.getFullYear() >= MIN_YEAR) return day;
  }
  return null;
};

const parseTimeOfDay = (text) => {
  const match = TIME_PATTERN.exec(text);
  if (!match) return DEFAULT_TIME;
  const [, hour, minute, second = 0, meridiem] = match;
  const hourOfDay = meridiem ? (hour % 12) + (/p/i.test(meridiem) ? 12 : 0) : Number(hour);
  const time = [hourOfDay, Number(minute), Number(second)];
  return time.every((part) => part === 0) ? DEFAULT_TIME : time;
};

/** Returns epoch milliseconds. A time without an offset is UK time, and BST if it could be either. */
const getInstant = (text, day) => {
  const hasOffset = Boolean(TIME_PATTERN.exec(text)?.[5]);
  if (hasOffset && !Number.isNaN(Date.parse(text))) return Date.parse(text);
  const dateParts = [day.getFullYear(), day.getMonth(), day.getDate()];
  const wallClockTime = Date.UTC(...dateParts, ...parseTimeOfDay(text));
  return wallClockTime - getUkOffsetMs(wallClockTime - HOUR_MS);
};

/** Returns 'dayFirst' or 'monthFirst' when `text` can only be read one way, otherwise null. */
const getProvenDateOrder = (text) => {
  const [, first, second] = NUMERIC_DATE_PATTERN.exec(text) ?? [];
  if (first > 12 && second <= 12) return 'dayFirst';
  return second > 12 && first <= 12 ? 'monthFirst' : null;
};

/**
 * A column is day first, unless a value can only be month first and none contradicts it.
 * `ambiguousText` is a value whose reading the column does not confirm as day first, if any.
 */
export const detectDateOrder = (texts) => {
  const provenOrders = [...new Set(texts.map(getProvenDateOrder))].filter(Boolean);
  const provenOrder = provenOrders.length === 1 ? provenOrders[0] : null;
  const isAmbiguous = (text) => NUMERIC_DATE_PATTERN.test(text) && !getProvenDateOrder(text);
  return {
    dateOrder: provenOrder ?? 'dayFirst',
    ambiguousText: provenOrder === 'dayFirst' ? undefined : texts.find(isAmbiguous),
  };
};

export const readDate = (text, column) => {
  const day = parseDay(text, column);
  return day
    ? { value: formatDay(day) }
    : { problem: `${column.heading} ${quoteCell(text)} is not a date, so it is left out.` };
};

const readFullArrivalTime = (text, column) => {
  const day = parseDay(text, column);
  const reportProblem = (cause) => ({
    problem: `The arrival date ${quoteCell(text)} ${cause}, so it is left out.`,
  });
  if (!day) return reportProblem('is not a day, month and year');
  if (day.getFullYear() < MIN_ARRIVAL_YEAR) return reportProblem('is too long ago');
  if (formatDay(day) > column.today) return reportProblem('is in the future');
  return { value: new Date(Math.min(getInstant(text, day), column.now)).toISOString() };
};

/** Excel saves a date typed as 3/12 as "03-Dec". It is read as the latest such day, and flagged. */
export const readArrivalTime = (text, column) => {
  if (!YEARLESS_DATE_PATTERN.test(text)) return readFullArrivalTime(text, column);
  const currentYear = Number(column.today.slice(0, 4));
  const value = [currentYear, currentYear - 1]
    .map((year) => readFullArrivalTime(`${text} ${year}`, column).value)
    .find(Boolean);
  if (!value) return readFullArrivalTime(text, column);
  return {
    value,
    problem: `${quoteCell(text)} has no year, so it is read as ${formatUkDate(value)}.`,
  };
};

export const readDaysInStock = (text, { now }) => {
  const dayCount = /^(\d{1,4})(\.0+)? ?(d|days?)?$/i.exec(text.replace(',', ''))?.[1];
  return dayCount
    ? { value: new Date(now - dayCount * DAY_MS).toISOString() }
    : { problem: `Days in stock ${quoteCell(text)} is not a number of days, so it is left out.` };
};

/** Reads "2019", "2019 (69)", "2019/69", "Oct 2019" or a date of registration. */
export const readYear = (text, column) => ({
  value: /\b(19|20)\d\d\b/.exec(text)?.[0] ?? parseDay(text, column)?.getFullYear() ?? text,
});
