import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createApiClient, listStatuses, readBody } from '../support/apiClient.js';
import {
  checkIn,
  listIds,
  readHistory,
  readVehicle,
  updateTask,
  updateVehicle,
} from '../support/stock.js';
import {
  addMember,
  addPendingMember,
  createTeam,
  createWorkspace,
  signIn,
  updateMember,
} from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const sendMemberUpdate = (admin, member, changes) => admin.patch(`/members/${member.id}`, changes);

const listMemberIds = async (user) => listIds((await readBody(user.get('/members'))).members);

test('a role change applies to the next request', async () => {
  const { admin, sales } = await createTeam(server);
  await updateMember(admin, sales, { role: 'prep' });
  await sales.post('/vehicles', { vrm: 'AB12CDE', mileage: 1 }).expect(403);
});

test('a suspended member has no access until reinstated', async () => {
  const { admin, sales } = await createTeam(server);
  await updateMember(admin, sales, { state: 'suspended' });
  await sales.get('/vehicles').expect(403);
  await updateMember(admin, sales, { state: 'active' });
  await sales.get('/vehicles').expect(200);
});

test('suspension unassigns open tasks and leaves finished ones', async () => {
  const { admin, prep } = await createTeam(server);
  const vehicle = await checkIn(admin);
  await updateTask(admin, vehicle, 'mpc', { assignee: prep.id, status: 'done' });
  await updateTask(admin, vehicle, 'photos', { assignee: prep.id });
  await updateTask(prep, vehicle, 'valet', { status: 'in_progress' });
  await updateMember(admin, prep, { state: 'suspended' });
  const assignees = (await readVehicle(admin, vehicle)).tasks.map(({ assignee }) => assignee);
  assert.deepEqual(assignees, [prep.id, null, null, null]);
});

test('a suspended member’s finished task is unassigned when a colleague reopens it', async () => {
  const { admin, sales, prep } = await createTeam(server);
  const vehicle = await checkIn(admin);
  await updateTask(admin, vehicle, 'mpc', { assignee: sales.id, status: 'done' });
  await updateMember(admin, sales, { state: 'suspended' });
  const { tasks } = await updateTask(prep, vehicle, 'mpc', { status: 'todo' });
  assert.equal(tasks[0].assignee, null);
});

test('a suspended member’s open task is unassigned when its car is restored', async () => {
  const { admin, prep } = await createTeam(server);
  const vehicle = await checkIn(admin);
  await updateTask(admin, vehicle, 'mpc', { assignee: prep.id });
  await updateVehicle(admin, vehicle, { stage: 'archived' });
  await updateMember(admin, prep, { state: 'suspended' });
  const { tasks } = await updateVehicle(admin, vehicle, { stage: 'arrived' });
  assert.equal(tasks[0].assignee, null);
});

test('only admins and managers see people who are not active', async () => {
  const team = await createTeam(server);
  const pendingMember = await addPendingMember(server, team);
  assert.ok((await listMemberIds(team.manager)).includes(pendingMember.id));
  assert.ok(!(await listMemberIds(team.sales)).includes(pendingMember.id));
});

for (const changes of [{ role: 'manager' }, { state: 'suspended' }]) {
  const [outcome] = Object.values(changes);

  test(`the last active admin cannot become ${outcome}`, async () => {
    const { admin } = await createWorkspace(server);
    await sendMemberUpdate(admin, admin, changes).expect(409, /last_admin/);
  });

  test(`of two admins becoming ${outcome} at once on two servers, one is refused`, async (context) => {
    const peer = await server.startPeer();
    context.after(peer.stop);
    for (let round = 0; round < 5; round += 1) {
      const team = await createWorkspace(server);
      const secondAdmin = await addMember(server, team, { role: 'admin' });
      const statuses = await listStatuses([
        sendMemberUpdate(team.admin, team.admin, changes),
        sendMemberUpdate(createApiClient(peer.url, secondAdmin.token), secondAdmin, changes),
      ]);
      assert.deepEqual(statuses, [200, 409]);
    }
  });
}

test('members change their own name and nothing else', async () => {
  const { prep } = await createTeam(server);
  const membership = await readBody(prep.patch('/me', { displayName: 'Pat P', role: 'admin' }));
  assert.deepEqual([membership.displayName, membership.role], ['Pat P', 'prep']);
});

test('deleting an account erases the name and address, and keeps the history', async () => {
  const { admin, sales } = await createTeam(server);
  const vehicle = await checkIn(sales);
  await sales.delete('/me').expect(204);

  const statement = 'SELECT email, display_name FROM memberships WHERE id = $1';
  const { rows } = await server.query(statement, [sales.id]);
  assert.deepEqual(rows, [{ email: null, display_name: 'Former member' }]);
  assert.equal((await readHistory(admin, vehicle))[0].actorId, sales.id);
  assert.ok(!(await listMemberIds(admin)).includes(sales.id));
});

test('a deleted account is signed out, and its address starts afresh', async () => {
  const user = await signIn(server);
  await user.delete('/me').expect(204);
  await user.get('/me').expect(401);
  assert.notEqual((await signIn(server, user.email)).id, user.id);
});

test('deleting an account unassigns its open tasks', async () => {
  const { admin, prep } = await createTeam(server);
  const vehicle = await checkIn(admin);
  await updateTask(admin, vehicle, 'mpc', { assignee: prep.id });
  await prep.delete('/me').expect(204);
  assert.equal((await readVehicle(admin, vehicle)).tasks[0].assignee, null);
});

test('the last admin cannot delete their account', async () => {
  const { admin } = await createTeam(server);
  await admin.delete('/me').expect(409, /last_admin/);
});
