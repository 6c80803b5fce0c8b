import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeEvent } from '@keyrail/domain/history';

import {
  ACTORS,
  buildTime,
  buildVehicle,
  moveToStage,
  runCommand,
} from '../support/vehicleCommands.js';

const takeKey = (vehicle, role, fields = {}) =>
  runCommand(vehicle, 'setKeyHolder', { holderId: ACTORS[role].id, ...fields }, { role });

const buildVehicleWithKeyOut = () =>
  takeKey(buildVehicle({ keyNumber: '14' }), 'prep', { reason: 'valet' }).vehicle;

test('taking a key records the holder, the time and the reason', () => {
  const { keyHolderId, keyTakenAt, keyReason } = buildVehicleWithKeyOut();
  assert.deepEqual(
    [keyHolderId, keyTakenAt, keyReason],
    [ACTORS.prep.id, buildTime('12:00'), 'valet'],
  );
});

test('taking a key over names the previous holder in history', () => {
  const [event] = takeKey(buildVehicleWithKeyOut(), 'sales').events;
  const getMemberName = (memberId) => (memberId === ACTORS.prep.id ? 'Sam' : 'Someone else');
  assert.equal(describeEvent(event, getMemberName).title, 'Key 14 taken over from Sam');
});

test('prep staff set the location when they return a key', () => {
  const fields = { holderId: null, location: 'valet bay' };
  const { vehicle } = runCommand(buildVehicleWithKeyOut(), 'setKeyHolder', fields, {
    role: 'prep',
  });
  assert.deepEqual([vehicle.keyHolderId, vehicle.location], [null, 'Valet bay']);
});

test('prep staff cannot set the location when they take a key', () => {
  assert.throws(
    () => takeKey(buildVehicle({ keyNumber: '14' }), 'prep', { location: 'Workshop' }),
    { status: 403 },
  );
});

test('prep staff cannot hand a key to another member', () => {
  assert.throws(() => takeKey(buildVehicleWithKeyOut(), 'prep', { holderId: ACTORS.sales.id }), {
    status: 403,
  });
});

test('a location that the workspace does not list is refused', () => {
  assert.throws(() => runCommand(buildVehicle(), 'editVehicle', { location: 'Roof' }), {
    status: 400,
  });
});

test('a vehicle without a key number has no key to take', () => {
  assert.throws(() => takeKey(buildVehicle(), 'sales'), { code: 'no_key' });
});

test('clearing the key number clears the holder', () => {
  assert.equal(
    runCommand(buildVehicleWithKeyOut(), 'setKey', { keyNumber: null }).vehicle.keyHolderId,
    null,
  );
});

test('archiving clears the holder', () => {
  assert.equal(moveToStage(buildVehicleWithKeyOut(), 'archived').keyHolderId, null);
});
