import { createTooLargeError } from '@keyrail/domain/errors';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {
  HEADER_SEARCH_ROW_COUNT,
  isFilled,
  MAX_COLUMN_COUNT,
  MAX_READ_ROW_COUNT,
  truncateCell,
} from '../cells.js';
import { createRowLimitError, createUnreadableFileError } from '../fileErrors.js';
import { unescapeFormula } from '../formulaEscape.js';
import { isIdentifierValue } from '../layout/columnContents.js';
import { getHeadingFields } from '../layout/headings.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_SIZE = 32 * 1024;

/** chardet takes 0.4 s a megabyte, so it gets only the blocks around the first non-ASCII byte. */
const getEncodingSample = (buffer) => {
  const index = Math.max(buffer.toString('latin1').search(/[\x80-\xFF]/), 0);
  const start = index - (index % SAMPLE_SIZE);
  return buffer.subarray(start, start + 2 * SAMPLE_SIZE);
};

/**
 * Returns the delimiter that yields the most stock headings and vehicle identifiers.
 * Papa Parse's own guess compares field counts, which title rows and notes distort.
 */
const chooseDelimiter = (text) => {
  const scores = DELIMITERS.map(
    (delimiter) =>
      Papa.parse(text.slice(0, SAMPLE_SIZE), { delimiter, preview: HEADER_SEARCH_ROW_COUNT })
        .data.flat()
        .filter((cell) => getHeadingFields(cell).length > 0 || isIdentifierValue(cell)).length,
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
};

const countLineBreaks = (text) => text.match(/\n/g)?.length ?? 0;

/** Reads CSV or TSV. `line` is the physical line on which a row starts. */
export const readDelimitedRows = (buffer) => {
  const text = iconv.decode(buffer, chardet.detect(getEncodingSample(buffer)));
  const rows = [];
  let line = 1;

  const addRow = ({ data: cells, errors }) => {
    if (errors.some((error) => error.type === 'Quotes')) {
      throw createUnreadableFileError(
        `Line ${line} has a quotation mark (") without its pair. Remove it and try again.`,
      );
    }
    const rowText = cells.join('');
    if (cells.findLastIndex(isFilled) >= MAX_COLUMN_COUNT) {
      throw createTooLargeError(
        `Line ${line} has more than the limit of ${MAX_COLUMN_COUNT} columns.`,
      );
    }
    if (isFilled(rowText)) {
      rows.push({
        line,
        cells: cells.slice(0, MAX_COLUMN_COUNT).map(truncateCell).map(unescapeFormula),
      });
    }
    if (rows.length > MAX_READ_ROW_COUNT) throw createRowLimitError();
    line += 1 + countLineBreaks(rowText);
  };

  // Fast mode splits the whole text first, which would defeat the early stop at the row limit.
  Papa.parse(text.replace(/\r\n?/g, '\n'), {
    delimiter: chooseDelimiter,
    newline: '\n',
    fastMode: false,
    step: addRow,
  });
  return rows;
};
