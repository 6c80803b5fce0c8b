import assert from 'node:assert/strict';
import { test } from 'node:test';

import { normalizeIdentifier, VRM_PATTERN } from '@keyrail/domain/identifiers';
import { rankCandidates, selectCandidates } from '@keyrail/domain/readings/candidates';
import { createGlyphWords } from '@keyrail/domain/readings/glyphs';
import { findVrmMatches } from '@keyrail/domain/readings/plates';
import fc from 'fast-check';

import { readingsArbitrary, toWordsWithGlyph } from '../support/ocr/readings.js';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 100 };

const selectVrms = (readings) => selectCandidates(rankCandidates(readings, findVrmMatches));

const readVrm = (text) => selectVrms([{ words: createGlyphWords(text) }]).text;

const EXAMPLES = [
  ['repairs O, 0, I and 1 by position', '0E2I XK0', 'OE21XKO'],
  ['repairs a prefix mark', 'DI2 L0T', 'D12LOT'],
  ['repairs a suffix mark', 'NTP 56IM', 'NTP561M'],
  ['repairs a similar character', 'AB12 CD5', 'AB12CDS'],
  ['repairs a mark that has no space', 'HKIONYY', 'HK10NYY'],
  ['keeps a Northern Ireland mark', 'OIG 1001', 'OIG1001'],
  ['keeps a dateless mark', '25 O', '25O'],
  ['keeps the shortest mark', 'A 1', 'A1'],
  ['keeps a Q plate', 'Q123 ABC', 'Q123ABC'],
  ['keeps a diplomatic mark', '123 D 456', '123D456'],
  ['keeps a misspaced mark', 'X 11UME', 'X11UME'],
  ['keeps a mark in no UK layout', '47 KK 93', '47KK93'],
  ['drops a national identifier', 'GB AB12 CDE', 'AB12CDE'],
  ['drops a national identifier that touches the mark', 'UKAB12 CDE', 'AB12CDE'],
  ['drops a border that was read as a character', 'AB12 CDEI', 'AB12CDE'],
  ['finds no mark in a word', 'POLICE', null],
  ['finds no mark in a telephone number', '0161 496 0123', null],
];
for (const [title, text, expected] of EXAMPLES) {
  test(`${title}: ${text}`, () => assert.equal(readVrm(text), expected));
}

for (const badge of ['VOLVO', 'POLO', 'CLIO', 'MINI', 'AUDI', 'GTI', 'FORD', 'FIAT', 'FIESTA']) {
  test(`finds no mark in the badge ${badge}`, () => assert.equal(readVrm(badge), null));
}

test('offers the other reading of an uncertain character second', () => {
  const words = toWordsWithGlyph('AB12 CD?', { V: 0.6, Y: 0.4 });
  assert.deepEqual(selectVrms([{ words }]).candidates.slice(0, 2), ['AB12CDV', 'AB12CDY']);
});

test('restores a low-probability character that the layout needs', () => {
  assert.equal(selectVrms([{ words: toWordsWithGlyph('AB12 C?E', { D: 0.2 }) }]).text, 'AB12CDE');
});

test('removes a doubtful character that breaks the layout', () => {
  assert.equal(selectVrms([{ words: toWordsWithGlyph('AB12 CD?E', { 4: 0.6 }) }]).text, 'AB12CDE');
});

test('readings that agree outvote one that differs', () => {
  const readings = ['AB12 CDF', 'AB12 CDE', 'AB12 CDE'].map((text) => ({
    words: createGlyphWords(text),
  }));
  assert.equal(selectVrms(readings).text, 'AB12CDE');
});

test('the reading with the greater weight wins', () => {
  const readings = [
    { words: createGlyphWords('YK71 RZT'), weight: 1 },
    { words: createGlyphWords('AB12 CDE'), weight: 4 },
  ];
  assert.equal(selectVrms(readings).text, 'AB12CDE');
});

test('property: a correctly read mark is never changed', () => {
  const markArbitrary = fc.oneof(
    ...[
      /^[A-HJ-PR-Y]{2}\d\d [A-HJ-PR-Z]{3}$/,
      /^[A-HJ-NPR-TV-Y][1-9]\d{0,2} [A-HJ-PR-Y]{3}$/,
      /^[A-HJ-PR-Y]{3} [1-9]\d{0,2}[A-HJ-NPR-TV-Y]$/,
      /^[A-HJ-PR-Y](I[A-HJ-PR-Y]|[A-HJ-PR-Y]Z) [1-9]\d{3}$/,
    ].map((pattern) => fc.stringMatching(pattern)),
  );
  const property = fc.property(markArbitrary, (mark) => {
    assert.equal(readVrm(mark), normalizeIdentifier(mark));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('property: a current mark survives every O being read as 0, and 0 and 1 as letters', () => {
  const MISREADS = { O: '0', 0: 'O', 1: 'I' };
  const property = fc.property(fc.stringMatching(/^[ABOY]{2}[0127]{2} [CDOX]{3}$/), (mark) => {
    const text = mark.replace(/[O01]/g, (character) => MISREADS[character]);
    assert.equal(readVrm(text), normalizeIdentifier(mark));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('property: any readings give at most three distinct, valid marks', () => {
  const property = fc.property(readingsArbitrary, (readings) => {
    const { text, candidates } = selectVrms(readings);
    assert.equal(text, candidates[0] ?? null);
    assert.deepEqual(candidates, [...new Set(candidates)].slice(0, 3));
    for (const candidate of candidates) assert.match(candidate, VRM_PATTERN);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
