import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createApiClient, readBody } from '../support/apiClient.js';
import {
  checkIn,
  checkInAndPrepare,
  finishTasks,
  readVehicle,
  updateTask,
  updateVehicle,
} from '../support/stock.js';
import { addMember, createTeam, decideApproval, findApproval } from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const peer = await server.startPeer();
const team = await createTeam(server);
const { manager, sales, prep } = team;
after(server.stop);

const REJECTION = { state: 'rejected', reason: 'Smears on the glass' };

test('an approved sign-off makes the car ready', async () => {
  const vehicle = await checkInAndPrepare(team);
  const { state, requestedBy, decidedBy } = await decideApproval(manager, vehicle.id);
  assert.deepEqual([state, requestedBy, decidedBy], ['approved', prep.id, manager.id]);
  assert.equal((await readVehicle(sales, vehicle)).stage, 'ready');
});

test('the last two tasks finishing together request sign-off once', async () => {
  const vehicle = await checkIn(sales);
  await finishTasks(prep, vehicle, ['mpc', 'photos']);
  await Promise.all([
    finishTasks(prep, vehicle, ['valet']),
    finishTasks(createApiClient(peer.url, sales.token), vehicle, ['bodywork']),
  ]);
  const { prepDone, pendingApprovals } = await readVehicle(sales, vehicle);
  assert.deepEqual([prepDone, pendingApprovals.length], [4, 1]);
});

test('of two managers deciding at once, the first stands and the second is told so', async () => {
  const secondManager = await addMember(peer, team, { role: 'manager' });
  const vehicle = await checkInAndPrepare(team);
  const { id } = await findApproval(manager, vehicle.id);
  const responses = await Promise.all([
    manager.post(`/approvals/${id}/decision`, { state: 'approved' }),
    secondManager.post(`/approvals/${id}/decision`, REJECTION),
  ]);
  const [accepted, refused] = responses.sort((first, second) => first.status - second.status);
  assert.equal(refused.body.code, 'already_decided');
  const expectedStage = { approved: 'ready', rejected: 'in_prep' }[accepted.body.state];
  assert.equal((await readVehicle(sales, vehicle)).stage, expectedStage);
});

test('a rejection shows its reason and reopens the chosen tasks', async () => {
  const vehicle = await checkInAndPrepare(team);
  await decideApproval(manager, vehicle.id, { ...REJECTION, reopenTasks: ['valet'] });
  const { stage, prepDone, signoffRejection } = await readVehicle(prep, vehicle);
  assert.deepEqual([stage, prepDone, signoffRejection], ['in_prep', 3, REJECTION.reason]);
});

test('prep staff can request sign-off again after a rejection', async () => {
  const vehicle = await checkInAndPrepare(team);
  await decideApproval(manager, vehicle.id, REJECTION);
  const approval = await readBody(
    prep.post('/approvals', { kind: 'prep_signoff', targetId: vehicle.id }),
  );
  assert.deepEqual(await findApproval(manager, vehicle.id), approval);
});

test('reopening a task withdraws a pending sign-off', async () => {
  const vehicle = await checkInAndPrepare(team);
  await updateTask(prep, vehicle, 'valet', { status: 'in_progress' });
  assert.equal(await findApproval(manager, vehicle.id), undefined);
});

test('reopening a task takes a ready car back to in prep', async () => {
  const vehicle = await checkInAndPrepare(team);
  await decideApproval(manager, vehicle.id);
  assert.equal((await updateTask(prep, vehicle, 'valet', { status: 'todo' })).stage, 'in_prep');
});

test('sales return a signed-off car to ready when its sale falls through', async () => {
  const vehicle = await checkInAndPrepare(team);
  await decideApproval(manager, vehicle.id);
  await updateVehicle(sales, vehicle, { stage: 'sold' });
  assert.equal((await updateVehicle(sales, vehicle, { stage: 'in_prep' })).stage, 'ready');
});

test('archiving a car withdraws its approvals', async () => {
  const vehicle = await checkInAndPrepare(team);
  await updateVehicle(sales, vehicle, { mileage: 1 });
  await updateVehicle(sales, vehicle, { stage: 'archived' });
  assert.equal(await findApproval(manager, vehicle.id), undefined);
});

test('a lower mileage from sales applies only when a manager approves it', async () => {
  const vehicle = await checkIn(sales, { mileage: 500 });
  const { mileage, colour } = await updateVehicle(sales, vehicle, { mileage: 400, colour: 'Red' });
  assert.deepEqual([mileage, colour], [500, 'Red']);
  await decideApproval(manager, vehicle.id);
  assert.equal((await readVehicle(sales, vehicle)).mileage, 400);
});

test('a second correction replaces the first', async () => {
  const vehicle = await checkIn(sales, { mileage: 500 });
  await updateVehicle(sales, vehicle, { mileage: 400 });
  const { pendingApprovals } = await updateVehicle(sales, vehicle, { mileage: 300 });
  const mileages = pendingApprovals.map(({ mileage }) => mileage);
  assert.deepEqual(mileages, [300]);
});
