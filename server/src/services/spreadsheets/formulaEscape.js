/**
 * CSV text that a spreadsheet would run as a formula. The writer prefixes it with an apostrophe.
 * Text that already has such a prefix gets another, so that removing one restores any value.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** `="004729"`, which dealer management systems write to keep leading zeros. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

export const unescapeFormula = (cell) =>
  cell.startsWith("'") && FORMULA_PATTERN.test(cell)
    ? cell.slice(1)
    : cell.replace(TEXT_FORMULA_PATTERN, '$1');
