import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TASK_STATUSES, TASK_TYPES } from '@keyrail/domain/constants';
import fc from 'fast-check';

import { buildTime, buildVehicle, runCommand, runCommands } from '../support/vehicleCommands.js';

const setColour = (vehicle, colour, clockTime) =>
  runCommand(vehicle, 'editVehicle', { colour }, { madeAt: buildTime(clockTime) });

test('an edit made at 09:00 does not undo one made at 14:00', () => {
  const { vehicle } = setColour(buildVehicle(), 'Blue', '14:00');
  assert.equal(setColour(vehicle, 'Red', '09:00').vehicle.colour, 'Blue');
});

test('an overtaken edit is marked in history at the time it was made', () => {
  const { vehicle } = setColour(buildVehicle(), 'Blue', '14:00');
  const [{ summary, at, isOvertaken }] = setColour(vehicle, 'Red', '09:00').events;
  assert.deepEqual([summary, at, isOvertaken], ['Colour set to Red', buildTime('09:00'), true]);
});

test('an edit names the old and the new value', () => {
  const [{ summary }] = setColour(buildVehicle({ colour: 'Blue' }), 'Red', '09:00').events;
  assert.equal(summary, 'Colour changed from Blue to Red');
});

const editArbitrary = fc.oneof(
  fc.constantFrom('Red', 'Blue', null).map((colour) => ['editVehicle', { colour }]),
  fc.nat(3).map((mileage) => ['editVehicle', { mileage }]),
  fc.constantFrom('1', '2', null).map((keyNumber) => ['setKey', { keyNumber }]),
  fc
    .tuple(fc.constantFrom(...TASK_TYPES), fc.constantFrom(...TASK_STATUSES))
    .map(([taskType, status]) => ['updateTask', { taskType, status }]),
);

const readEditedFields = ({ colour, mileage, keyNumber, stage, tasks }) => ({
  colour,
  mileage,
  keyNumber,
  stage,
  statuses: tasks.map(({ status }) => status),
});

test('the final field values do not depend on the order in which edits arrive', () => {
  const orderingsArbitrary = fc.array(editArbitrary, { maxLength: 20 }).chain((edits) => {
    const steps = edits.map((edit, index) => [
      ...edit,
      { role: 'manager', madeAt: buildTime(`12:${10 + index}`) },
    ]);
    return fc.tuple(fc.constant(steps), fc.shuffledSubarray(steps, { minLength: steps.length }));
  });

  fc.assert(
    fc.property(orderingsArbitrary, ([orderedSteps, shuffledSteps]) => {
      assert.deepEqual(
        readEditedFields(runCommands(buildVehicle(), shuffledSteps)),
        readEditedFields(runCommands(buildVehicle(), orderedSteps)),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
