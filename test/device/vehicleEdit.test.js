import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildEditChanges,
  getEditValues,
  getMileageAdvice,
  setEditValue,
} from '../../app/src/forms/vehicleEdit.js';
import { assertIncludes } from '../support/assertIncludes.js';
import { buildVehicle, runCommand } from '../support/vehicleCommands.js';

const VEHICLE = buildVehicle({ make: 'FORD', model: 'Fiesta', colour: 'BLUE' });

test('a field that syncs during an edit is shown beside the typed one', () => {
  const values = getEditValues({ ...VEHICLE, colour: 'Red', model: 'Puma' }, { model: 'Focus' });
  assertIncludes(values, { colour: 'Red', model: 'Focus' });
});

test('a field that syncs during an edit is not sent', () => {
  const typed = setEditValue(VEHICLE, {}, 'model', 'Focus');
  assert.deepEqual(buildEditChanges({ ...VEHICLE, colour: 'Red' }, typed), { model: 'Focus' });
});

test('a field that was typed back to its old text does not undo a later change by someone else', () => {
  const typed = setEditValue(VEHICLE, { colour: 'Blu' }, 'colour', 'Blue');
  assert.deepEqual(buildEditChanges({ ...VEHICLE, colour: 'Red' }, typed), {});
});

test('another spelling of the same value is not a change', () => {
  assert.deepEqual(buildEditChanges(VEHICLE, { mileage: '42 310', vrm: 'ab12cde' }), {});
});

test('invalid text in an empty field is sent, so that the save reports it', () => {
  assert.deepEqual(buildEditChanges(VEHICLE, { year: '19' }), { year: '19' });
});

test('the last six follows a typed VIN', () => {
  assert.equal(getEditValues(VEHICLE, { vin: 'wf0axxgchakk47291' }).lastSix, 'K47291');
});

test('sales are told that a lower mileage goes to a manager', () => {
  assert.equal(
    getMileageAdvice(VEHICLE, { mileage: '24,310' }, 'sales'),
    'A lower mileage goes to a manager for approval. 42,310 mi stands until then.',
  );
});

test('a manager gets no advice about a lower mileage', () => {
  assert.equal(getMileageAdvice(VEHICLE, { mileage: '24,310' }, 'manager'), null);
});

test('a pending correction is named', () => {
  const { vehicle } = runCommand(VEHICLE, 'editVehicle', { mileage: 24_310 });
  assert.match(getMileageAdvice(vehicle, {}, 'sales'), /^A correction to 24,310 mi is waiting/);
});
