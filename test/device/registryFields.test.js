import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildRefreshChanges,
  getRefreshQuery,
  isLookupSupported,
  mapRegistryRecord,
} from '../../app/src/forms/registryFields.js';
import { describeStatuses, getMotMileageWarning } from '../../app/src/utils/registryStatus.js';
import { assertIncludes } from '../support/assertIncludes.js';
import { buildTime, buildVehicle } from '../support/vehicleCommands.js';

const NOW = buildTime('12:00');
const VIN = 'WF0AXXGCHAKK47291';
const BOTH_LOOKUPS = { vrmLookup: true, vinLookup: true };

test('a record maps to vehicle fields without the ones that it lacks', () => {
  assert.deepEqual(mapRegistryRecord({ make: 'FORD', fuel: 'PETROL' }, NOW), {
    make: 'FORD',
    fuelType: 'PETROL',
    registryCheckedAt: NOW,
  });
});

test('a status without a date clears the earlier date', () => {
  assertIncludes(mapRegistryRecord({ tax: 'SORN' }, NOW), { taxStatus: 'SORN', taxDueDate: null });
});

test('a value that would fail the save is left out', () => {
  const fields = mapRegistryRecord({ year: 0, motMileage: 4_120_700 }, NOW);
  assert.deepEqual(fields, { registryCheckedAt: NOW });
});

test('a refresh fills empty details and keeps the others', () => {
  const vehicle = buildVehicle({ colour: 'Teal' });
  assert.deepEqual(buildRefreshChanges(vehicle, { make: 'FORD', colour: 'BLUE' }, []), {
    make: 'FORD',
  });
});

test('a refresh replaces the tax status', () => {
  const vehicle = buildVehicle({ taxStatus: 'Taxed' });
  assert.deepEqual(buildRefreshChanges(vehicle, { taxStatus: 'SORN' }, []), { taxStatus: 'SORN' });
});

test('a refresh by VIN leaves out a registration that another car has', () => {
  const vehicle = buildVehicle({ vrm: null, vin: VIN });
  assert.deepEqual(buildRefreshChanges(vehicle, { vrm: 'AB12CDE' }, [buildVehicle()]), {});
});

test('a car with no registration is refreshed by VIN only where the server allows it', () => {
  const vehicle = buildVehicle({ vrm: null, vin: VIN });
  assert.deepEqual(getRefreshQuery(vehicle, BOTH_LOOKUPS), { kind: 'vin', identifier: VIN });
  assert.equal(getRefreshQuery(vehicle, { vrmLookup: true, vinLookup: false }), null);
});

test('a new car skips the lookup', () => {
  const vehicle = buildVehicle({ vrm: null, vin: VIN, isNew: true });
  assert.equal(isLookupSupported('lastSix', BOTH_LOOKUPS), false);
  assert.equal(getRefreshQuery(vehicle, BOTH_LOOKUPS), null);
});

test('a valid MOT whose expiry date has since passed shows as due', () => {
  const [status] = describeStatuses({ motStatus: 'Valid', motExpiryDate: '2026-12-31' }, NOW);
  assertIncludes(status, { label: 'MOT due', tone: 'amber', dateText: 'Was due 31 Dec 2026' });
});

test('a car too young for an MOT gets no warning colour', () => {
  const [status] = describeStatuses({ motStatus: 'No details held by DVLA' }, NOW);
  assert.equal(status.tone, 'grey');
});

test('a mileage below the last MOT reading warns', () => {
  assert.equal(
    getMotMileageWarning(41_206, 41_207),
    'The mileage is below the last MOT reading of 41,207 mi.',
  );
});

test('an equal or missing mileage does not warn', () => {
  assert.equal(getMotMileageWarning(41_207, 41_207), null);
  assert.equal(getMotMileageWarning(null, 41_207), null);
  assert.equal(getMotMileageWarning(0, null), null);
});
