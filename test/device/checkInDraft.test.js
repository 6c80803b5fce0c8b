import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseCommandFields } from '@keyrail/domain/schemas/commands';

import {
  addDraftPhotos,
  addScanPhoto,
  applyLookup,
  buildCheckInFields,
  completeDraft,
  formatReadings,
  getDraftValues,
  hasOnlyIdentifier,
  isDraftEmpty,
  setDraftValue,
} from '../../app/src/forms/checkInDraft.js';
import { getOptionalFields } from '../../app/src/forms/checkInLayout.js';
import { assertIncludes } from '../support/assertIncludes.js';

const QUERY = { kind: 'vrm', identifier: 'AB12CDE' };
const LOOKUP_FIELDS = {
  make: 'FORD',
  colour: 'BLUE',
  year: 2019,
  taxStatus: 'Untaxed',
  taxDueDate: '2026-11-02',
};
const COLLAPSED = { isExpanded: false, isManualEntry: false };

const buildDraft = (typed) => completeDraft({ typed: { vrm: 'ab12 cde', ...typed } });
const buildLookedUpDraft = (typed) => applyLookup(buildDraft(typed), QUERY, LOOKUP_FIELDS);
const buildPhotos = (count) =>
  Array.from({ length: count }, (_item, index) => ({ fileName: `${index}.jpg` }));

test('looked-up values are shown in their usual spelling', () => {
  const values = getDraftValues(buildLookedUpDraft());
  assertIncludes(values, { make: 'Ford', colour: 'Blue', year: '2019' });
});

test('looked-up values are saved as the register gave them', () => {
  assertIncludes(buildCheckInFields(buildLookedUpDraft()), LOOKUP_FIELDS);
});

test('a lookup does not overwrite a typed field', () => {
  assert.equal(getDraftValues(buildLookedUpDraft({ colour: 'Teal' })).colour, 'Teal');
});

test('a lookup does not blank a typed field that its answer lacks', () => {
  assert.equal(getDraftValues(buildLookedUpDraft({ model: 'Fiesta' })).model, 'Fiesta');
});

test('a lookup fills a field that was typed and then emptied', () => {
  assert.equal(getDraftValues(buildLookedUpDraft({ make: ' ' })).make, 'Ford');
});

test('a looked-up field can be emptied', () => {
  const draft = setDraftValue(buildLookedUpDraft(), 'colour', '');
  assert.equal(buildCheckInFields(draft).colour, '');
});

test('a tax status chosen by hand drops the looked-up due date', () => {
  const draft = setDraftValue(buildLookedUpDraft(), 'taxStatus', 'SORN');
  assertIncludes(buildCheckInFields(draft), { taxStatus: 'SORN', taxDueDate: null });
});

test('changing the identifier clears what the lookup filled and keeps what was typed', () => {
  const draft = setDraftValue(buildLookedUpDraft({ model: 'Golf' }), 'vrm', 'YK71RZT');
  assert.deepEqual(buildCheckInFields(draft), { vrm: 'YK71RZT', model: 'Golf' });
});

test('changing only the case or spacing of the identifier keeps the lookup', () => {
  const draft = setDraftValue(buildLookedUpDraft(), 'vrm', 'AB12CDE');
  assert.equal(getDraftValues(draft).make, 'Ford');
});

test('a late answer for an earlier identifier is ignored', () => {
  const draft = buildDraft({ vrm: 'YK71RZT' });
  assert.equal(applyLookup(draft, QUERY, LOOKUP_FIELDS), draft);
});

test('a new car is saved without the registration and lookup of the Reg tab', () => {
  const usedCarDraft = buildLookedUpDraft({ lastSix: '004729', mileage: '12' });
  const fields = buildCheckInFields({ ...usedCarDraft, identifierKind: 'lastSix' });
  assert.deepEqual(parseCommandFields('checkIn', fields), {
    lastSix: '004729',
    isNew: true,
    mileage: 12,
  });
});

test('a used car is saved without the last six of the New car tab', () => {
  assert.deepEqual(buildCheckInFields(buildDraft({ lastSix: 'K47291' })), { vrm: 'ab12 cde' });
});

test('a draft takes no more than 20 photos', () => {
  const draft = addDraftPhotos(completeDraft({ photos: buildPhotos(19) }), buildPhotos(3));
  assert.equal(draft.photos.length, 20);
});

test('a second photo of the plate replaces the first', () => {
  const firstDraft = addScanPhoto(completeDraft(null), { fileName: 'blurred.jpg' }, 'plate');
  const { photos } = addScanPhoto(firstDraft, { fileName: 'sharp.jpg' }, 'plate');
  assert.deepEqual(photos, [{ fileName: 'sharp.jpg', isIdentifier: true, scanKind: 'plate' }]);
});

test('a new car takes the distinct last sixes of the VIN readings', () => {
  const readings = ['WF0AXXGCHAKK47291', 'WF0AXX6CHAKK47291', 'WF0AXXGCHAKK47297'];
  assert.deepEqual(formatReadings('lastSix', readings), ['K47291', 'K47297']);
});

test('a draft with only blank text is empty', () => {
  assert.equal(isDraftEmpty(buildDraft({ vrm: ' ' })), true);
});

test('a draft with only a recovered photo is not empty', () => {
  assert.equal(isDraftEmpty(completeDraft({ photos: buildPhotos(1) })), false);
});

test('a draft with notes holds more than its identifier', () => {
  assert.equal(hasOnlyIdentifier(buildDraft()), true);
  assert.equal(hasOnlyIdentifier(buildDraft({ conditionNotes: 'Scuff' })), false);
});

test('looked-up details stay collapsed', () => {
  assert.deepEqual(getOptionalFields(buildLookedUpDraft(), COLLAPSED), {
    hasDescription: false,
    hasStatuses: false,
    secondIdentifier: null,
  });
});

test('a typed detail stays visible after a lookup', () => {
  const draft = buildLookedUpDraft({ year: '19' });
  assert.equal(getOptionalFields(draft, COLLAPSED).hasDescription, true);
});

test('a registration that will be saved stays visible on the VIN tab', () => {
  const draft = { ...buildDraft(), identifierKind: 'vin' };
  assert.equal(getOptionalFields(draft, COLLAPSED).secondIdentifier, 'vrm');
});
