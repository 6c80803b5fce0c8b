import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ROLES, STAGES, TASK_STATUSES, TASK_TYPES } from '@keyrail/domain/constants';
import { KeyrailError } from '@keyrail/domain/errors';
import fc from 'fast-check';

import { buildTime, buildVehicle, runCommand } from '../support/vehicleCommands.js';

const createCommandArbitrary = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    fields: fc.record(fields),
    role: fc.constantFrom(...ROLES),
    // A command made offline reaches the server after commands that were made later.
    wasMadeOffline: fc.nat(9).map((value) => value === 0),
  }),
});

const taskTypeArbitrary = fc.constantFrom(...TASK_TYPES);

const sequenceArbitrary = fc.array(
  fc.oneof(
    createCommandArbitrary(10, 'updateTask', {
      taskType: taskTypeArbitrary,
      status: fc.constant('done'),
    }),
    createCommandArbitrary(3, 'updateTask', {
      taskType: taskTypeArbitrary,
      status: fc.constantFrom(...TASK_STATUSES),
    }),
    createCommandArbitrary(2, 'moveStage', { stage: fc.constantFrom(...STAGES) }),
    createCommandArbitrary(2, 'editVehicle', { mileage: fc.integer({ min: 42_000, max: 43_000 }) }),
    createCommandArbitrary(1, 'requestSignoff', {}),
    createCommandArbitrary(5, 'decideApproval', {
      state: fc.constantFrom('approved', 'rejected'),
      reason: fc.constant('Checked'),
      reopenTasks: fc.subarray(TASK_TYPES),
    }),
  ),
  { minLength: 20, maxLength: 50 },
);

/** Returns the vehicle and all approval rows after each accepted command. */
const runSequence = (commands) => {
  const states = [];
  const approvalsById = new Map();
  let vehicle = buildVehicle();
  for (const [index, { type, fields, role, wasMadeOffline }] of commands.entries()) {
    const approvalId = vehicle.pendingApprovals[0]?.id ?? vehicle.id;
    const madeAt = buildTime(`${wasMadeOffline ? '09' : '12'}:${10 + index}`);
    try {
      const result = runCommand(vehicle, type, { approvalId, ...fields }, { role, madeAt });
      for (const approval of result.approvals) approvalsById.set(approval.id, approval);
      states.push({
        type,
        previous: vehicle,
        vehicle: result.vehicle,
        approvals: [...approvalsById.values()],
      });
      vehicle = result.vehicle;
    } catch (error) {
      if (!(error instanceof KeyrailError)) throw error;
    }
  }
  return states;
};

const PROPERTY_OPTIONS = { seed: 3, numRuns: 150 };

const assertInvariant = (assertState) =>
  fc.assert(
    fc.property(sequenceArbitrary, (commands) => runSequence(commands).forEach(assertState)),
    PROPERTY_OPTIONS,
  );

const countTasks = (vehicle, ...statuses) =>
  vehicle.tasks.filter(({ status }) => statuses.includes(status)).length;

const findLastSignoff = (approvals) => approvals.findLast(({ kind }) => kind === 'prep_signoff');

test('the generated sequences reach every stage', () => {
  const states = fc.sample(sequenceArbitrary, PROPERTY_OPTIONS).flatMap(runSequence);
  assert.deepEqual(new Set(states.map(({ vehicle }) => vehicle.stage)), new Set(STAGES));
});

test('prepDone always counts the tasks that are done or not needed', () => {
  assertInvariant(({ vehicle }) =>
    assert.equal(vehicle.prepDone, countTasks(vehicle, 'done', 'not_needed')),
  );
});

test('an arrived vehicle always has four tasks to do', () => {
  assertInvariant(({ vehicle }) =>
    assert.ok(vehicle.stage !== 'arrived' || countTasks(vehicle, 'todo') === 4),
  );
});

test('an unsold live vehicle is ready exactly when its finished prep is approved', () => {
  assertInvariant(({ vehicle, approvals }) => {
    if (['sold', 'archived'].includes(vehicle.stage)) return;
    const isApproved = vehicle.prepDone === 4 && findLastSignoff(approvals).state === 'approved';
    assert.equal(vehicle.stage === 'ready', isApproved);
  });
});

test('only a stage move enters or leaves sold and archived', () => {
  assertInvariant(({ type, previous, vehicle }) => {
    const hasManualStage = [previous.stage, vehicle.stage].some((stage) =>
      ['sold', 'archived'].includes(stage),
    );
    assert.ok(!hasManualStage || previous.stage === vehicle.stage || type === 'moveStage');
  });
});

test('finishing the last open task always leaves a sign-off pending', () => {
  assertInvariant(({ previous, vehicle, approvals }) => {
    if (previous.prepDone < 4 && vehicle.prepDone === 4)
      assert.equal(findLastSignoff(approvals).state, 'pending');
  });
});

test('a sign-off is never pending while a task is open', () => {
  assertInvariant(({ vehicle, approvals }) =>
    assert.ok(vehicle.prepDone === 4 || findLastSignoff(approvals)?.state !== 'pending'),
  );
});

test('a vehicle has at most one pending approval of each kind, and none when archived', () => {
  assertInvariant(({ vehicle }) => {
    const kinds = vehicle.pendingApprovals.map(({ kind }) => kind);
    assert.equal(kinds.length, vehicle.stage === 'archived' ? 0 : new Set(kinds).size);
  });
});

test('pendingApprovals always equals the approval rows in state pending', () => {
  assertInvariant(({ vehicle, approvals }) =>
    assert.deepEqual(
      vehicle.pendingApprovals.map(({ id }) => id),
      approvals.filter(({ state }) => state === 'pending').map(({ id }) => id),
    ),
  );
});

test('applyCommand does not mutate the vehicle that it is given', () => {
  const vehicle = buildVehicle();
  const snapshot = structuredClone(vehicle);
  runCommand(vehicle, 'updateTask', { taskType: 'mpc', status: 'done', note: 'Oil changed' });
  assert.deepEqual(vehicle, snapshot);
});
