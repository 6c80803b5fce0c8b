import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createTooLargeError } from '@keyrail/domain/errors';
import { SPREADSHEET_LIMITS } from '@keyrail/domain/spreadsheets';
import { Parser } from 'saxen';
import { Parse } from 'unzipper-esm';
import { MAX_COLUMN_COUNT, MAX_READ_ROW_COUNT } from '../cells.js';
import { createRowLimitError } from '../fileErrors.js';

/** read-excel-file allocates every cell from A1 to a sheet's furthest value, filled or not. */
const MAX_GRID_CELL_COUNT = 3_000_000;
const EXCEL_LAST_ROW = 1_048_576;

/**
 * Streams the archive through the unzipper that read-excel-file uses, so both see the same entries.
 * `visitEntry` must consume the entry.
 */
const visitEntries = async (buffer, visitEntry) => {
  const entries = Parse({ forceStream: true });
  await pipeline(Readable.from(buffer), entries, async () => {
    for await (const entry of entries.iterator({ destroyOnReturn: false })) await visitEntry(entry);
  });
};

const assertUnpackedBytes = (byteCount) => {
  if (byteCount > SPREADSHEET_LIMITS.unpackedBytes) {
    throw createTooLargeError('This workbook unpacks to more than the limit of 200 MB.');
  }
};

/** Counts inflated bytes too, since a header can understate its size. Streamed entries declare 0. */
const assertUnpackedSize = async (buffer) => {
  let totalBytes = 0;
  await visitEntries(buffer, async (entry) => {
    const declaredBytes = entry.vars.uncompressedSize;
    let inflatedBytes = 0;
    assertUnpackedBytes(totalBytes + declaredBytes);
    for await (const chunk of entry) {
      inflatedBytes += chunk.length;
      assertUnpackedBytes(totalBytes + inflatedBytes);
      if (declaredBytes > 0 && inflatedBytes > declaredBytes) {
        throw createTooLargeError(
          'This workbook unpacks to more than it says. The limit is 200 MB.',
        );
      }
    }
    totalBytes += Math.max(declaredBytes, inflatedBytes);
  });
};

/** Returns the 1-based column of a cell address: 28 for `AB7`. */
const getColumnNumber = (address) =>
  [...address.replace(/\d/g, '')].reduce(
    (column, letter) => column * 26 + letter.charCodeAt(0) - 64,
    0,
  );

const createDistantCellError = (address) =>
  createTooLargeError(
    `This workbook reaches cell ${address}, past the limit of 10,000 rows, ${MAX_COLUMN_COUNT} columns or 3 million cells. Copy the stock list to a new workbook.`,
  );

/** Returns the size of a worksheet's grid, and throws at the first cell that passes a limit. */
const countGridCells = (xml, maxCellCount) => {
  let rowNumber = 0;
  let address = 'A1';
  let lastFilledRow = 0;
  let lastFilledColumn = 0;
  let filledRowCount = 0;

  const startRow = (attributes) => {
    rowNumber = Number(attributes.r ?? rowNumber + 1);
    if (rowNumber > EXCEL_LAST_ROW) throw createRowLimitError();
  };
  const addValue = () => {
    if (rowNumber !== lastFilledRow) filledRowCount += 1;
    lastFilledRow = rowNumber;
    lastFilledColumn = Math.max(lastFilledColumn, getColumnNumber(address));
    if (filledRowCount > MAX_READ_ROW_COUNT) throw createRowLimitError();
    if (lastFilledColumn > MAX_COLUMN_COUNT || lastFilledRow * lastFilledColumn > maxCellCount) {
      throw createDistantCellError(address);
    }
  };

  const parser = new Parser();
  parser.on('openTag', (qualifiedName, getAttributes) => {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (name === 'row') startRow(getAttributes());
    else if (name === 'c') address = getAttributes().r ?? address;
    else if (name === 'v' || name === 'is') addValue();
  });
  parser.parse(xml);
  return lastFilledRow * lastFilledColumn;
};

const assertGridSize = async (buffer) => {
  let remainingCellCount = MAX_GRID_CELL_COUNT;
  await visitEntries(buffer, async (entry) => {
    const content = await entry.buffer();
    if (entry.path.endsWith('.xml') && content.includes('sheetData')) {
      remainingCellCount -= countGridCells(content.toString(), remainingCellCount);
    }
  });
};

/** Throws a 413 error before read-excel-file, which has no limits of its own, loads the workbook. */
export const assertWorkbookLimits = async (buffer) => {
  await assertUnpackedSize(buffer);
  await assertGridSize(buffer);
};

/** A workbook stores a repeated text once, so its cells can hold far more than its XML does. */
export const assertTextSize = (sheets) => {
  const values = sheets.flatMap(({ data }) => data.flat());
  assertUnpackedBytes(values.reduce((total, value) => total + (value?.length ?? 0), 0));
};
