import { STAGE_LABELS, TASK_TYPE_LABELS } from '@keyrail/domain/labels';
import { IMPORT_FIELD_LABELS } from '@keyrail/domain/spreadsheets';
import { listOpenTasks } from '@keyrail/domain/tasks';
import { DAY_MS, getElapsedMs } from '@keyrail/domain/time';
import { getUkOffsetMs } from '../values/dates.js';

/** A spreadsheet has no time zones, so a Date cell holds UK wall-clock time in its UTC fields. */
const toUkWallClock = (time) => new Date(Date.parse(time) + getUkOffsetMs(time));

const createColumn = (field, type, width, getValue = (vehicle) => vehicle[field]) => ({
  heading: IMPORT_FIELD_LABELS[field],
  type,
  width,
  getValue,
});

/** `width` is in characters. `getValue(vehicle, now)` returns a value of `type`, or null. */
export const EXPORT_COLUMNS = [
  createColumn('vrm', String, 11),
  createColumn('keyNumber', String, 8),
  createColumn('make', String, 16),
  createColumn('model', String, 22),
  createColumn('colour', String, 12),
  createColumn('year', Number, 8),
  createColumn('fuelType', String, 12),
  { ...createColumn('mileage', Number, 11), format: '#,##0' },
  createColumn('stage', String, 10, ({ stage }) => STAGE_LABELS[stage]),
  {
    heading: 'Prep outstanding',
    type: String,
    width: 28,
    getValue: (vehicle) =>
      listOpenTasks(vehicle)
        .map(({ type }) => TASK_TYPE_LABELS[type])
        .join(', '),
  },
  createColumn('location', String, 14),
  createColumn('arrivedAt', Date, 12, ({ createdAt }) => toUkWallClock(createdAt)),
  createColumn('daysInStock', Number, 15, ({ createdAt }, now) =>
    Math.max(0, Math.floor(getElapsedMs(createdAt, now) / DAY_MS)),
  ),
  createColumn('isNew', String, 14, ({ isNew }) => (isNew ? 'New' : 'Used')),
  createColumn('vin', String, 22),
  createColumn('lastSix', String, 11),
  createColumn(
    'motExpiryDate',
    Date,
    14,
    ({ motExpiryDate }) => motExpiryDate && new Date(motExpiryDate),
  ),
  createColumn('conditionNotes', String, 50),
];

export const EXPORT_HEADINGS = EXPORT_COLUMNS.map(({ heading }) => heading);
