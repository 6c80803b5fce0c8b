import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatVrm } from '@keyrail/domain/identifiers';
import { parseCommandFields } from '@keyrail/domain/schemas/commands';

const VALID_FIELDS = [
  ['vrm', ' ab12 cde ', 'AB12CDE'],
  ['vrm', '1A2B3C', '1A2B3C'],
  ['vrm', '', null],
  ['vin', 'wf0 axxgchakk47291', 'WF0AXXGCHAKK47291'],
  ['lastSix', '004729', '004729'],
  ['lastSix', '1e0042', '1E0042'],
  ['mileage', '42,310', 42_310],
  ['mileage', '42 310', 42_310],
  ['mileage', 0, 0],
  ['mileage', '999999', 999_999],
  ['keyNumber', ' 12a ', '12A'],
  ['keyNumber', '007', '007'],
  ['keyNumber', '  ', null],
  ['year', '2019', 2019],
  ['make', null, ''],
  ['conditionNotes', ' Scuff\r\nDent 🚗 ', 'Scuff\nDent 🚗'],
  ['neededBy', '2027-07-03T15:00:00+01:00', '2027-07-03T14:00:00.000Z'],
];

const INVALID_FIELDS = [
  ['vrm', 'A', /2 to 8/],
  ['vrm', 'AB12CDEFG', /2 to 8/],
  ['vin', 'WF0AXXGCHAKK4729', /exactly 17/],
  ['vin', 'WFOAXXGCHAKK47291', /never I, O or Q/],
  ['lastSix', '4729', /exactly 6/],
  ['lastSix', 583_120, /Expected string/],
  ['mileage', -1, /0 to 999,999/],
  ['mileage', 1_000_000, /0 to 999,999/],
  ['mileage', '42.310', /whole number/],
  ['mileage', '4,2', /whole number/],
  ['mileage', null, /whole number/],
  ['keyNumber', '12345678901', /up to 10/],
  ['conditionNotes', 'x'.repeat(2001), /up to 2,000/],
  ['make', 'Fo\0rd', /can’t be saved/],
  ['make', '\ud800', /can’t be saved/],
  ['neededBy', 'Saturday', /ISO format/],
  ['neededBy', '2027-01-08T15:00:00+99:99', /between the years/],
];

const describeValue = (value) => JSON.stringify(value).slice(0, 30);

for (const [field, input, expected] of VALID_FIELDS) {
  test(`${field} ${describeValue(input)} is stored as ${describeValue(expected)}`, () => {
    assert.deepEqual(parseCommandFields('editVehicle', { [field]: input }), { [field]: expected });
  });
}

for (const [field, input, expectedMessage] of INVALID_FIELDS) {
  test(`${field} ${describeValue(input)} is refused with a field error`, () => {
    assert.throws(
      () => parseCommandFields('editVehicle', { [field]: input }),
      (error) => error.status === 400 && expectedMessage.test(error.details.fieldErrors[field]),
    );
  });
}

test('a check-in reports every invalid field at once', () => {
  assert.throws(
    () => parseCommandFields('checkIn', { year: '19' }),
    (error) => Object.keys(error.details.fieldErrors).sort().join() === 'identifier,mileage,year',
  );
});

test('a check-in drops fields that only the rules may set', () => {
  const input = { vrm: 'A1', mileage: 1, stage: 'ready', signedOffAt: 'now', createdBy: 'me' };
  assert.deepEqual(parseCommandFields('checkIn', input), { vrm: 'A1', mileage: 1 });
});

for (const expected of [
  'AB12 CDE',
  'A1 BCD',
  'Q123 ABC',
  'ABC 123D',
  'A 1',
  '25 O',
  'OIG 1001',
  '123 D 456',
  '1A2B3C',
]) {
  test(`the mark ${expected} is displayed with its spacing`, () => {
    assert.equal(formatVrm(expected.replaceAll(' ', '')), expected);
  });
}
