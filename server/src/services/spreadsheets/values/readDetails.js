import { LIMITS } from '@keyrail/domain/constants';
import { formatNumber } from '@keyrail/domain/formatting';
import { STAGE_LABELS } from '@keyrail/domain/labels';
import { VEHICLE_FIELD_SCHEMAS } from '@keyrail/domain/schemas/commands';
import { IMPORT_FIELD_LABELS } from '@keyrail/domain/spreadsheets';
import { quoteCell } from '../cells.js';
import { readArrivalTime, readDate, readDaysInStock, readYear } from './dates.js';
import { isGenericStatus, isNegative, parseIsNewCell, parseStage } from './keywords.js';
import { readMileage } from './mileage.js';

const readText = (text) => ({ value: text });

const readNotes = (text) => {
  if (text.length <= LIMITS.notesLength) return { value: text };
  return {
    value: text.slice(0, LIMITS.notesLength).toWellFormed(),
    problem: `The notes are cut to their first ${formatNumber(LIMITS.notesLength)} characters.`,
  };
};

const readStage = (text, { heading, defaultStage }) => {
  const stage = parseStage(text);
  if (stage || isGenericStatus(text)) return { value: stage };
  // A stock book has no status. It has a Sold column, which holds a date, a tick or a name.
  if (/^(date|is)?[ _]?sold/i.test(heading)) return { value: isNegative(text) ? null : 'sold' };
  return {
    problem: `Status ${quoteCell(text)} is not a Keyrail stage, so the car comes in as ${STAGE_LABELS[defaultStage]}.`,
  };
};

/** A reader takes a non-empty text, its column and its row, and returns `{ value?, problem? }`. */
const READERS = {
  make: readText,
  model: readText,
  colour: readText,
  year: readYear,
  fuelType: readText,
  mileage: (text, column, texts) => readMileage(text, texts.mileageUnit || column.unit),
  keyNumber: readText,
  location: readText,
  stage: readStage,
  arrivedAt: readArrivalTime,
  daysInStock: readDaysInStock,
  isNew: (text, { heading }) => ({ value: parseIsNewCell(text, heading) }),
  motExpiryDate: readDate,
  conditionNotes: readNotes,
};

/** Reads one cell, then validates it with the schema that check-in uses for its field. */
const readField = (field, texts, column) => {
  const { value = null, problem } = READERS[field](texts[field], column, texts);
  if (value === null || !(field in VEHICLE_FIELD_SCHEMAS)) return { value, problem };
  const result = VEHICLE_FIELD_SCHEMAS[field].safeParse(value);
  if (result.success) return { value: result.data, problem };
  const subject = `${IMPORT_FIELD_LABELS[field]} ${quoteCell(texts[field])}`;
  return { value: null, problem: `${subject} is left out. ${result.error.issues[0].message}` };
};

/** Reads every field but the identifiers. An invalid value is omitted and becomes a problem. */
export const readDetails = (texts, columnsByField) => {
  const details = {};
  const problems = texts.mileage === '' ? ['No mileage: it will show as not recorded.'] : [];
  for (const field of Object.keys(READERS).filter((name) => texts[name] !== '')) {
    const { value, problem } = readField(field, texts, columnsByField[field]);
    if (value !== null) details[field] = value;
    if (problem) problems.push(problem);
  }
  return { details, problems };
};
