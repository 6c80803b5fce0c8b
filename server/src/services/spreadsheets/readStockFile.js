import { IMPORT_FIELD_LABELS, SPREADSHEET_LIMITS } from '@keyrail/domain/spreadsheets';
import { formatUkDay } from '@keyrail/domain/time';
import { HEADER_SEARCH_ROW_COUNT, summarizeCells } from './cells.js';
import { createEmptyFileError, createRowLimitError } from './fileErrors.js';
import { sampleColumn } from './layout/columnContents.js';
import { findTable } from './layout/findTable.js';
import { applyMappingOverrides } from './layout/mapColumns.js';
import { listNotices } from './notices.js';
import { readSheets } from './reading/readSheets.js';
import { detectDateOrder } from './values/dates.js';
import { readRow } from './values/readRow.js';
import { getInterpretedTexts, getLiteralTexts } from './values/rowTexts.js';
import { formatCsvRecord } from './writing/formatCsv.js';
import { EXPORT_HEADINGS } from './writing/stockColumns.js';

/** Returns what the readers of values need to know about a field's column as a whole. */
const describeColumn = ({ columns, rows, mapping }, field, options) => {
  const heading = mapping[field] ?? '';
  const index = columns.indexOf(heading);
  const texts = index === -1 ? [] : rows.map(({ cells }) => cells[index]?.trim() ?? '');
  // Some lists give the unit in a row of its own, under the heading.
  const unit = /^\(?kms?\)?$/i.test(texts[0]) ? texts[0] : heading;
  const { dateOrder, ambiguousText } = detectDateOrder(texts);
  return { heading, index, unit, ambiguousText, dateOrder: options.dateOrder ?? dateOrder };
};

const describeLayout = (table) => ({
  sheets: table.sheetNames,
  sheet: table.sheet.name,
  headerLine: table.headerLine,
  leadingLines: table.sheet.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ line, cells }) => ({ line, text: summarizeCells(cells) })),
  columns: table.columns,
  columnExamples: table.columns.map((_name, index) =>
    summarizeCells(sampleColumn(table.rows, index).slice(0, 3)),
  ),
  mapping: table.mapping,
});

/** What a report needs if the row is skipped. It is formatted here, off the main thread. */
const describeSource = ({ cells }) => ({
  summary: summarizeCells(cells),
  csvRecord: formatCsvRecord(cells),
});

/**
 * Reads a stock file, without reference to the vehicles already in stock.
 *
 * @param options `{ sheet?, headerLine?, dateOrder?, mapping, stage }`, over what is detected.
 * @param now The current time in epoch milliseconds.
 * @returns `{ layout, notices, rows: [{ line, source, fields, arrivedAt, problems }] }`
 */
export const readStockFile = async (buffer, options, now) => {
  const detectedTable = findTable(await readSheets(buffer), {
    sheetName: options.sheet,
    headerLine: options.headerLine,
  });
  const { columns, rows } = detectedTable;
  if (rows.length > SPREADSHEET_LIMITS.rowCount) throw createRowLimitError();
  if (rows.length === 0) throw createEmptyFileError('There are no rows under the headings.');

  const mapping = applyMappingOverrides(detectedTable.mapping, options.mapping, columns);
  const table = { ...detectedTable, mapping };
  const settings = { defaultStage: options.stage, now, today: formatUkDay(now) };
  const columnsByField = Object.fromEntries(
    Object.keys(IMPORT_FIELD_LABELS).map((field) => [
      field,
      { ...describeColumn(table, field, options), ...settings },
    ]),
  );
  const isKeyrailExport = columns.join() === EXPORT_HEADINGS.join();
  const getTexts = isKeyrailExport ? getLiteralTexts : getInterpretedTexts;
  const context = { table, columnsByField, getTexts, ...settings };
  return {
    layout: { ...describeLayout(table), dateOrder: columnsByField.arrivedAt.dateOrder },
    notices: listNotices(table, columnsByField),
    rows: rows.map((row) => ({
      line: row.line,
      source: describeSource(row),
      ...readRow(row, context),
    })),
  };
};
