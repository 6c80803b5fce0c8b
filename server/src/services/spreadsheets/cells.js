import { LIMITS } from '@keyrail/domain/constants';
import { joinCaption } from '@keyrail/domain/formatting';
import { SPREADSHEET_LIMITS } from '@keyrail/domain/spreadsheets';

/** The number of leading non-empty rows that are searched for headings. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** Readers stop here: the row limit, plus an allowance for titles, headings and totals. */
export const MAX_READ_ROW_COUNT = SPREADSHEET_LIMITS.rowCount + 2 * HEADER_SEARCH_ROW_COUNT;

export const MAX_COLUMN_COUNT = 500;

/** Twice the longest value that is stored. */
const MAX_CELL_LENGTH = 2 * LIMITS.notesLength;
const MAX_QUOTED_LENGTH = 40;
const MAX_SUMMARY_LENGTH = 100;
const PLACEHOLDER_PATTERN =
  /^([-–—?.*_\s]*|n\/?a|none|nil|null|nan|tb[acd]|unknown|not (known|recorded)|#(n\/a|ref!|value!|name\?|div\/0!|num!|null!))$/i;

export const truncateCell = (cell) => cell.slice(0, MAX_CELL_LENGTH);

export const isFilled = (cell) => /\S/.test(cell);

/** True for an empty cell and for what people and formulas write in place of a value. */
export const isPlaceholder = (text) => PLACEHOLDER_PATTERN.test(text);

/** Composes accents, and removes control characters, no-break spaces and outer whitespace. */
export const cleanText = (cell) =>
  cell
    .normalize('NFC')
    .replace(/[\u00A0\u202F]/g, ' ')
    .replace(/[^\P{Cc}\n\t]|[\u200B\uFEFF]/gu, '')
    .trim();

/** For headings, numbers and keywords: one line, with full-width forms folded to ASCII. */
export const cleanToken = (cell) => cleanText(cell.normalize('NFKC')).replace(/\s+/g, ' ');

const truncateText = (text, maxLength) =>
  text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;

/** Shortens and quotes a cell for use in a message. */
export const quoteCell = (text) => `“${truncateText(text, MAX_QUOTED_LENGTH)}”`;

/** Returns one short line by which a person recognises a row or a column. */
export const summarizeCells = (cells) =>
  cleanToken(truncateText(joinCaption(cells.filter(isFilled)), MAX_SUMMARY_LENGTH));

/** A Date cell holds a wall-clock time in its UTC fields. Midnight stands for the date alone. */
const formatDateCell = (date) =>
  (date.toJSON() ?? '').replace(/(T00:00:00)?\.\d+Z$/, '').replace('T', ' ');

export const formatCell = (value) =>
  value instanceof Date ? formatDateCell(value) : String(value ?? '');
