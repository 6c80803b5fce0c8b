import { KILOMETRES_PER_MILE } from '@keyrail/domain/constants';
import { formatCount, formatNumber } from '@keyrail/domain/formatting';
import { quoteCell } from '../cells.js';

const KILOMETRES_PATTERN = /kms?\b|kilomet/i;
const MILEAGE_PATTERN =
  /^(?<estimate>~|c\.?|circa|about|approx\.?|around|est\.?)? ?(?<number>\d[\d,.' ]*?(e\+?\d+)?) ?(?<thousands>k\b)? ?(?<unit>m|mi|mls|miles?|kms?|kilomet(re|er)s?)?\.?(?<remark> \(.*\)| (un|not )?warranted)?$/i;

/** Thousands groups with one separator throughout, then an optional decimal part. */
const GROUPED_NUMBER_PATTERN = /^(\d{1,3}([,.' ])\d{3}(?:\2\d{3})*)(?:[.,](\d{1,2}))?$/;
const POINT_GROUPED_PATTERN = /^\d{1,3}\.\d{3}$/;

const isKilometres = (text) => KILOMETRES_PATTERN.test(text);

const parseNumber = (text) => {
  const match = GROUPED_NUMBER_PATTERN.exec(text);
  if (match) return Number(`${match[1].replace(/\D/g, '')}.${match[3] ?? 0}`);
  return Number(text.replace(/,(\d|00)$/, '.$1'));
};

/** Reads a distance in whole miles. `defaultUnit` applies to a value that has no unit of its own. */
export const readMileage = (text, defaultUnit) => {
  const { estimate, number, thousands, unit, remark } = MILEAGE_PATTERN.exec(text)?.groups ?? {};
  const distance = number ? parseNumber(number.trim()) * (thousands ? 1000 : 1) : Number.NaN;
  if (Number.isNaN(distance)) {
    return { problem: `Mileage ${quoteCell(text)} is not a number, so it is not recorded.` };
  }
  if (isKilometres(unit ?? defaultUnit)) {
    const miles = Math.round(distance / KILOMETRES_PER_MILE);
    const problem = `${formatNumber(distance)} km is stored as ${formatCount(miles, 'mile')}.`;
    return { value: miles, problem };
  }
  const value = Math.round(distance);
  const isUncertain = estimate || remark || POINT_GROUPED_PATTERN.test(number);
  return isUncertain
    ? { value, problem: `Mileage ${quoteCell(text)} is read as ${formatCount(value, 'mile')}.` }
    : { value };
};
