import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { listStatuses, readBody } from '../support/apiClient.js';
import { readFeed } from '../support/feed.js';
import { uploadLogo } from '../support/photos.js';
import { createTeam, createWorkspace, signIn } from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const NEW_WORKSPACE = { name: 'North Motors', displayName: 'Alex Admin' };

test('the creator of a workspace is its active admin', async () => {
  const { admin, workspace } = await createWorkspace(server);
  const account = await readBody(admin.get('/me'));
  assert.deepEqual(account.workspace, workspace);
  assert.deepEqual([account.membership.role, account.membership.state], ['admin', 'active']);
});

test('by default one of several first users creates a workspace, and the rest may join', async (context) => {
  const emptyServer = await startTestServer({ environment: { ALLOW_NEW_WORKSPACES: '' } });
  context.after(emptyServer.stop);
  const users = await Promise.all(Array.from({ length: 4 }, () => signIn(emptyServer)));
  const readChoices = async () => {
    const { canCreateWorkspace, canJoinWorkspace } = await readBody(users[0].get('/me'));
    return { canCreateWorkspace, canJoinWorkspace };
  };
  assert.deepEqual(await readChoices(), { canCreateWorkspace: true, canJoinWorkspace: false });

  const requests = users.slice(1).map((user) => user.post('/workspaces', NEW_WORKSPACE));
  assert.deepEqual(await listStatuses(requests), [201, 403, 403]);
  assert.deepEqual(await readChoices(), { canCreateWorkspace: false, canJoinWorkspace: true });
});

test('a member cannot create a second workspace', async () => {
  const { admin } = await createWorkspace(server);
  await admin.post('/workspaces', NEW_WORKSPACE).expect(409);
});

test('a repeated set-up with the same Idempotency-Key gives the same workspace', async () => {
  const user = await signIn(server);
  const key = randomUUID();
  const sendRequest = () =>
    readBody(user.post('/workspaces', NEW_WORKSPACE).set('Idempotency-Key', key));
  assert.deepEqual(await sendRequest(), await sendRequest());
});

test('only admins receive the invite code', async () => {
  const { admin, manager } = await createTeam(server);
  assert.match((await readFeed(admin)).workspace.inviteCode, /^[2-9A-HJ-NP-Z]{8}$/);
  assert.equal((await readFeed(manager)).workspace.inviteCode, undefined);
  assert.equal((await readBody(manager.get('/me'))).workspace.inviteCode, undefined);
});

test('regenerating the invite code ends the old one', async () => {
  const { admin, workspace } = await createWorkspace(server);
  const { inviteCode } = await readBody(admin.post('/workspace/invite-code'));
  const user = await signIn(server);
  const displayName = 'Jo';
  await user.post('/memberships', { inviteCode: workspace.inviteCode, displayName }).expect(404);
  await user.post('/memberships', { inviteCode, displayName }).expect(201);
});

test('a changed setting reaches the feed, and leaves the other settings alone', async () => {
  const { admin, prep } = await createTeam(server);
  const { cursor } = await readFeed(prep);
  await admin.patch('/workspace', { locations: ['Yard'] }).expect(200);
  const { workspace } = await readFeed(prep, cursor);
  assert.deepEqual([workspace.name, workspace.locations], ['North Motors', ['Yard']]);
});

test('a new logo has a new URL, which can be cached', async () => {
  const { admin } = await createWorkspace(server);
  const first = await uploadLogo(admin);
  const second = await uploadLogo(admin);
  assert.notEqual(second.logoUrl, first.logoUrl);
  await admin
    .get(second.logoUrl.replace('/api', ''))
    .expect('Content-Type', 'image/png')
    .expect('Cache-Control', /^private.*immutable/);
});

test('removing the logo leaves no file behind', async () => {
  const { admin } = await createWorkspace(server);
  await uploadLogo(admin);
  await uploadLogo(admin);
  assert.equal((await readBody(admin.delete('/workspace/logo'))).logoUrl, null);
  assert.equal((await server.queryAs(admin, 'SELECT FROM media_files')).rowCount, 0);
});
