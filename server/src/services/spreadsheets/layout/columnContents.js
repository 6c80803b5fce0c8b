import { normalizeIdentifier, VIN_PATTERN } from '@keyrail/domain/identifiers';
import { cleanToken, isPlaceholder } from '../cells.js';

const SAMPLE_ROW_COUNT = 200;

/** Current and prefix marks only: stock numbers and postcodes can resemble the older layouts. */
const DISTINCTIVE_VRM_PATTERN = /^([A-Z]{2}\d{2}|[A-Z]\d{1,3})[A-Z]{3}$/;

export const isVrmValue = (text) => DISTINCTIVE_VRM_PATTERN.test(normalizeIdentifier(text));

export const isVinValue = (text) =>
  VIN_PATTERN.test(text.trim().toUpperCase()) && /[a-z].*\d/i.test(text);

export const isIdentifierValue = (text) => isVrmValue(text) || isVinValue(text);

/** Returns the first values of a column, without empty cells and placeholders. */
export const sampleColumn = (rows, columnIndex) =>
  rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map((row) => cleanToken(row.cells[columnIndex] ?? ''))
    .filter((text) => !isPlaceholder(text));

/** True when more than half of `values` satisfy `predicate`. */
export const matchesMajority = (values, predicate) =>
  values.filter(predicate).length > values.length / 2;
