import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildTime,
  buildVehicle,
  decideFirstApproval,
  runCommand,
} from '../support/vehicleCommands.js';

const requestCorrection = () =>
  runCommand(buildVehicle(), 'editVehicle', { mileage: 24_310, colour: 'Red' }).vehicle;

test('a lower mileage from sales opens a correction and keeps the old value', () => {
  const { mileage, pendingApprovals } = requestCorrection();
  assert.equal(mileage, 42_310);
  assert.deepEqual(
    pendingApprovals.map((approval) => [approval.kind, approval.mileage]),
    [['mileage_correction', 24_310]],
  );
});

test('the other fields of an edit with a lower mileage apply at once', () => {
  assert.equal(requestCorrection().colour, 'Red');
});

test('a lower mileage from a manager applies at once', () => {
  const { vehicle } = runCommand(
    buildVehicle(),
    'editVehicle',
    { mileage: 5 },
    { role: 'manager' },
  );
  assert.deepEqual([vehicle.mileage, vehicle.pendingApprovals], [5, []]);
});

test('an approved correction sets the mileage', () => {
  assert.equal(
    decideFirstApproval(requestCorrection(), { state: 'approved' }).vehicle.mileage,
    24_310,
  );
});

test('a rejected correction keeps the mileage', () => {
  const decision = { state: 'rejected', reason: 'The dash shows 42,310' };
  assert.equal(decideFirstApproval(requestCorrection(), decision).vehicle.mileage, 42_310);
});

test('a later mileage edit withdraws the pending correction', () => {
  const { vehicle } = runCommand(
    requestCorrection(),
    'editVehicle',
    { mileage: 42_400 },
    { madeAt: buildTime('13:00') },
  );
  assert.deepEqual([vehicle.mileage, vehicle.pendingApprovals], [42_400, []]);
});

test('a mileage edit made before the correction leaves it pending', () => {
  const { vehicle } = runCommand(
    requestCorrection(),
    'editVehicle',
    { mileage: 100 },
    { madeAt: buildTime('09:00') },
  );
  assert.deepEqual(
    vehicle.pendingApprovals.map(({ mileage }) => mileage),
    [24_310],
  );
});
