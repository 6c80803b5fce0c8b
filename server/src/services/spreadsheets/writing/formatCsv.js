import Papa from 'papaparse';
import { formatCell } from '../cells.js';
import { FORMULA_PATTERN } from '../formulaEscape.js';

export const formatCsvRecord = (values) =>
  Papa.unparse([values.map(formatCell)], { escapeFormulae: FORMULA_PATTERN });

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
export const joinCsvRecords = (records) => `${Papa.BYTE_ORDER_MARK}${records.join('\r\n')}\r\n`;
