import { createInvalidError } from '@keyrail/domain/errors';
import { NO_HEADER_LINE } from '@keyrail/domain/spreadsheets';
import { cleanToken, isFilled, isPlaceholder, quoteCell } from '../cells.js';
import { createEmptyFileError } from '../fileErrors.js';
import { isIdentifierValue } from './columnContents.js';
import { findHeaderLine } from './findHeaderLine.js';
import { detectMapping, hasIdentifierColumn } from './mapColumns.js';

const TOTAL_PATTERN =
  /^((grand |sub-? ?)?totals?|sum|count|average)\b|^\d+ (cars|vehicles|units)$/i;
const PAST_STOCK_SHEET_PATTERN = /\b(sold|archived?|history|old|gone|example|template)\b/i;

/** Returns Excel's letters for a 0-based column index: `AB` for 27. */
const getColumnLetters = (index) =>
  (index >= 26 ? getColumnLetters(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

/** Gives every column a unique name, by which a mapping refers to it. */
const nameColumns = (headerCells, columnCount) => {
  const names = [];
  for (let index = 0; index < columnCount; index += 1) {
    const heading = cleanToken(headerCells[index] ?? '');
    const letters = getColumnLetters(index);
    if (heading === '') names.push(`Column ${letters}`);
    else names.push(names.includes(heading) ? `${heading} (column ${letters})` : heading);
  }
  return names;
};

const isTotalRow = ({ cells }) =>
  TOTAL_PATTERN.test(cells.find(isFilled).trim()) && !cells.some(isIdentifierValue);

const isSeparatorRow = ({ cells }) =>
  cells.every((cell) => isPlaceholder(cell.replace(/[=`]/g, '')));

/** Printed reports repeat their headings on every page. */
const isRepeatedHeader = ({ cells }, headerCells) =>
  cells.every((cell, index) => cell === headerCells[index]);

const buildTable = (sheet, headerLine = findHeaderLine(sheet.rows)) => {
  const headerRow = sheet.rows.find((row) => row.line === headerLine);
  if (!headerRow && headerLine !== NO_HEADER_LINE) {
    throw createInvalidError(`Line ${headerLine} has no headings. Choose another line.`);
  }
  const headerCells = headerRow?.cells ?? [];
  const rows = sheet.rows.filter(
    (row) =>
      row.line > headerLine &&
      !isTotalRow(row) &&
      !isSeparatorRow(row) &&
      !isRepeatedHeader(row, headerCells),
  );
  const columnCount = Math.max(
    headerCells.findLastIndex(isFilled) + 1,
    ...rows.map(({ cells }) => cells.findLastIndex(isFilled) + 1),
  );
  const columns = nameColumns(headerCells, columnCount);
  return { sheet, headerLine, headerCells, columns, rows, mapping: detectMapping(columns, rows) };
};

const hasVehicles = (table) => hasIdentifierColumn(table.mapping) && table.rows.length > 0;

/** Prefers the longest list of vehicles whose sheet is not named as past stock. */
const chooseStockTable = (tables) => {
  const longestFirst = tables.toSorted((first, second) => second.rows.length - first.rows.length);
  const vehicleTables = longestFirst.filter(hasVehicles);
  return (
    vehicleTables.find(({ sheet }) => !PAST_STOCK_SHEET_PATTERN.test(sheet.name ?? '')) ??
    vehicleTables[0] ??
    longestFirst[0]
  );
};

/**
 * Finds the stock list among `sheets`: `{ sheet, headerLine, headerCells, columns, rows, mapping,
 * sheetNames, otherVehicleSheetNames }`. `sheetName` and `headerLine` override the detection.
 */
export const findTable = (sheets, { sheetName, headerLine }) => {
  const tables = sheets.filter(({ rows }) => rows.length > 0).map((sheet) => buildTable(sheet));
  if (tables.length === 0) throw createEmptyFileError('This file is empty.');

  const table = sheetName
    ? tables.find(({ sheet }) => sheet.name === sheetName)
    : chooseStockTable(tables);
  if (!table) {
    throw createInvalidError(
      `This file has no sheet named ${quoteCell(sheetName)}, or it is empty.`,
    );
  }
  return {
    ...(headerLine === undefined ? table : buildTable(table.sheet, headerLine)),
    sheetNames: tables.flatMap(({ sheet }) => sheet.name ?? []),
    otherVehicleSheetNames: tables
      .filter((other) => other !== table && hasVehicles(other))
      .map(({ sheet }) => sheet.name),
  };
};
