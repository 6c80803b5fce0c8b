import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  groupDetailEdits,
  groupPhotoEvents,
} from '../../app/src/screens/vehicle/history/timelineEvents.js';
import { buildTime } from '../support/vehicleCommands.js';

const buildEvent = (clockTime, fields) => ({
  type: 'photo_added',
  summary: 'Photo added',
  actorId: 'first-member',
  at: buildTime(clockTime),
  ...fields,
});

const listSummaries = (events) => groupPhotoEvents(events).map(({ summary }) => summary);

test('consecutive photos by one person become one entry', () => {
  const fields = { summary: 'Photo added to the Valet task' };
  const events = ['10:02', '10:01', '10:00'].map((clockTime) => buildEvent(clockTime, fields));

  assert.deepEqual(listSummaries(events), ['3 photos added to the Valet task']);
});

test('photos by different people stay apart', () => {
  const events = [buildEvent('10:01', { actorId: 'second-member' }), buildEvent('10:00')];

  assert.deepEqual(listSummaries(events), ['Photo added', 'Photo added']);
});

test('photos taken hours apart stay apart', () => {
  const events = [buildEvent('15:00'), buildEvent('10:00')];

  assert.deepEqual(listSummaries(events), ['Photo added', 'Photo added']);
});

test('identical comments are not merged', () => {
  const fields = { type: 'comment', summary: 'Photo needed' };
  const events = [buildEvent('10:01', fields), buildEvent('10:00', fields)];

  assert.deepEqual(listSummaries(events), ['Photo needed', 'Photo needed']);
});

test('an entry is unsent while any of its photos is', () => {
  const [entry] = groupPhotoEvents([buildEvent('10:01'), buildEvent('10:00', { isUnsent: true })]);

  assert.equal(entry.isUnsent, true);
});

const buildEdit = (field, fields) =>
  buildEvent('10:00', {
    type: 'edited',
    commandId: 'first-command',
    summary: `${field} set`,
    details: { field },
    ...fields,
  });

const DETAIL_EDITS = ['year', 'colour', 'make'].map((field) => buildEdit(field));
const MERGED_SUMMARY = '3 details updated\nmake set\ncolour set\nyear set';

const listEditSummaries = (events) => groupDetailEdits(events).map(({ summary }) => summary);

test('the detail edits of one command become one entry that lists them', () => {
  assert.deepEqual(listEditSummaries(DETAIL_EDITS), [MERGED_SUMMARY]);
});

for (const [description, edit] of [
  ['a mileage edit', buildEdit('mileage')],
  ['an overtaken edit', buildEdit('model', { isOvertaken: true })],
  ['an edit of another command', buildEdit('model', { commandId: 'second-command' })],
]) {
  test(`${description} keeps its own entry`, () => {
    assert.deepEqual(listEditSummaries([edit, ...DETAIL_EDITS]), [edit.summary, MERGED_SUMMARY]);
  });
}
