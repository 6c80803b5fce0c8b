import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { listStatuses, readBody } from '../support/apiClient.js';
import { addPhoto, JPEG_CONTENT, uploadPhoto } from '../support/photos.js';
import { checkIn, finishTasks, listVehicles } from '../support/stock.js';
import {
  addPendingMember,
  addRejectedMember,
  addSuspendedMember,
  createTeam,
  createWorkspace,
  findApproval,
} from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

const WORKSPACE_TABLES = [
  'vehicles',
  'tasks',
  'approvals',
  'history_events',
  'photos',
  'media_files',
  'memberships',
  'invite_codes',
];
const PERMISSION_DENIED = { code: '42501' };

const server = await startTestServer();
const team = await createTeam(server);
const { admin: otherAdmin } = await createWorkspace(server, { name: 'South Motors' });
const vehicle = await checkIn(team.sales, { vrm: 'AB12CDE', keyNumber: '14' });
const photo = await addPhoto(team.sales, vehicle);
await finishTasks(team.prep, vehicle);
after(server.stop);

/** The tables in which `user` can see a row of the team's workspace. */
const listVisibleTables = async (user) => {
  const visibleTables = [];
  for (const table of WORKSPACE_TABLES) {
    const statement = `SELECT FROM ${table} WHERE workspace_id = $1`;
    const { rowCount } = await server.queryAs(user, statement, [team.workspace.id]);
    if (rowCount > 0) visibleTables.push(table);
  }
  return visibleTables;
};

test('every table has row-level security', async () => {
  const statement =
    "SELECT tablename FROM pg_tables WHERE schemaname = 'keyrail' AND NOT rowsecurity";
  assert.deepEqual((await server.query(statement)).rows, []);
});

test('another workspace’s records are 404 over HTTP', async () => {
  const approval = await findApproval(team.manager, vehicle.id);
  const requests = [
    otherAdmin.get(`/vehicles/${vehicle.id}`),
    otherAdmin.get(`/vehicles/${vehicle.id}/history`),
    otherAdmin.patch(`/vehicles/${vehicle.id}`, { colour: 'Red' }),
    otherAdmin.patch(`/tasks/${vehicle.tasks[0].id}`, { status: 'todo' }),
    otherAdmin.get(`/photos/${photo.id}`),
    otherAdmin.get(`/photos/${photo.id}/thumbnail`),
    otherAdmin.delete(`/vehicles/${vehicle.id}/photos/${photo.id}`),
    uploadPhoto(otherAdmin, vehicle, JPEG_CONTENT, { id: photo.id }),
    otherAdmin.post(`/approvals/${approval.id}/decision`, { state: 'approved' }),
    otherAdmin.patch(`/members/${team.prep.id}`, { state: 'suspended' }),
  ];
  assert.deepEqual(await listStatuses(requests), Array(requests.length).fill(404));
});

test('another workspace’s cars are in no list, search or feed', async () => {
  assert.deepEqual(await listVehicles(otherAdmin, { q: 'AB12CDE' }), []);
  assert.deepEqual((await readBody(otherAdmin.get('/history?q=AB12CDE'))).events, []);
  assert.deepEqual((await readBody(otherAdmin.get('/sync'))).vehicles, []);
});

test('a check-in with another workspace’s vehicle id reveals nothing of that car', async () => {
  const { body } = await otherAdmin
    .post('/vehicles', { id: vehicle.id, vrm: 'X1', mileage: 1 })
    .expect(409);
  assert.deepEqual(Object.keys(body), ['code', 'message']);
});

test('two workspaces may use the same VRM and key', async () => {
  const { admin } = await createWorkspace(server);
  await admin.post('/vehicles', { vrm: 'AB12CDE', keyNumber: '14', mileage: 1 }).expect(201);
});

test('direct SQL reads only the caller’s workspace', async () => {
  assert.deepEqual(await listVisibleTables(team.admin), WORKSPACE_TABLES);
  assert.deepEqual(await listVisibleTables(otherAdmin), []);
});

test('direct SQL writes only to the caller’s workspace', async () => {
  assert.equal(
    (await server.queryAs(otherAdmin, "UPDATE vehicles SET colour = 'Red'")).rowCount,
    0,
  );
  const statement = "INSERT INTO media_files (workspace_id, name, content) VALUES ($1, 'x', '')";
  await assert.rejects(
    server.queryAs(otherAdmin, statement, [team.workspace.id]),
    PERMISSION_DENIED,
  );
});

test('the search functions return only the caller’s workspace', async () => {
  const statement = `SELECT cardinality(search_history('{%ab12%}', NULL, NULL, 9)) AS events,
    (SELECT count(*) FROM search_vehicles('', '', '{}', NULL, NULL, NULL, NULL, 9)) AS vehicles`;
  assert.deepEqual((await server.queryAs(team.prep, statement)).rows, [{ events: 1, vehicles: 1 }]);
  assert.deepEqual((await server.queryAs(otherAdmin, statement)).rows, [
    { events: 0, vehicles: 0 },
  ]);
});

test('pending, rejected and suspended people see no rows by direct SQL', async () => {
  const pending = await addPendingMember(server, team);
  const rejected = await addRejectedMember(server, team);
  const suspended = await addSuspendedMember(server, team, { role: 'admin' });
  for (const user of [pending, rejected, suspended]) {
    assert.deepEqual(await listVisibleTables(user), []);
  }
});

test('a request connection with no caller sees no rows', async () => {
  assert.deepEqual(await listVisibleTables({ id: '' }), []);
});

test('no member reads the sign-in tables', async () => {
  for (const table of ['users', 'sessions', 'sign_in_codes', 'rate_limits']) {
    await assert.rejects(server.queryAs(team.admin, `SELECT FROM ${table}`), PERMISSION_DENIED);
  }
});

test('options in DATABASE_URL do not replace the restricted role', async (context) => {
  const databaseUrl = new URL(server.databaseUrl);
  databaseUrl.searchParams.set('options', '-c role=none');
  const peer = await server.startPeer({ DATABASE_URL: databaseUrl.href });
  context.after(peer.stop);
  assert.equal((await peer.queryAs(otherAdmin, 'SELECT FROM vehicles')).rowCount, 0);
});
