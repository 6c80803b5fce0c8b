import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS } from '@keyrail/domain/time';

import { createApiClient, listStatuses, readBody } from '../support/apiClient.js';
import { holdPoll } from '../support/feed.js';
import {
  listTitles,
  listTopicNotifications,
  markRead,
  readNotifications,
  setAlertPreferences,
} from '../support/notifications.js';
import { checkIn, finishTasks, listIds } from '../support/stock.js';
import { addPendingMember, createTeam, decideApproval, updateMember } from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const createFeedClient = async (user) => {
  const { token } = await readBody(user.post('/notifications/token'));
  return createApiClient(server.url, token);
};

test('a check-in reaches a colleague’s feed', async () => {
  const { sales, prep } = await createTeam(server);
  const vehicle = await checkIn(sales, { vrm: 'AB12CDE', make: 'FORD' });

  const [{ id, createdAt, ...notification }] = await listTopicNotifications(prep, 'arrivals');

  assert.deepEqual(notification, {
    kind: 'arrival',
    topic: 'arrivals',
    title: 'New arrival: AB12CDE Ford',
    body: 'Checked in by Sam Sales',
    vehicleId: vehicle.id,
    isRead: false,
  });
});

test('a notification answers its recipient’s held poll', async () => {
  const { sales, prep } = await createTeam(server);
  const { response } = await holdPoll(server, prep);
  await checkIn(sales);
  assert.equal((await response).body.hasNotifications, true);
});

test('a replayed check-in notifies once', async () => {
  const { sales, prep } = await createTeam(server);
  const fields = { id: randomUUID(), vrm: 'AB12CDE' };
  await checkIn(sales, fields);
  await checkIn(sales, fields);
  assert.deepEqual(await listTitles(prep, 'arrivals'), ['New arrival: AB12CDE']);
});

test('a topic that is off notifies only the others', async () => {
  const { manager, sales, prep } = await createTeam(server);
  await setAlertPreferences(prep, { topics: ['mentions'] });
  await checkIn(sales, { vrm: 'AB12CDE' });

  assert.deepEqual(await listTitles(prep, 'arrivals'), []);
  assert.deepEqual(await listTitles(manager, 'arrivals'), ['New arrival: AB12CDE']);
});

test('changing one preference keeps the other', async () => {
  const { prep } = await createTeam(server);
  await setAlertPreferences(prep, { topics: ['mentions'] });
  await setAlertPreferences(prep, { isEmailEnabled: false });

  const preferences = await readBody(prep.get('/notifications/preferences'));
  assert.deepEqual(preferences, { topics: ['mentions'], isEmailEnabled: false });
});

test('an unknown topic or a malformed id is refused', async () => {
  const { prep } = await createTeam(server);
  const requests = [
    prep.patch('/notifications/preferences', { topics: ['weather'] }),
    prep.post('/notifications/read', { ids: ['1'] }),
  ];
  assert.deepEqual(await listStatuses(requests), [400, 400]);
});

test('a cursor misses and repeats nothing while two servers write', async (context) => {
  const { sales, prep } = await createTeam(server);
  const peer = await server.startPeer();
  context.after(peer.stop);
  const writers = [sales, createApiClient(peer.url, sales.token)];
  let { cursor } = await readNotifications(prep);
  const notifiedVehicleIds = [];
  const readNextPage = async () => {
    const page = await readNotifications(prep, cursor);
    notifiedVehicleIds.push(...page.notifications.map(({ vehicleId }) => vehicleId));
    cursor = page.cursor;
  };

  const checkIns = Array.from({ length: 30 }, (_, index) => checkIn(writers[index % 2]));
  for (const pendingCheckIn of checkIns) await Promise.all([readNextPage(), pendingCheckIn]);
  await readNextPage();

  assert.deepEqual(notifiedVehicleIds.sort(), listIds(await Promise.all(checkIns)).sort());
});

test('a backlog of more than 100 comes in pages', async () => {
  const { sales, prep } = await createTeam(server);
  const { cursor } = await readNotifications(prep);
  await Promise.all(Array.from({ length: 101 }, () => checkIn(sales)));

  const firstPage = await readNotifications(prep, cursor);
  const lastPage = await readNotifications(prep, firstPage.cursor);

  assert.deepEqual([firstPage.notifications.length, firstPage.more], [100, true]);
  assert.deepEqual([lastPage.notifications.length, lastPage.more], [1, false]);
});

test('a cursor from before a database restore gives the latest notifications', async () => {
  const { sales, prep } = await createTeam(server);
  await checkIn(sales);
  assert.deepEqual(await readNotifications(prep, 'oldepoch-999999'), await readNotifications(prep));
});

test('a member can mark only their own notifications read', async () => {
  const { manager, sales, prep } = await createTeam(server);
  await checkIn(sales);
  const listArrivals = async () => [
    ...(await listTopicNotifications(prep, 'arrivals')),
    ...(await listTopicNotifications(manager, 'arrivals')),
  ];

  await markRead(prep, await listArrivals());

  const readFlags = (await listArrivals()).map(({ isRead }) => isRead);
  assert.deepEqual(readFlags, [true, false]);
});

test('the database shows a member only their own notifications', async () => {
  const { admin, sales } = await createTeam(server);
  await checkIn(sales);
  const { rows } = await server.queryAs(admin, 'SELECT DISTINCT recipient_id FROM notifications');
  assert.deepEqual(rows, [{ recipient_id: admin.id }]);
});

test('a decision notifies the requester, and clears the request for other approvers', async () => {
  const { admin, manager, sales, prep } = await createTeam(server);
  const vehicle = await checkIn(sales, { vrm: 'AB12CDE' });
  await finishTasks(prep, vehicle);
  await decideApproval(manager, vehicle.id);

  const [request] = await listTopicNotifications(admin, 'approvals');
  const [outcome] = await listTopicNotifications(prep, 'approvals');

  assert.deepEqual([request.title, request.isRead], ['Sign-off waiting: AB12CDE', true]);
  assert.deepEqual([outcome.title, outcome.isRead], ['Sign-off approved: AB12CDE', false]);
});

test('a join request notifies admins and not managers', async () => {
  const team = await createTeam(server);
  await addPendingMember(server, team);

  const [{ title, body, isRead }] = await listTopicNotifications(team.admin, 'approvals');

  assert.deepEqual([title, body, isRead], ['New request to join', 'From Jo Joiner', false]);
  assert.deepEqual(await listTitles(team.manager, 'approvals'), ['You’ve joined the team']);
});

test('a deleted account leaves no name in a colleague’s feed', async () => {
  const { sales, prep } = await createTeam(server);
  await checkIn(sales);
  await readBody(sales.delete('/me'));

  const [{ body }] = await listTopicNotifications(prep, 'arrivals');
  assert.equal(body, 'Checked in by Former member');
});

test('a feed token reads its owner’s feed', async () => {
  const { sales, prep } = await createTeam(server);
  await checkIn(sales, { vrm: 'AB12CDE' });
  const feedClient = await createFeedClient(prep);
  assert.deepEqual(await listTitles(feedClient, 'arrivals'), ['New arrival: AB12CDE']);
});

test('a feed token is refused by every other route', async () => {
  const feedClient = await createFeedClient((await createTeam(server)).admin);
  const requests = [
    feedClient.get('/me'),
    feedClient.get('/sync'),
    feedClient.get('/vehicles'),
    feedClient.get('/notifications/preferences'),
    feedClient.post('/notifications/read', { ids: [] }),
    feedClient.post('/notifications/token'),
  ];
  assert.deepEqual(await listStatuses(requests), Array(requests.length).fill(401));
});

test('a feed token ends with its session', async () => {
  const { prep } = await createTeam(server);
  const feedClient = await createFeedClient(prep);
  await readBody(prep.post('/auth/sign-out'));
  assert.equal((await feedClient.get('/notifications')).status, 401);
});

test('a suspended member reads no feed with either token', async () => {
  const { admin, prep } = await createTeam(server);
  const feedClient = await createFeedClient(prep);
  await updateMember(admin, prep, { state: 'suspended' });

  const requests = [prep.get('/notifications'), feedClient.get('/notifications')];
  assert.deepEqual(await listStatuses(requests), [403, 403]);
});

test('the clean-up job deletes notifications after 30 days', async () => {
  const { sales, prep } = await createTeam(server);
  await checkIn(sales, { vrm: 'OLD1' });
  server.clock.advanceBy(2 * DAY_MS);
  await checkIn(sales, { vrm: 'NEW1' });
  server.clock.advanceBy(29 * DAY_MS);

  await server.runJobs();

  assert.deepEqual(await listTitles(prep, 'arrivals'), ['New arrival: NEW1']);
});
