import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getDeadlineStatus } from '@keyrail/domain/deadlines';
import { countOpenTasksByAssignee, groupByAgeBand } from '@keyrail/domain/overview/stockFigures';
import { listUrgentVehicles } from '@keyrail/domain/overview/urgentVehicles';
import { countUkDays, formatStockAge } from '@keyrail/domain/time';

import {
  ACTORS,
  buildPreparedVehicle,
  buildReadyVehicle,
  buildVehicle,
  runCommands,
} from '../support/vehicleCommands.js';

// Built vehicles arrive at 08:00 on 4 January 2027, and their commands are made at 12:00 that day.
const NOW = '2027-01-10T12:00:00.000Z';

const describeUrgentVehicles = (vehicles, targetDays = 5) =>
  listUrgentVehicles(vehicles, { targetDays, now: NOW }).map(
    ({ reason, detail }) => `${reason}: ${detail}`,
  );

test('UK days turn over at UK midnight in summer time', () => {
  assert.equal(countUkDays('2026-07-01T22:30:00Z', '2026-07-01T23:30:00Z'), 1);
});

test('stock age counts calendar days after the first 24 hours', () => {
  assert.equal(formatStockAge(buildVehicle(), '2027-01-06T07:00:00Z'), '2 days');
});

for (const [now, expectedCounts] of [
  ['2027-01-18T23:59:00Z', [1, 0, 0, 0, 0]],
  ['2027-01-19T00:00:00Z', [0, 1, 0, 0, 0]],
  ['2027-04-05T12:00:00Z', [0, 0, 0, 0, 1]],
]) {
  test(`the age bands at ${now} hold [${expectedCounts}]`, () => {
    assert.deepEqual(
      groupByAgeBand([buildVehicle()], now).map((group) => group.length),
      expectedCounts,
    );
  });
}

for (const [neededBy, expected] of [
  ['2027-01-10T11:59:00Z', 'missed'],
  ['2027-01-11T12:00:00Z', 'soon'],
  ['2027-01-11T12:01:00Z', 'later'],
  [null, null],
]) {
  test(`a deadline of ${neededBy} has the status ${expected}`, () => {
    assert.equal(getDeadlineStatus({ neededBy }, NOW), expected);
  });
}

test('open tasks are counted by assignee, with unassigned ones last', () => {
  const vehicle = runCommands(buildVehicle(), [
    ['updateTask', { taskType: 'valet', status: 'in_progress' }, { role: 'prep' }],
    ['updateTask', { taskType: 'mpc', status: 'done' }],
  ]);
  assert.deepEqual(countOpenTasksByAssignee([vehicle]), [
    { assignee: ACTORS.prep.id, todoCount: 0, inProgressCount: 1 },
    { assignee: null, todoCount: 2, inProgressCount: 0 },
  ]);
});

test('a vehicle over target names the task that holds it up', () => {
  const vehicle = runCommands(buildVehicle(), [
    ['updateTask', { taskType: 'bodywork', status: 'in_progress' }],
  ]);
  assert.deepEqual(describeUrgentVehicles([vehicle]), [
    '6 days in prep: Bodywork in progress for 6 days',
  ]);
});

test('a vehicle exactly on target is not urgent', () => {
  assert.deepEqual(describeUrgentVehicles([buildVehicle({ keyNumber: '1' })], 6), []);
});

test('a reserved vehicle that is signed off is not urgent', () => {
  assert.deepEqual(describeUrgentVehicles([buildReadyVehicle({ neededBy: NOW })]), []);
});

test('a near deadline ranks above a waiting sign-off, and that above a missing key', () => {
  const vehicles = [
    buildVehicle({ vrm: 'KEY' }),
    buildPreparedVehicle({ vrm: 'SIGNOFF' }),
    buildVehicle({ vrm: 'DUE', neededBy: NOW }),
  ];
  assert.deepEqual(
    listUrgentVehicles(vehicles, { targetDays: 30, now: NOW }).map(({ vehicle }) => vehicle.vrm),
    ['DUE', 'SIGNOFF', 'KEY'],
  );
});
