import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { get } from 'node:http';
import { afterEach, beforeEach, test } from 'node:test';
import { runMaintenanceQuery } from '../../dev/database.js';
import { createApiClient } from '../support/apiClient.js';
import { createDeployment } from '../support/deployment.js';
import { readFeed } from '../support/feed.js';
import { createOwnedDatabase } from '../support/ownedDatabase.js';
import { listIds } from '../support/stock.js';
import { createTeam, createWorkspace, signIn } from '../support/team.js';
import { assertAppliedOnce, startWorkload } from './support/workload.js';

const MIGRATIONS_DIRECTORY = new URL('../../server/migrations', import.meta.url);
const WRITES_BETWEEN_FAULTS = 11;

let deployment;

beforeEach(async () => {
  deployment = await createDeployment({ createEmptyDatabase: createOwnedDatabase });
});

afterEach(() => deployment.stop());

const startServerUnderWrites = async () => {
  const server = await deployment.startServer();
  const { sales } = await createTeam(server);
  const workload = startWorkload([sales]);
  await workload.waitForWrites(WRITES_BETWEEN_FAULTS);
  return { server, workload };
};

const terminateConnections = () =>
  runMaintenanceQuery({
    text: `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = $1 AND application_name = 'keyrail'`,
    values: [deployment.databaseName],
  });

const setConnectionLimit = (limit) =>
  runMaintenanceQuery(`ALTER DATABASE ${deployment.databaseName} CONNECTION LIMIT ${limit}`);

/** Runs `callback` while a write of `eventType` is paused inside COMMIT. The commit then completes. */
const runDuringCommit = async ({ context }, eventType, callback) => {
  await deployment.query(`
    CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
    CREATE CONSTRAINT TRIGGER pause_commit AFTER INSERT ON history_events
      INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.type = '${eventType}')
      EXECUTE FUNCTION wait_for_lock()`);
  await context.database.runAsSystem(async (db) => {
    await db.query('SELECT pg_advisory_xact_lock(1)');
    let blockedCount = 0;
    while (blockedCount === 0) {
      ({ rowCount: blockedCount } = await db.query(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
      ));
    }
    await callback();
  });
};

/** Resolves to `{ status }`, a promise, once the server has accepted a poll that it will hold. */
const openPoll = async (server, user, cursor) => {
  // The server answers "Expect" as it starts to handle the request.
  const headers = { Authorization: `Bearer ${user.token}`, Expect: '100-continue' };
  const request = get(`${server.url}/api/sync?cursor=${cursor}&wait=5`, { headers });
  const status = once(request, 'response').then(([response]) => response.resume().statusCode);
  await once(request, 'continue');
  return { status };
};

test('a server that is killed and restarted loses and doubles no write', async () => {
  const { server: firstServer, workload } = await startServerUnderWrites();
  let server = firstServer;
  for (let killCount = 0; killCount < 3; killCount += 1) {
    await Promise.all([workload.waitForRetry(), server.kill('SIGKILL')]);
    server = await deployment.startServer({ PORT: server.port });
    await workload.waitForWrites(WRITES_BETWEEN_FAULTS);
  }
  await assertAppliedOnce(deployment, await workload.stop());
});

for (const eventType of ['checked_in', 'comment', 'photo_added']) {
  test(`a ${eventType} write that commits after its server is killed applies once`, async () => {
    const { server, workload } = await startServerUnderWrites();
    await runDuringCommit(server, eventType, () => server.kill('SIGKILL'));
    await deployment.startServer({ PORT: server.port });
    await assertAppliedOnce(deployment, await workload.stop());
  });
}

test('a server whose database connections are cut loses and doubles no write', async () => {
  const { workload } = await startServerUnderWrites();
  for (let cutCount = 0; cutCount < 10; cutCount += 1) {
    assert.notEqual((await terminateConnections()).rowCount, 0);
    await workload.waitForWrites(WRITES_BETWEEN_FAULTS);
  }
  await assertAppliedOnce(deployment, await workload.stop());
});

test('a server outlasts a database that refuses connections', async () => {
  const { server, workload } = await startServerUnderWrites();
  await setConnectionLimit(0);
  while ((await terminateConnections()).rowCount > 0) await workload.waitForRetry();
  await server.anonymous.get('/health').expect(503);

  await setConnectionLimit(-1);
  await workload.waitForWrites(WRITES_BETWEEN_FAULTS);
  await assertAppliedOnce(deployment, await workload.stop());
});

test('servers that start at once on an empty database apply each migration once', async () => {
  await Promise.all([deployment.startServer(), deployment.startServer(), deployment.startServer()]);
  const { rows } = await deployment.query('SELECT name FROM migrations ORDER BY id');
  assert.deepEqual(
    rows.map(({ name }) => `${name}.sql`),
    await readdir(MIGRATIONS_DIRECTORY),
  );
});

test('two servers that start at once lose and double no write while a third starts', async () => {
  const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  const { sales } = await createTeam(servers[0]);
  const workload = startWorkload(servers.map(({ url }) => createApiClient(url, sales.token)));
  await deployment.startServer();
  await workload.waitForWrites(WRITES_BETWEEN_FAULTS);
  await assertAppliedOnce(deployment, await workload.stop());
});

test('a graceful stop answers its held polls, and loses and doubles no write', async () => {
  const { server, workload } = await startServerUnderWrites();
  // Polls stay held only in a workspace that has no writes.
  const { admin } = await createWorkspace(server);
  const { cursor } = await readFeed(admin);
  const polls = await Promise.all(
    Array.from({ length: 20 }, () => openPoll(server, admin, cursor)),
  );

  assert.deepEqual(await server.kill('SIGTERM'), { exitCode: 0, stderr: '' });
  assert.deepEqual(await Promise.all(polls.map(({ status }) => status)), Array(20).fill(200));

  await deployment.startServer({ PORT: server.port });
  await assertAppliedOnce(deployment, await workload.stop());
});

test('the clean-up job deletes expired rows, and no write or live session', async () => {
  const { server, workload } = await startServerUnderWrites();
  const { id: userId, email } = await signIn(server);
  const { rows: notifications } = await deployment.query(`
    UPDATE notifications SET created_at = now() - interval '31 days' RETURNING id`);
  await deployment.query(
    "UPDATE sessions SET last_used_at = now() - interval '91 days' WHERE user_id = $1",
    [userId],
  );
  await deployment.query('UPDATE sign_in_codes SET expires_at = now() WHERE email = $1', [email]);

  await deployment.runJobs();

  const { rows: remainingRows } = await deployment.query(
    `SELECT 'notification' FROM notifications WHERE id = ANY ($1)
    UNION SELECT 'session' FROM sessions WHERE user_id = $2
    UNION SELECT 'code' FROM sign_in_codes WHERE email = $3`,
    [listIds(notifications), userId, email],
  );
  assert.notEqual(notifications.length, 0);
  assert.deepEqual(remainingRows, []);
  await assertAppliedOnce(deployment, await workload.stop());
});
