import Papa from 'papaparse';
import { formatCell } from '../cells.js';
import { FORMULA_PATTERN } from '../formulaEscape.js';

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
export const formatCsv = (rows) => {
  const cells = rows.map((values) => values.map(formatCell));
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(cells, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
};
