import {
  formatVrm,
  getLastSix,
  LAST_SIX_PATTERN,
  normalizeIdentifier,
  VIN_PATTERN,
} from '@keyrail/domain/identifiers';
import { vinSchema, vrmSchema } from '@keyrail/domain/schemas/fields';
import { quoteCell } from '../cells.js';

/** Excel rewrites `1E0042` as `1.00E+42`, and the original cannot be recovered. */
const EXPONENT_PATTERN = /^\d+([.,]\d+)?E[+-]\d+$/;
const SHORT_NUMBER_PATTERN = /^\d{1,5}$/;

/** Some makers identify a car by the last seven or eight characters of its VIN. */
const VIN_ENDING_PATTERN = /^[A-HJ-NPR-Z0-9]{4,5}\d{3}$/;
const MISSING_CHASSIS_PATTERN = /^(0|[A-Z]{1,8})$/;

const hasUkLayout = (mark) => formatVrm(mark) !== mark;

const describeRejection = (label, text, { error }) =>
  `${label} ${quoteCell(text)} is left out. ${error.issues[0].message}`;

/** Reads a whole VIN or its ending as `{ vin?, lastSix?, problem? }`. */
const readChassis = (text) => {
  const chassis = normalizeIdentifier(text).replace(/^[.…*]+/, '');
  if (LAST_SIX_PATTERN.test(chassis)) return { lastSix: chassis };
  if (chassis === '' || MISSING_CHASSIS_PATTERN.test(chassis)) return {};
  if (EXPONENT_PATTERN.test(chassis)) {
    return {
      problem: `Excel has turned the chassis number into ${quoteCell(text)}. Format its column as Text and type it again.`,
    };
  }
  if (SHORT_NUMBER_PATTERN.test(chassis)) {
    return {
      problem: `${quoteCell(text)} is too short for a last six: Excel may have dropped its leading zeros.`,
    };
  }
  if (VIN_ENDING_PATTERN.test(chassis)) {
    const problem = `${quoteCell(text)} is not a whole VIN, so only its last six is stored.`;
    return { lastSix: getLastSix(chassis), problem };
  }
  const result = vinSchema.safeParse(chassis);
  return result.success
    ? { vin: result.data, lastSix: getLastSix(result.data) }
    : { problem: describeRejection('VIN', text, result) };
};

/** A list with one identifier column puts the VIN of an unregistered car in it. */
const readMark = (text) => {
  const mark = normalizeIdentifier(text).replaceAll('-', '');
  if (mark === '') return {};
  if (VIN_PATTERN.test(mark)) return readChassis(mark);
  const result = vrmSchema.safeParse(mark);
  return result.success
    ? { vrm: result.data }
    : { problem: describeRejection('Reg', text, result) };
};

const readIdentifierCells = (texts, mapping) => {
  // A "Reg / Chassis" column is mapped to both fields, and each value decides which it is.
  if (mapping.vrm && mapping.vrm === mapping.vin) {
    const readCell = hasUkLayout(normalizeIdentifier(texts.vrm)) ? readMark : readChassis;
    return [readCell(texts.vrm)];
  }
  const vinReading = readChassis(texts.vin);
  return [readMark(texts.vrm), vinReading, vinReading.vin ? {} : readChassis(texts.lastSix)];
};

/** Returns the valid `identifiers` of a row, and a problem for each one that is left out. */
export const readIdentifiers = (texts, mapping) => {
  const readings = readIdentifierCells(texts, mapping);
  const { vrm = null, vin = null, lastSix = null } = Object.assign({}, ...readings);
  return {
    identifiers: { vrm, vin, lastSix },
    problems: readings.flatMap(({ problem }) => problem ?? []),
  };
};
