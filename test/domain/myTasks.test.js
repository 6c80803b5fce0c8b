import assert from 'node:assert/strict';
import { test } from 'node:test';

import { groupMemberTasks } from '@keyrail/domain/myTasks';

import { ACTORS, buildTime, buildVehicle, runCommands } from '../support/vehicleCommands.js';

const VALETER = { ...ACTORS.prep, trades: ['valet'] };
const NOW = buildTime('15:00');

const describeTasks = (vehicles, member, now = NOW) =>
  Object.entries(groupMemberTasks(vehicles, member, now)).flatMap(([groupName, entries]) =>
    entries.map(({ vehicle, task }) => `${groupName} ${task.type} ${vehicle.vrm}`),
  );

const buildVehicleWithTaskChanges = (vrm, ...changes) =>
  runCommands(
    buildVehicle({ vrm }),
    changes.map(([fields, role]) => ['updateTask', { taskType: 'valet', ...fields }, { role }]),
  );

test('a member sees the unassigned tasks of their trades', () => {
  assert.deepEqual(describeTasks([buildVehicle()], VALETER), ['todo valet AB12CDE']);
});

test('prep staff with no trade see every unassigned task', () => {
  assert.equal(describeTasks([buildVehicle()], { ...VALETER, trades: [] }).length, 4);
});

test('sales with no trade see only the tasks assigned to them', () => {
  const vehicle = buildVehicleWithTaskChanges('A1', [{ assignee: ACTORS.sales.id }, 'sales']);
  assert.deepEqual(describeTasks([vehicle], { ...ACTORS.sales, trades: [] }), ['todo valet A1']);
});

test('a task assigned to another member is hidden, whatever its trade', () => {
  const vehicle = buildVehicleWithTaskChanges('A1', [{ assignee: ACTORS.sales.id }, 'sales']);
  assert.deepEqual(describeTasks([vehicle], VALETER), []);
});

test('reserved vehicles come first by deadline, then started tasks, then the longest waiting', () => {
  const vehicles = [
    buildVehicleWithTaskChanges(
      'REOPENED',
      [{ status: 'done' }, 'sales'],
      [{ status: 'todo' }, 'sales'],
    ),
    buildVehicle({ vrm: 'WAITING' }),
    buildVehicleWithTaskChanges('STARTED', [{ status: 'in_progress' }, 'prep']),
    buildVehicle({ vrm: 'LATER', neededBy: buildTime('18:00') }),
    buildVehicle({ vrm: 'SOONER', neededBy: buildTime('16:00') }),
  ];
  assert.deepEqual(describeTasks(vehicles, VALETER), [
    'reserved valet SOONER',
    'reserved valet LATER',
    'in_progress valet STARTED',
    'todo valet WAITING',
    'todo valet REOPENED',
  ]);
});

test('a task that the member finished is listed for 24 hours', () => {
  const vehicles = [buildVehicleWithTaskChanges('A1', [{ status: 'done' }, 'prep'])];
  assert.deepEqual(describeTasks(vehicles, VALETER, '2027-01-05T11:59:00Z'), ['done valet A1']);
  assert.deepEqual(describeTasks(vehicles, VALETER, '2027-01-05T12:00:00Z'), []);
});
