import { createUnreadableFileError } from '../fileErrors.js';
import { readDelimitedRows } from './readDelimitedRows.js';

const SIGNATURE_BYTES = 64;
const ZIP_SIGNATURE = 'PK\x03\x04';

/** Formats that people mistake for a spreadsheet, by their leading bytes. */
const UNSUPPORTED_FORMATS = [
  {
    signature: /^\xD0\xCF\x11\xE0/,
    message:
      'This is an old Excel file (.xls), or it has a password. Open it in Excel and save it as .xlsx with no password.',
  },
  {
    signature: /^%PDF/,
    message: 'This is a PDF, which has no columns to read. Export the list as Excel or CSV.',
  },
  {
    signature: /^(\xEF\xBB\xBF)?\s*<(\?xml|!doctype|html|table|head|meta|style)/i,
    message: 'This is a web page or an XML file. Open it in Excel and save it as .xlsx or CSV.',
  },
  {
    signature: /^(\xFF\xD8\xFF|\x89PNG|GIF8|.{4}ftyp)/s,
    message: 'This is a picture. Choose an Excel (.xlsx), CSV or TSV file.',
  },
];

/**
 * Reads a file by its content, whatever its name, as `[{ name, rows: [{ line, cells }] }]`.
 * Every cell is a string, and empty rows are omitted.
 */
export const readSheets = async (buffer) => {
  const leadingBytes = buffer.toString('latin1', 0, SIGNATURE_BYTES);
  const unsupportedFormat = UNSUPPORTED_FORMATS.find(({ signature }) =>
    signature.test(leadingBytes),
  );
  if (unsupportedFormat) throw createUnreadableFileError(unsupportedFormat.message);
  if (leadingBytes.startsWith(ZIP_SIGNATURE)) {
    // Loaded on demand: the XLSX libraries double the time that a worker takes to start.
    const { readWorkbookSheets } = await import('./readWorkbookSheets.js');
    return readWorkbookSheets(buffer);
  }
  return [{ name: null, rows: readDelimitedRows(buffer) }];
};
