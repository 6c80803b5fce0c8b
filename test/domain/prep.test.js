import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TASK_TYPES } from '@keyrail/domain/constants';
import { findTask } from '@keyrail/domain/tasks';

import {
  ACTORS,
  buildPreparedVehicle,
  buildReadyVehicle,
  buildTime,
  buildVehicle,
  decideFirstApproval,
  runCommand,
  runCommands,
} from '../support/vehicleCommands.js';

const updateValet = (vehicle, fields, options = { role: 'prep' }) =>
  runCommand(vehicle, 'updateTask', { taskType: 'valet', ...fields }, options);

const importVehicle = (stage) =>
  runCommand(null, 'importVehicle', { vrm: 'A1', stage }, { role: 'manager' }).vehicle;

test('the first task leaving todo moves the vehicle to in_prep', () => {
  assert.equal(updateValet(buildVehicle(), { status: 'in_progress' }).vehicle.stage, 'in_prep');
});

test('undoing the only started task returns the vehicle to arrived', () => {
  const { vehicle } = updateValet(buildVehicle(), { status: 'in_progress' });
  assert.equal(updateValet(vehicle, { status: 'todo' }).vehicle.stage, 'arrived');
});

test('prep staff who start an unassigned task take it', () => {
  const { vehicle } = updateValet(buildVehicle(), { status: 'in_progress' });
  assert.equal(findTask(vehicle, 'valet').assignee, ACTORS.prep.id);
});

test('prep staff can hand back their own task', () => {
  const { vehicle } = updateValet(buildVehicle(), { assignee: ACTORS.prep.id });
  assert.equal(findTask(updateValet(vehicle, { assignee: null }).vehicle, 'valet').assignee, null);
});

test('prep staff cannot assign a task to another member', () => {
  assert.throws(() => updateValet(buildVehicle(), { assignee: ACTORS.sales.id }), { status: 403 });
});

test('a task cannot be assigned to someone who is not an active member', () => {
  const options = { role: 'sales', activeMemberIds: [] };
  assert.throws(() => updateValet(buildVehicle(), { assignee: ACTORS.prep.id }, options), {
    status: 400,
  });
});

test('a task accumulates its waiting and working time across a reopening', () => {
  const statusesByTime = {
    '09:00': 'in_progress',
    '11:00': 'done',
    '12:00': 'todo',
    '12:30': 'in_progress',
    '13:30': 'done',
  };
  const vehicle = runCommands(
    buildVehicle(),
    Object.entries(statusesByTime).map(([time, status]) => [
      'updateTask',
      { taskType: 'valet', status },
      { madeAt: buildTime(time) },
    ]),
  );
  const { waitingSeconds, workingSeconds } = findTask(vehicle, 'valet');
  assert.deepEqual([waitingSeconds, workingSeconds], [1.5 * 3600, 3 * 3600]);
});

test('the fourth finished task requests sign-off', () => {
  const { pendingApprovals, prepDone, stage } = buildPreparedVehicle();
  assert.deepEqual(
    [pendingApprovals.map(({ kind }) => kind), prepDone, stage],
    [['prep_signoff'], 4, 'in_prep'],
  );
});

test('changing a task from done to not_needed requests no second sign-off', () => {
  assert.deepEqual(updateValet(buildPreparedVehicle(), { status: 'not_needed' }).approvals, []);
});

test('sign-off cannot be requested while a task is open', () => {
  assert.throws(() => runCommand(buildVehicle(), 'requestSignoff'), {
    code: 'signoff_not_allowed',
  });
});

test('an approved sign-off makes the vehicle ready', () => {
  assert.equal(buildReadyVehicle().stage, 'ready');
});

test('sales cannot decide a sign-off', () => {
  assert.throws(
    () => decideFirstApproval(buildPreparedVehicle(), { state: 'approved' }, { role: 'sales' }),
    { status: 403 },
  );
});

test('a rejection requires a reason', () => {
  assert.throws(
    () => decideFirstApproval(buildPreparedVehicle(), { state: 'rejected', reason: ' ' }),
    { status: 400 },
  );
});

test('a rejection that reopens every task leaves the vehicle in_prep with the reason', () => {
  const decision = { state: 'rejected', reason: 'Start again', reopenTasks: TASK_TYPES };
  const { stage, prepDone, signoffRejection } = decideFirstApproval(
    buildPreparedVehicle(),
    decision,
  ).vehicle;
  assert.deepEqual([stage, prepDone, signoffRejection], ['in_prep', 0, 'Start again']);
});

test('sign-off can be requested again after a rejection', () => {
  const rejected = decideFirstApproval(buildPreparedVehicle(), {
    state: 'rejected',
    reason: 'Smears',
  }).vehicle;
  const { pendingApprovals, signoffRejection } = runCommand(rejected, 'requestSignoff').vehicle;
  assert.deepEqual([pendingApprovals.length, signoffRejection], [1, null]);
});

test('reopening a task withdraws the pending sign-off', () => {
  const { approvals } = updateValet(buildPreparedVehicle(), { status: 'todo' });
  assert.deepEqual(
    approvals.map(({ state }) => state),
    ['withdrawn'],
  );
});

test('reopening a task takes a ready vehicle back to in_prep', () => {
  assert.equal(updateValet(buildReadyVehicle(), { status: 'todo' }).vehicle.stage, 'in_prep');
});

const signOffAgain = (vehicle) => {
  const reopened = updateValet(vehicle, { status: 'todo' }).vehicle;
  const finished = updateValet(reopened, { status: 'done' }).vehicle;
  return decideFirstApproval(finished, { state: 'approved' }, { madeAt: buildTime('18:00') })
    .vehicle;
};

test('a second sign-off keeps the first ready time', () => {
  assert.equal(signOffAgain(buildReadyVehicle()).firstReadyAt, buildTime('12:00'));
});

test('a vehicle imported as ready has no open task and no pending approval', () => {
  const { stage, prepDone, pendingApprovals } = importVehicle('ready');
  assert.deepEqual([stage, prepDone, pendingApprovals], ['ready', 4, []]);
});

test('a vehicle imported as ready never gains a first ready time', () => {
  assert.equal(signOffAgain(importVehicle('ready')).firstReadyAt, null);
});

test('a vehicle imported as in_prep keeps that stage with no task started', () => {
  assert.equal(importVehicle('in_prep').stage, 'in_prep');
});

test('a sign-off from a device with a slow clock is dated at its request', () => {
  const options = { madeAt: buildTime('07:00') };
  const { vehicle } = decideFirstApproval(buildPreparedVehicle(), { state: 'approved' }, options);
  assert.equal(vehicle.firstReadyAt, buildTime('12:00'));
});
