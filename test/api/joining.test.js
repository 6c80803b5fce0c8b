import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { listStatuses, readBody } from '../support/apiClient.js';
import {
  addPendingMember,
  addRejectedMember,
  createTeam,
  createWorkspace,
  decideApproval,
  findApproval,
  signIn,
} from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const team = await createTeam(server);
const { admin, manager, workspace } = team;
after(server.stop);

const requestToJoin = (user, inviteCode) =>
  user.post('/memberships', { inviteCode, displayName: 'Jo' });

const readMembership = async (user) => (await readBody(user.get('/me'))).membership;

test('an invite code ignores case and spaces', async () => {
  const typedCode = [...workspace.inviteCode.toLowerCase()].join(' ');
  const membership = await readBody(requestToJoin(await signIn(server), typedCode));
  assert.deepEqual([membership.state, membership.displayName], ['pending', 'Jo']);
});

test('a person gets 10 wrong invite codes an hour', async () => {
  const user = await signIn(server);
  const guesses = Array.from({ length: 12 }, () => requestToJoin(user, '00000000'));
  assert.deepEqual(await listStatuses(guesses), [...Array(10).fill(404), 429, 429]);
  await requestToJoin(user, workspace.inviteCode).expect(429);
});

test('a pending person sees the dealership’s name and nothing else', async () => {
  const user = await addPendingMember(server, team);
  const account = await readBody(user.get('/me'));
  assert.deepEqual(account.workspace, { id: workspace.id, name: 'North Motors', logoUrl: null });
  const requests = ['/vehicles', '/sync', '/members'].map((path) => user.get(path));
  assert.deepEqual(await listStatuses(requests), [403, 403, 403]);
});

test('asking twice makes one approval', async () => {
  const user = await addPendingMember(server, team);
  await requestToJoin(user, workspace.inviteCode).expect(201);
  const { approvals } = await readBody(admin.get('/approvals'));
  assert.equal(approvals.filter(({ targetId }) => targetId === user.id).length, 1);
});

test('approval with no role makes an active sales member', async () => {
  const user = await addPendingMember(server, team);
  await decideApproval(admin, user.id);
  const { state, role, approvedBy } = await readMembership(user);
  assert.deepEqual([state, role, approvedBy], ['active', 'sales', admin.id]);
});

test('the admin picks the role and trades on approving', async () => {
  const user = await addPendingMember(server, team);
  await decideApproval(admin, user.id, { state: 'approved', role: 'prep', trades: ['valet'] });
  const { role, trades } = await readMembership(user);
  assert.deepEqual([role, trades], ['prep', ['valet']]);
});

test('a manager sees a request to join but cannot decide it', async () => {
  const user = await addPendingMember(server, team);
  const { id } = await findApproval(manager, user.id);
  await manager.post(`/approvals/${id}/decision`, { state: 'approved' }).expect(403);
});

test('a pending person cannot be made active without an approval', async () => {
  const user = await addPendingMember(server, team);
  await admin.patch(`/members/${user.id}`, { state: 'active' }).expect(409);
});

test('a rejection needs a reason', async () => {
  const user = await addPendingMember(server, team);
  const { id } = await findApproval(admin, user.id);
  await admin.post(`/approvals/${id}/decision`, { state: 'rejected', reason: ' ' }).expect(400);
});

test('a rejected person sees the reason and may ask again', async () => {
  const user = await addRejectedMember(server, team, { reason: 'Wrong site' });
  assert.equal((await readMembership(user)).rejectionReason, 'Wrong site');
  const { state, rejectionReason } = await readBody(requestToJoin(user, workspace.inviteCode));
  assert.deepEqual([state, rejectionReason], ['pending', null]);
});

test('a rejected person may ask to join another dealership', async () => {
  const user = await addRejectedMember(server, team);
  const otherTeam = await createWorkspace(server);
  const membership = await readBody(requestToJoin(user, otherTeam.workspace.inviteCode));
  assert.equal(membership.workspaceId, otherTeam.workspace.id);
});

test('an active member cannot ask to join another dealership', async () => {
  const otherTeam = await createWorkspace(server);
  await requestToJoin(manager, otherTeam.workspace.inviteCode).expect(409);
});

test('withdrawing removes the membership and its approval', async () => {
  const user = await addPendingMember(server, team);
  await user.delete('/memberships/me').expect(204);
  assert.equal(await readMembership(user), null);
  assert.equal(await findApproval(admin, user.id), undefined);
});

test('an active member cannot withdraw', async () => {
  await manager.delete('/memberships/me').expect(409);
});
