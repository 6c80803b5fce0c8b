import { KeyrailError } from '@keyrail/domain/errors';
import readExcelFile from 'read-excel-file/node';
import { formatCell, isFilled, truncateCell } from '../cells.js';
import { createUnreadableFileError } from '../fileErrors.js';
import { assertTextSize, assertWorkbookLimits } from './workbookLimits.js';

const listFilledRows = (grid) =>
  grid.flatMap((values, index) => {
    const cells = values.map(formatCell).map(truncateCell);
    return cells.some(isFilled) ? [{ line: index + 1, cells }] : [];
  });

/** Reads every sheet of an XLSX file. `line` is the row number that Excel shows. */
export const readWorkbookSheets = async (buffer) => {
  try {
    await assertWorkbookLimits(buffer);
    const sheets = await readExcelFile(buffer);
    assertTextSize(sheets);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: listFilledRows(data) }));
  } catch (error) {
    if (error instanceof KeyrailError) throw error;
    throw createUnreadableFileError(
      'This file is damaged, or is not an Excel workbook. Open it and save it again as .xlsx or CSV.',
      error,
    );
  }
};
