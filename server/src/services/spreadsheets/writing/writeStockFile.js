import writeExcelFile from 'write-excel-file/node';
import { formatCsvRecord, joinCsvRecords } from './formatCsv.js';
import { EXPORT_COLUMNS, EXPORT_HEADINGS } from './stockColumns.js';

/** `@` is Excel's Text format, which keeps `004729` as text even when the cell is edited. */
const FORMATS_BY_TYPE = new Map([
  [String, '@'],
  [Number, '0'],
  [Date, 'dd/mm/yyyy'],
]);

const createHeadingCell = (value) => ({ value, fontWeight: 'bold' });

const createValueCell = (value, index) => {
  if (value === null || value === '') return null;
  const { type, format = FORMATS_BY_TYPE.get(type) } = EXPORT_COLUMNS[index];
  return { value, type, format };
};

const WRITERS = {
  csv: (rows) => Buffer.from(joinCsvRecords([EXPORT_HEADINGS, ...rows].map(formatCsvRecord))),
  xlsx: (rows) =>
    writeExcelFile(
      [EXPORT_HEADINGS.map(createHeadingCell), ...rows.map((row) => row.map(createValueCell))],
      {
        sheet: 'Stock',
        columns: EXPORT_COLUMNS.map(({ width }) => ({ width })),
        stickyRowsCount: 1,
        autoFilter: {
          from: { row: 1, column: 1 },
          to: { row: rows.length + 1, column: EXPORT_COLUMNS.length },
        },
        orientation: 'landscape',
      },
    ).toBuffer(),
};

/** A worker task: writes `rows` of values, in the order of EXPORT_COLUMNS, as a 'csv' or 'xlsx' file. */
export const writeStockFile = async ({ rows, format }) => WRITERS[format](rows);
