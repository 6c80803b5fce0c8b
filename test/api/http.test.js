import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { createLogger } from '../../server/src/services/logger.js';
import { readBody } from '../support/apiClient.js';
import { checkIn } from '../support/stock.js';
import { createWorkspace, signIn } from '../support/team.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { startTestServer } from '../support/testServer.js';

const BUNDLE_NAME = `index-${'0a'.repeat(16)}.js`;
const APP_ORIGIN = 'http://localhost:8081';

const webDirectory = await mkdtemp(join(tmpdir(), 'keyrail-web-'));
for (const name of ['index.html', 'sw.js', BUNDLE_NAME]) {
  await writeFile(join(webDirectory, name), name);
}

const logEntries = [];
const logger = createLogger('debug', { write: (line) => logEntries.push(JSON.parse(line)) });
const server = await startTestServer({
  environment: {
    WEB_DIRECTORY: webDirectory,
    CORS_ORIGINS: APP_ORIGIN,
    SENTRY_DSN: 'https://key@sentry.example.test/1',
  },
  services: { logger },
});
const browser = supertest(server.url);
after(() => Promise.all([server.stop(), rm(webDirectory, { recursive: true })]));

test('a screen’s path serves the app, which is always revalidated', async () => {
  await browser.get('/vehicles/14').expect(200, 'index.html').expect('Cache-Control', 'no-cache');
});

test('only files with a content hash are cached for good', async () => {
  await browser.get(`/${BUNDLE_NAME}`).expect('Cache-Control', /immutable/);
  await browser.get('/sw.js').expect('Cache-Control', 'no-cache');
});

test('a missing script or API route is a 404, not the app', async () => {
  await browser.get('/missing.js').expect(404);
  await browser.get('/api/missing').expect(404, /"code":"not_found"/);
});

test('the content security policy allows blob images and Sentry, over plain HTTP', async () => {
  const policy = (await browser.get('/')).headers['content-security-policy'];
  assert.match(policy, /img-src 'self' blob:/);
  assert.match(policy, /connect-src [^;]*https:\/\/sentry\.example\.test;/);
  assert.doesNotMatch(policy, /upgrade-insecure-requests/);
});

test('only CORS_ORIGINS may call the API from another origin', async () => {
  const readAllowedOrigin = async (origin) =>
    (await browser.options('/api/me').set('Origin', origin)).headers['access-control-allow-origin'];
  assert.equal(await readAllowedOrigin(APP_ORIGIN), APP_ORIGIN);
  assert.equal(await readAllowedOrigin('http://other.example.test'), undefined);
});

test('malformed JSON is a 400', async () => {
  await server.anonymous
    .post('/auth/verify')
    .type('json')
    .send('{"email":')
    .expect(400, /"code":"invalid"/);
});

test('JSON over 256 kB is refused with the limit', async () => {
  await server.anonymous.post('/auth/verify', { email: 'x'.repeat(300_000) }).expect(413, /256 kB/);
});

test('an unreachable database is a 503', async (context) => {
  const database = await createTestDatabase();
  const ownServer = await startTestServer({ environment: { DATABASE_URL: database.url } });
  context.after(ownServer.stop);
  const user = await signIn(ownServer);
  await user.get('/health').expect(200);
  await database.drop();
  await user.get('/health').expect(503);
  await user.get('/me').expect(503, /"code":"database_unavailable"/);
});

test('logs hold route patterns, and no token, code, address or mark', async () => {
  const { admin } = await createWorkspace(server);
  await readBody(admin.post('/auth/request', { email: admin.email }));
  const [{ code }] = server.inbox.listMessages(admin.email);
  await readBody(admin.post('/auth/verify', { email: admin.email, code }));
  const vehicle = await checkIn(admin, { vrm: 'AB12CDE' });
  await admin.get(`/vehicles/${vehicle.id}?q=AB12CDE`).expect(200);
  const cause = Object.assign(new Error(`Rejected ${admin.email}`), { detail: 'AB12CDE' });
  logger.error({ error: new Error(`No car AB12CDE for ${admin.token}`, { cause }) }, 'Failed');

  const logText = JSON.stringify(
    logEntries.map(({ pid, hostname, time, userId, ...entry }) => entry),
  );
  assert.match(logText, /"route":"\/vehicles\/:id"/);
  const leaks = [admin.token, admin.email, code, 'AB12CDE'].filter((text) =>
    logText.includes(text),
  );
  assert.deepEqual(leaks, []);
});
