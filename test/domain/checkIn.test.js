import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findNextFreeKeyNumber } from '@keyrail/domain/duplicates';
import { isKeyOutstanding, isMissingKey } from '@keyrail/domain/vehicle';

import {
  buildReadyVehicle,
  buildTime,
  buildVehicle,
  moveToStage,
  runCommand,
} from '../support/vehicleCommands.js';

const VIN = 'WF0AXXGCHAKK47291';

const checkInWithExisting = (otherVehicle, fields) =>
  runCommand(null, 'checkIn', { mileage: 1, ...fields }, { otherVehicles: [otherVehicle] });

test('a check-in creates an arrived vehicle with four tasks to do', () => {
  const vehicle = buildVehicle();
  assert.equal(vehicle.stage, 'arrived');
  assert.deepEqual(
    vehicle.tasks.map(({ type, status }) => `${type}:${status}`),
    ['mpc:todo', 'photos:todo', 'valet:todo', 'bodywork:todo'],
  );
});

test('a check-in records one event at the time it was made', () => {
  const fields = { vrm: 'AB12CDE', mileage: 42_310, keyNumber: '14' };
  const { events } = runCommand(null, 'checkIn', fields, { madeAt: buildTime('09:00') });
  assert.deepEqual(
    events.map(({ type, summary, at }) => [type, summary, at]),
    [['checked_in', 'Checked in at 42,310 miles with key 14', buildTime('09:00')]],
  );
});

test('a repeated check-in of the same vehicle id changes nothing', () => {
  const vehicle = buildVehicle();
  const result = runCommand(vehicle, 'checkIn', { vrm: 'AB12CDE', mileage: 5 });
  assert.deepEqual(result, { vehicle, events: [], approvals: [] });
});

test('prep staff cannot check a vehicle in', () => {
  assert.throws(() => runCommand(null, 'checkIn', { vrm: 'A1', mileage: 1 }, { role: 'prep' }), {
    status: 403,
  });
});

test('a VRM alone leaves the last six null', () => {
  assert.equal(buildVehicle().lastSix, null);
});

test('a VIN overrides the last six', () => {
  assert.equal(buildVehicle({ vin: VIN, lastSix: '000000' }).lastSix, 'K47291');
});

test('a VIN added later sets the last six', () => {
  assert.equal(runCommand(buildVehicle(), 'editVehicle', { vin: VIN }).vehicle.lastSix, 'K47291');
});

test('an edit cannot remove the only identifier', () => {
  assert.throws(() => runCommand(buildVehicle(), 'editVehicle', { vrm: null }), { status: 400 });
});

for (const fields of [{ vrm: 'ab12 cde' }, { vin: VIN }]) {
  test(`a live vehicle with the same ${Object.keys(fields)} blocks a check-in`, () => {
    const existing = buildVehicle({ vin: VIN });
    assert.throws(() => checkInWithExisting(existing, fields), {
      message: 'Already in stock – open it?',
      details: { vehicleId: existing.id, stage: 'arrived' },
    });
  });
}

test('a matching last six does not block a check-in', () => {
  const { vehicle } = checkInWithExisting(buildVehicle({ vin: VIN }), { lastSix: 'K47291' });
  assert.equal(vehicle.lastSix, 'K47291');
});

test('a sold vehicle still blocks a check-in', () => {
  const sold = moveToStage(buildVehicle(), 'sold');
  assert.throws(() => checkInWithExisting(sold, { vrm: 'AB12CDE' }), { code: 'duplicate_vehicle' });
});

test('an archived vehicle does not block a check-in', () => {
  const archived = moveToStage(buildVehicle({ keyNumber: '14' }), 'archived');
  const { vehicle } = checkInWithExisting(archived, { vrm: 'AB12CDE', keyNumber: '14' });
  assert.equal(vehicle.keyNumber, '14');
});

test('an edit cannot take the VRM of a live vehicle', () => {
  const options = { otherVehicles: [buildVehicle({ vrm: 'A1' })] };
  assert.throws(() => runCommand(buildVehicle(), 'editVehicle', { vrm: 'A1' }, options), {
    code: 'duplicate_vehicle',
  });
});

test('a key conflict names the other vehicle by its VRM', () => {
  assert.throws(
    () => checkInWithExisting(buildVehicle({ keyNumber: '14' }), { vrm: 'A1', keyNumber: '14' }),
    {
      status: 409,
      message: 'Key 14 is on AB12CDE',
    },
  );
});

test('a key conflict names a vehicle without a VRM by its last six', () => {
  const newCar = buildVehicle({ vrm: null, lastSix: 'K47291', keyNumber: '14' });
  assert.throws(() => checkInWithExisting(newCar, { vrm: 'A1', keyNumber: '14' }), {
    message: 'Key 14 is on K47291',
  });
});

test('the next free key is the lowest number that no live vehicle has', () => {
  const liveVehicles = ['1', '002', '3A', '4', null].map((keyNumber) =>
    buildVehicle({ keyNumber }),
  );
  const archived = moveToStage(buildVehicle({ keyNumber: '3' }), 'archived');
  assert.equal(findNextFreeKeyNumber([...liveVehicles, archived]), '3');
});

test('a ready vehicle without a key has the badge but is not in the header total', () => {
  const vehicle = buildReadyVehicle();
  assert.deepEqual([isMissingKey(vehicle), isKeyOutstanding(vehicle)], [true, false]);
});
