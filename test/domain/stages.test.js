import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildPreparedVehicle,
  buildReadyVehicle,
  buildVehicle,
  decideFirstApproval,
  moveToStage,
  runCommand,
} from '../support/vehicleCommands.js';

const buildArchivedVehicle = (fields) => moveToStage(buildVehicle(fields), 'archived');

test('a manager cannot move a vehicle to ready without a sign-off', () => {
  assert.throws(() => moveToStage(buildPreparedVehicle(), 'ready', { role: 'manager' }), {
    code: 'stage_not_allowed',
  });
});

test('prep staff cannot mark a vehicle sold', () => {
  assert.throws(() => moveToStage(buildVehicle(), 'sold', { role: 'prep' }), { status: 403 });
});

test('an approved sign-off leaves a sold vehicle sold', () => {
  const sold = moveToStage(buildPreparedVehicle(), 'sold');
  assert.equal(decideFirstApproval(sold, { state: 'approved' }).vehicle.stage, 'sold');
});

test('a cancelled sale returns a signed-off vehicle to ready', () => {
  assert.equal(moveToStage(moveToStage(buildReadyVehicle(), 'sold'), 'in_prep').stage, 'ready');
});

test('a cancelled sale does not make an unsigned vehicle ready', () => {
  assert.equal(moveToStage(moveToStage(buildVehicle(), 'sold'), 'ready').stage, 'arrived');
});

test('archiving withdraws pending approvals', () => {
  const { approvals } = runCommand(buildPreparedVehicle(), 'moveStage', { stage: 'archived' });
  assert.deepEqual(
    approvals.map(({ state }) => state),
    ['withdrawn'],
  );
});

test('an archived vehicle is read-only', () => {
  assert.throws(() => runCommand(buildArchivedVehicle(), 'editVehicle', { colour: 'Red' }), {
    code: 'vehicle_archived',
  });
});

test('sales cannot restore an archived vehicle', () => {
  assert.throws(() => moveToStage(buildArchivedVehicle(), 'arrived'), { status: 403 });
});

test('a restore is refused while another live vehicle has the VRM', () => {
  const options = { role: 'manager', otherVehicles: [buildVehicle()] };
  assert.throws(() => moveToStage(buildArchivedVehicle(), 'arrived', options), {
    code: 'duplicate_vehicle',
  });
});

test('a restore clears a key that has been reused', () => {
  const options = {
    role: 'manager',
    otherVehicles: [buildVehicle({ vrm: 'A1', keyNumber: '14' })],
  };
  const { stage, keyNumber } = moveToStage(
    buildArchivedVehicle({ keyNumber: '14' }),
    'arrived',
    options,
  );
  assert.deepEqual([stage, keyNumber], ['arrived', null]);
});
