import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '@keyrail/domain/time';
import Papa from 'papaparse';
import { getDatabaseUrl } from '../../dev/database.js';
import { createApiClient, readBody } from '../support/apiClient.js';
import { createDeployment } from '../support/deployment.js';
import { startLocalRegistry } from '../support/localRegistry.js';
import { listTopicNotifications } from '../support/notifications.js';
import { createOwnedDatabase } from '../support/ownedDatabase.js';
import { ROUTE_TABLE, sendRequest } from '../support/routes/routeTable.js';
import { commitStockFile, createStockRows } from '../support/spreadsheets.js';
import { checkIn, finishTasks, updateTask } from '../support/stock.js';
import { createEmail, createTeam, decideApproval, signIn } from '../support/team.js';

// The production entry point, with its real services, as a plain database owner.
const deployment = await createDeployment({ createEmptyDatabase: createOwnedDatabase });
const registers = await startLocalRegistry();
after(() => Promise.all([deployment.stop(), registers.close()]));
const server = await deployment.startServer(registers.environment);
const team = await createTeam(server);

const INVALID_SETTINGS = [
  ['DATABASE_URL', ''],
  ['SMTP_URL', ''],
  ['MAIL_FROM', ''],
  ['PUBLIC_URL', ''],
  ['SMTP_URL', 'localhost:25'],
  ['PUBLIC_URL', 'keyrail.example.test'],
  ['PORT', '70000'],
  ['ALLOW_NEW_WORKSPACES', 'yes'],
];

const assertStartRefused = (environment, message) =>
  assert.rejects(deployment.startServer(environment), { exitCode: 1, message });

test('a person signs in with the code that arrives over SMTP', async () => {
  const email = createEmail();
  await server.anonymous.post('/auth/request', { email }).expect(200);
  const [{ code }] = deployment.inbox.listMessages(email);
  const { token } = await readBody(server.anonymous.post('/auth/verify', { email, code }));
  const { user } = await readBody(createApiClient(server.url, token).get('/me'));
  assert.equal(user.email, email);
});

for (const [name, value] of INVALID_SETTINGS) {
  test(`${name}="${value}" stops the start with the setting’s name`, () =>
    assertStartRefused({ [name]: value }, new RegExp(`^  ${name} `, 'm')));
}

test('a database that does not exist stops the start', () =>
  assertStartRefused({ DATABASE_URL: getDatabaseUrl('keyrail_test_absent') }, /DATABASE_URL/));

test('a port that is in use stops the start', () =>
  assertStartRefused({ PORT: server.port }, /PORT/));

for (const row of ROUTE_TABLE) {
  test(`${row.title} succeeds`, async () => {
    const rowTeam = row.needsOwnTeam ? await createTeam(server) : team;
    const client = row.access === 'signedIn' ? await signIn(server) : rowTeam[row.access];
    const input = await row.createInput({ server, team: rowTeam });
    await sendRequest(client ?? server.anonymous, row, input).expect(row.status);
  });
}

test('a large import creates every row', async () => {
  const { rows } = await commitStockFile(team.manager, Papa.unparse(createStockRows(300)));
  assert.equal(rows.filter(({ action }) => action === 'create').length, 300);
});

test('the overview counts a signed-off car', async () => {
  const vehicle = await checkIn(team.sales);
  await finishTasks(team.prep, vehicle);
  await decideApproval(team.manager, vehicle.id);
  assert.equal((await readBody(team.manager.get('/reports/overview'))).readyCount, 1);
});

test('the reminder job reports a car that has had no key for two hours, once', async () => {
  const request = team.sales.post('/vehicles', { vrm: 'AB12CDE', mileage: 100 });
  const madeAt = new Date(Date.now() - 3 * HOUR_MS).toISOString();
  const vehicle = await readBody(request.set('Made-At', madeAt));
  await Promise.all([deployment.runJobs(), deployment.runJobs()]);
  const reminders = await listTopicNotifications(team.manager, 'key_reminders');
  assert.deepEqual(
    reminders.map(({ vehicleId }) => vehicleId),
    [vehicle.id],
  );
});

test('the mail job sends an unread alert', async () => {
  const { sales, prep } = await createTeam(server);
  await updateTask(sales, await checkIn(sales, { vrm: 'YK71RZT' }), 'valet', { assignee: prep.id });
  const mailPromise = deployment.inbox.waitForMessage(prep.email, { timeoutMs: 60_000 });
  await deployment.query(
    "UPDATE notifications SET created_at = now() - interval '1 hour' WHERE recipient_id = $1",
    [prep.id],
  );
  await deployment.runJobs();
  assert.match((await mailPromise).text, /YK71 ?RZT/);
});
