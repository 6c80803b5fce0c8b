import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatFuelType, formatMake, formatMileage, formatModel } from '@keyrail/domain/formatting';
import {
  DAY_MS,
  HOUR_MS,
  formatDuration,
  formatRelativeTime,
  formatUkDateTime,
} from '@keyrail/domain/time';

const CASES = [
  [formatMake, 'FORD', 'Ford'],
  [formatMake, 'bmw', 'BMW'],
  [formatMake, 'MG', 'MG'],
  [formatMake, 'Seat', 'SEAT'],
  [formatMake, 'MERCEDES BENZ', 'Mercedes-Benz'],
  [formatMake, 'ASTON MARTIN', 'Aston Martin'],
  [formatMake, 'McLaren', 'McLaren'],
  [formatMake, '', ''],
  [formatModel, 'I10', 'i10'],
  [formatModel, 'GOLF GTI', 'Golf GTI'],
  [formatFuelType, 'ELECTRICITY', 'Electric'],
  [formatMileage, 42_310, '42,310 mi'],
  [formatMileage, null, 'Mileage not recorded'],
  [formatDuration, 0, '1 minute'],
  [formatDuration, 3.9 * HOUR_MS, '3 hours'],
  [formatDuration, DAY_MS, '1 day'],
  [formatUkDateTime, '2027-07-03T23:30:00.000Z', '4 Jul 2027 00:30'],
];

for (const [formatValue, input, expected] of CASES) {
  test(`${formatValue.name}(${input}) is "${expected}"`, () => {
    assert.equal(formatValue(input), expected);
  });
}

for (const [localTime, expected] of [
  ['2027-01-08T09:40', 'today 09:40'],
  ['2027-01-07T23:59', 'yesterday 23:59'],
  ['2027-01-05T11:05', 'Tue 11:05'],
  ['2026-12-03T11:05', '3 Dec 2026 11:05'],
]) {
  test(`${localTime} is "${expected}" on 8 January 2027`, () => {
    assert.equal(formatRelativeTime(localTime, '2027-01-08T12:00'), expected);
  });
}
