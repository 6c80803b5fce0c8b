import { IDENTIFIER_FIELDS } from '@keyrail/domain/identifiers';
import { NO_HEADER_LINE } from '@keyrail/domain/spreadsheets';
import { HEADER_SEARCH_ROW_COUNT, isFilled } from '../cells.js';
import { isIdentifierValue } from './columnContents.js';
import { getHeadingFields } from './headings.js';

/** Counts the recognised headings of a row. An identifier's heading counts twice. */
const scoreHeaderRow = (row) => {
  const headings = row.cells.map(getHeadingFields).filter((fields) => fields.length > 0);
  const hasIdentifier = headings.flat().some((field) => IDENTIFIER_FIELDS.includes(field));
  return headings.length + (hasIdentifier ? 1 : 0);
};

const countFilledCells = (row) => row.cells.filter(isFilled).length;

/** Returns the line of the headings among non-empty `rows`, or NO_HEADER_LINE. */
export const findHeaderLine = (rows) => {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const scores = leadingRows.map((row) =>
    row.cells.some(isIdentifierValue) ? 0 : scoreHeaderRow(row),
  );
  const bestScore = Math.max(...scores);
  const firstVehicleIndex = leadingRows.findIndex((row) => row.cells.some(isIdentifierValue));
  if (bestScore > 1 || firstVehicleIndex === -1) {
    return leadingRows[scores.indexOf(bestScore)].line;
  }

  // Unfamiliar headings sit right above the first vehicle and, unlike a title, span the table.
  const rowAbove = leadingRows[firstVehicleIndex - 1];
  const tableWidth = countFilledCells(leadingRows[firstVehicleIndex]);
  return rowAbove && countFilledCells(rowAbove) > tableWidth / 2 ? rowAbove.line : NO_HEADER_LINE;
};
