import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@keyrail/domain/time';

import { createApiClient } from '../support/apiClient.js';
import { listTitles, setAlertPreferences } from '../support/notifications.js';
import { commitStockFile } from '../support/spreadsheets.js';
import { checkIn, checkInAt, takeKey, updateVehicle } from '../support/stock.js';
import { createTeam } from '../support/team.js';
import { createTestClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';

const KEYLESS_FORD = { vrm: 'AB12CDE', make: 'FORD' };
const KEY_MISSING_TITLE = 'No key number: AB12CDE Ford';
const KEY_OVERDUE_TITLE = 'You still have key 14: AB12CDE Ford';

const START_TIME = '2027-01-08T09:00:00.000Z';

const server = await startTestServer({ services: { clock: createTestClock(START_TIME) } });
const { runJobsAfter } = server;
after(server.stop);

const listReminders = (user) => listTitles(user, 'key_reminders');

const checkOutKeyToPrep = async () => {
  const team = await createTeam(server);
  const vehicle = await checkIn(team.sales, { ...KEYLESS_FORD, keyNumber: '14' });
  await takeKey(team.prep, vehicle);
  return { ...team, vehicle };
};

test('a car with no key has no reminder at 1:59, one at 2:00, and no more', async () => {
  const { sales } = await createTeam(server);
  await checkIn(sales, KEYLESS_FORD);

  await runJobsAfter(2 * HOUR_MS - MINUTE_MS);
  assert.deepEqual(await listReminders(sales), []);
  await runJobsAfter(MINUTE_MS);
  assert.deepEqual(await listReminders(sales), [KEY_MISSING_TITLE]);
  await runJobsAfter(24 * HOUR_MS);
  assert.deepEqual(await listReminders(sales), [KEY_MISSING_TITLE]);
});

test('there is no reminder if a key was set', async () => {
  const { sales } = await createTeam(server);
  await updateVehicle(sales, await checkIn(sales), { keyNumber: '14' });
  await runJobsAfter(2 * HOUR_MS);
  assert.deepEqual(await listReminders(sales), []);
});

test('there is no reminder for a member with the toggle off', async () => {
  const { sales, prep } = await createTeam(server);
  await checkIn(sales, KEYLESS_FORD);
  await setAlertPreferences(prep, { topics: ['arrivals'] });

  await runJobsAfter(2 * HOUR_MS);

  assert.deepEqual(await listReminders(prep), []);
  assert.deepEqual(await listReminders(sales), [KEY_MISSING_TITLE]);
});

test('two servers raise one reminder', async (context) => {
  const peer = await server.startPeer();
  context.after(peer.stop);
  const { sales } = await createTeam(server);
  await checkIn(sales, KEYLESS_FORD);

  await Promise.all([runJobsAfter(2 * HOUR_MS), peer.runJobs()]);

  assert.deepEqual(await listReminders(sales), [KEY_MISSING_TITLE]);
});

test('a reminder that fell due during downtime is raised after the restart', async (context) => {
  const ownServer = await startTestServer();
  context.after(ownServer.stop);
  const { sales } = await createTeam(ownServer);
  await checkIn(sales, KEYLESS_FORD);
  await ownServer.stopInstances();

  ownServer.clock.advanceBy(48 * HOUR_MS);
  const restartedServer = await ownServer.startPeer();
  await restartedServer.runJobs();

  const client = createApiClient(restartedServer.url, sales.token);
  assert.deepEqual(await listReminders(client), [KEY_MISSING_TITLE]);
});

test('an offline check-in counts from when it was made', async () => {
  const { sales } = await createTeam(server);
  await checkInAt(sales, server.clock.now() - 2 * HOUR_MS, KEYLESS_FORD);
  await server.runJobs();
  assert.deepEqual(await listReminders(sales), [KEY_MISSING_TITLE]);
});

test('an import alerts nobody and starts no reminder', async () => {
  const { manager, sales } = await createTeam(server);
  await commitStockFile(manager, 'Reg\nAB12CDE');

  await runJobsAfter(2 * HOUR_MS);

  assert.deepEqual([await listTitles(sales, 'arrivals'), await listReminders(sales)], [[], []]);
});

test('a key that is out for four hours reminds only its holder, once', async () => {
  const { sales, prep } = await checkOutKeyToPrep();

  await runJobsAfter(4 * HOUR_MS - MINUTE_MS);
  assert.deepEqual(await listReminders(prep), []);
  await runJobsAfter(MINUTE_MS);
  await runJobsAfter(24 * HOUR_MS);

  assert.deepEqual(await listReminders(prep), [KEY_OVERDUE_TITLE]);
  assert.deepEqual(await listReminders(sales), []);
});

test('taking a key over starts its four hours again', async () => {
  const { sales, vehicle } = await checkOutKeyToPrep();
  await runJobsAfter(5 * HOUR_MS);
  await takeKey(sales, vehicle);

  await runJobsAfter(3 * HOUR_MS);
  assert.deepEqual(await listReminders(sales), []);
  await runJobsAfter(HOUR_MS);
  assert.deepEqual(await listReminders(sales), [KEY_OVERDUE_TITLE]);
});
