import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createApiClient } from '../support/apiClient.js';
import { holdPoll, readFeed } from '../support/feed.js';
import {
  checkIn,
  createVehicleBatch,
  finishTasks,
  listIds,
  updateVehicle,
} from '../support/stock.js';
import {
  addPendingMember,
  createTeam,
  createWorkspace,
  decideApproval,
  updateMember,
} from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const peer = await server.startPeer();
after(server.stop);

test('a first sync is a reset with live stock, members and the workspace', async () => {
  const team = await createTeam(server);
  const [liveVehicle] = await createVehicleBatch(server, team, [{}, { stage: 'archived' }]);
  const page = await readFeed(team.prep);
  assert.deepEqual([page.reset, page.more, page.members.length], [true, false, 4]);
  assert.deepEqual(listIds(page.vehicles), [liveVehicle.id]);
  assert.equal(page.workspace.id, team.workspace.id);
});

test('a later poll carries only what changed', async () => {
  const team = await createWorkspace(server);
  const [vehicle] = await createVehicleBatch(server, team, [{}, {}]);
  const { cursor } = await readFeed(team.admin);
  const editedVehicle = await updateVehicle(team.admin, vehicle, { colour: 'Red' });
  const { reset, vehicles, members, workspace } = await readFeed(team.admin, cursor);
  assert.deepEqual([reset, vehicles, members, workspace], [false, [editedVehicle], [], null]);
});

test('a car archived during a paged first sync still reaches the device', async () => {
  const team = await createWorkspace(server);
  await createVehicleBatch(server, team, Array(1001).fill({}));
  const first = await readFeed(team.admin);
  const archivedVehicle = await updateVehicle(team.admin, first.vehicles[0], { stage: 'archived' });
  const second = await readFeed(team.admin, first.cursor);
  const third = await readFeed(team.admin, second.cursor);

  const pageSizes = [first, second, third].map(({ vehicles }) => vehicles.length);
  assert.deepEqual(pageSizes, [500, 500, 2]);
  assert.deepEqual([second.reset, second.more, third.more], [false, true, false]);
  assert.deepEqual(third.vehicles.at(-1), archivedVehicle);
});

test('a reader beside 20 writers on two servers misses no change', async () => {
  const { admin } = await createWorkspace(server);
  const clients = [admin, createApiClient(peer.url, admin.token)];
  const expectedRevisions = new Map();
  const seenRevisions = new Map();
  let { cursor } = await readFeed(admin);
  let isWriting = true;

  const writeVehicles = async (client) => {
    for (let count = 0; count < 3; count += 1) {
      const { id, revision } = await updateVehicle(client, await checkIn(client), { year: 2020 });
      expectedRevisions.set(id, revision);
    }
  };
  const pollOnce = async () => {
    const page = await readFeed(admin, cursor);
    page.vehicles.forEach(({ id, revision }) => seenRevisions.set(id, revision));
    cursor = page.cursor;
  };

  const writers = Array.from({ length: 20 }, (_, index) => writeVehicles(clients[index % 2]));
  const allWrites = Promise.all(writers).finally(() => {
    isWriting = false;
  });
  while (isWriting) await pollOnce();
  await allWrites;
  await pollOnce();
  assert.deepEqual(seenRevisions, expectedRevisions);
});

test('a malformed cursor, or another workspace’s, causes a reset', async () => {
  const [{ admin }, otherTeam] = await Promise.all([createTeam(server), createWorkspace(server)]);
  const { cursor: foreignCursor } = await readFeed(otherTeam.admin);
  assert.equal((await readFeed(admin, 'nonsense')).reset, true);
  assert.equal((await readFeed(admin, foreignCursor)).reset, true);
});

test('a promotion causes a reset, which brings what the old role could not see', async () => {
  const { admin, sales, workspace } = await createTeam(server);
  const { cursor } = await readFeed(sales);
  await updateMember(admin, sales, { role: 'admin' });
  const page = await readFeed(sales, cursor);
  assert.deepEqual([page.reset, page.workspace.inviteCode], [true, workspace.inviteCode]);
});

test('devices at one cursor share vehicles, but not people or approvals', async () => {
  const team = await createTeam(server);
  const { cursor } = await readFeed(team.admin);
  await Promise.all([checkIn(team.sales), addPendingMember(server, team)]);
  const countRows = async (user) => {
    const { vehicles, members, approvals } = await readFeed(user, cursor);
    return [vehicles.length, members.length, approvals.length];
  };
  assert.deepEqual(await countRows(team.manager), [1, 1, 1]);
  assert.deepEqual(await countRows(team.sales), [1, 0, 0]);
});

test('a page read by a member suspended mid-request is not shared', async () => {
  const { admin, sales, prep } = await createTeam(server);
  await checkIn(admin);
  const { authenticator, vehiclePageCache } = server.context;
  const salesCaller = await authenticator.authenticateToken(sales.token);
  const prepCaller = await authenticator.authenticateToken(prep.token);
  await updateMember(admin, sales, { state: 'suspended' });

  const position = { vehicleRevision: 0, baseRevision: 0 };
  const [salesResult, prepResult] = await Promise.allSettled(
    [salesCaller, prepCaller].map((caller) => vehiclePageCache.getPage(caller, position)),
  );
  assert.equal(salesResult.reason.status, 403);
  assert.equal(prepResult.value.vehicleCount, 1);
});

test('sales learn only the id of a suspended colleague', async () => {
  const { admin, sales, prep } = await createTeam(server);
  const { cursor } = await readFeed(sales);
  const { body } = await admin.patch(`/members/${prep.id}`, { state: 'suspended' });
  const { members } = await readFeed(sales, cursor);
  assert.deepEqual(members, [{ id: prep.id, revision: body.revision, state: 'removed' }]);
});

test('a decided approval comes once more, so that devices drop it', async () => {
  const { admin } = await createWorkspace(server);
  const vehicle = await checkIn(admin);
  await finishTasks(admin, vehicle);
  const { cursor } = await readFeed(admin);
  const approval = await decideApproval(admin, vehicle.id);
  assert.deepEqual((await readFeed(admin, cursor)).approvals, [approval]);
});

test('a held poll with no change ends empty, with the same cursor', async () => {
  const { admin } = await createWorkspace(server);
  const { cursor } = await readFeed(admin);
  const { body } = await admin.get('/sync').query({ cursor, wait: 0.05 });
  assert.deepEqual([body.cursor, body.vehicles], [cursor, []]);
});

test('a write on one server wakes a poll held by another', async () => {
  const { sales, prep } = await createTeam(server);
  const poll = await holdPoll(peer, prep);
  const vehicle = await checkIn(sales);
  assert.deepEqual((await poll.response).body.vehicles, [vehicle]);
});

test('suspension cuts a held poll', async () => {
  const { admin, prep } = await createTeam(server);
  const poll = await holdPoll(peer, prep);
  await updateMember(admin, prep, { state: 'suspended' });
  assert.equal((await poll.response).status, 403);
});

test('a poll held across a sign-out delivers nothing', async () => {
  const { sales, prep } = await createTeam(server);
  const poll = await holdPoll(server, prep);
  await prep.post('/auth/sign-out').expect(204);
  await checkIn(sales);
  assert.equal((await poll.response).status, 401);
});

test('a write made while LISTEN is disconnected wakes the poll on reconnection', async () => {
  const { sales, prep } = await createTeam(server);
  const poll = await holdPoll(server, prep);
  const { rowCount } = await server.query(`
    SELECT pg_terminate_backend(pid, 1000) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN%'`);
  assert.equal(rowCount, 2);
  const vehicle = await checkIn(sales);
  assert.deepEqual((await poll.response).body.vehicles, [vehicle]);
});

test('a graceful stop answers its held polls', async () => {
  const stoppingServer = await server.startPeer();
  const { admin } = await createWorkspace(server);
  const poll = await holdPoll(stoppingServer, admin);
  await stoppingServer.stop();
  assert.equal((await poll.response).status, 200);
});
