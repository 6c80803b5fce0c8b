import assert from 'node:assert/strict';
import { test } from 'node:test';

import { VIN_PATTERN } from '@keyrail/domain/identifiers';
import { rankCandidates, selectCandidates } from '@keyrail/domain/readings/candidates';
import { createGlyphWords } from '@keyrail/domain/readings/glyphs';
import { findVinMatches, hasValidCheckDigit, parseBarcodeVin } from '@keyrail/domain/readings/vins';
import fc from 'fast-check';

import { readingsArbitrary, toWordsWithGlyph } from '../support/ocr/readings.js';

const VIN = 'WF0AXXGCHAKK47291';
const PROPERTY_OPTIONS = { seed: 17, numRuns: 100 };

const selectVins = (readings) => selectCandidates(rankCandidates(readings, findVinMatches));

const readVin = (...lines) =>
  selectVins(lines.map((line) => ({ words: createGlyphWords(line) }))).text;

const EXAMPLES = [
  ['repairs O and I', 'WFOAXXGCHAKK4729I', VIN],
  ['repairs Q', 'WFQAXXGCHAKK47291', VIN],
  ['repairs a letter among the last four', 'WF0AXXGCHAKK47Z91', VIN],
  ['keeps the leading zeros of the last six', 'SJNFAAJ11U2OO4729', 'SJNFAAJ11U2004729'],
  ['drops a caption that touches the VIN', `VIN${VIN}`, VIN],
  ['drops the other words of the line', `NO 4 ${VIN} 1845 KG`, VIN],
  ['joins spaced groups', 'WVW ZZZ 1K Z 8W 123456', 'WVWZZZ1KZ8W123456'],
  ['keeps the VIN of an unlisted manufacturer', 'XTA21099043576182', 'XTA21099043576182'],
  ['invents no missing character', VIN.slice(0, 16), null],
  ['finds no VIN in a sentence', 'THIS VEHICLE CONFORMS TO ALL STANDARDS', null],
  ['finds no VIN in a line of weights', 'GVWR 4230LB 1918KG 2262', null],
  ['finds no VIN in a type approval number', 'E11 2007 46 0242 15 0980', null],
];
for (const [title, text, expected] of EXAMPLES) {
  test(`${title}: ${text}`, () => assert.equal(readVin(text), expected));
}

test('prefers a known manufacturer to another 17-character code', () => {
  assert.equal(readVin('CN15A123456780001', VIN), VIN);
});

test('the check digit decides an uncertain character of a North American VIN', () => {
  const words = toWordsWithGlyph('1FACP45E3LF19?205', { 8: 0.7, 6: 0.3 });
  assert.equal(selectVins([{ words }]).text, '1FACP45E3LF196205');
});

for (const [vin, expected] of [
  ['1M8GDM9AXKP042788', true],
  ['11111111111111111', true],
  ['1M8GDM9A1KP042788', false],
]) {
  test(`hasValidCheckDigit is ${expected} for ${vin}`, () => {
    assert.equal(hasValidCheckDigit(vin), expected);
  });
}

for (const [payload, expected] of [
  [VIN, VIN],
  [`I${VIN}`, VIN],
  [`2019,${VIN},BLUE`, VIN],
  ['12345678901234567', null],
  [`${VIN}99`, null],
]) {
  test(`the barcode ${payload} gives ${expected}`, () => {
    assert.equal(parseBarcodeVin(payload), expected);
  });
}

test('property: a correctly read VIN is never changed, whatever its check digit', () => {
  const property = fc.property(
    fc.stringMatching(/^[A-HJ-NPR-Z1-9][A-HJ-NPR-Z][A-HJ-NPR-Z0-9]{11}\d{4}$/),
    (vin) => {
      assert.equal(readVin(vin), vin);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('property: any readings give only valid VINs', () => {
  const property = fc.property(readingsArbitrary, (readings) => {
    const lines = readings.map(({ words }) => ({
      words: [[...words.flat(), ...createGlyphWords('K47291')[0]]],
    }));
    for (const candidate of selectVins(lines).candidates) assert.match(candidate, VIN_PATTERN);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
