import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createInvalidError } from '@keyrail/domain/errors';

import { findConflicts } from '../../app/src/forms/conflicts.js';
import { describeSaveError } from '../../app/src/forms/saveErrors.js';
import { createStorageFullError } from '../../app/src/sync/storageAccess.js';
import { buildVehicle } from '../support/vehicleCommands.js';

const VEHICLE = buildVehicle({ vin: 'WF0AXXGCHAKK47291', keyNumber: '14' });
const FIELD_ORDER = ['vin', 'mileage', 'keyNumber'];

test('a registration in stock blocks, whatever its case and spacing', () => {
  const { identifierError } = findConflicts({ vrm: 'ab12 cde' }, [VEHICLE]);
  assert.equal(identifierError.message, 'Already in stock – open it?');
});

test('a matching last six only warns', () => {
  assert.deepEqual(findConflicts({ lastSix: 'k47291' }, [VEHICLE]), {
    identifierError: null,
    keyError: null,
    lastSixMatch: VEHICLE,
  });
});

test('a different VIN with the same last six warns', () => {
  assert.equal(findConflicts({ vin: 'SJNFAAJ11UKK47291' }, [VEHICLE]).lastSixMatch, VEHICLE);
});

test('a key in use names its car', () => {
  const { keyError } = findConflicts({ keyNumber: ' 14' }, [VEHICLE]);
  assert.equal(keyError.message, 'Key 14 is on AB12CDE');
});

test('an edited car does not conflict with itself', () => {
  const conflicts = findConflicts(VEHICLE, [VEHICLE]);
  assert.deepEqual(Object.values(conflicts), [null, null, null]);
});

test('a missing identifier is reported on the first field, before the other errors', () => {
  const error = createInvalidError('Invalid', { mileage: 'No mileage', identifier: 'No VIN' });
  assert.deepEqual(describeSaveError(error, FIELD_ORDER), {
    fieldErrors: { vin: 'No VIN', mileage: 'No mileage' },
    fields: ['vin', 'mileage'],
  });
});

test('a refused key points at the key field', () => {
  const { keyError } = findConflicts({ keyNumber: '14' }, [VEHICLE]);
  assert.deepEqual(describeSaveError(keyError, FIELD_ORDER).fields, ['keyNumber']);
});

test('full storage points at no field', () => {
  assert.deepEqual(describeSaveError(createStorageFullError(), FIELD_ORDER).fields, []);
});
