import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@keyrail/domain/time';
import { createApiClient, listStatuses, readBody } from '../support/apiClient.js';
import { createEmail, signIn } from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: { TRUST_PROXY: '1' } });
after(server.stop);

const requestCode = (email, instance = server) =>
  instance.anonymous.post('/auth/request', { email });

const verifyCode = (email, code) => server.anonymous.post('/auth/verify', { email, code });

const receiveCode = async (email) => {
  await requestCode(email).expect(200);
  return server.inbox.listMessages(email).at(-1).code;
};

const sendWrongCodes = (email, code, attemptCount) => {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return listStatuses(Array.from({ length: attemptCount }, () => verifyCode(email, wrongCode)));
};

test('an e-mailed code signs in, whatever the case and outer spaces of the address', async () => {
  const code = await receiveCode('dee@example.test');
  const { token } = await readBody(verifyCode('  Dee@Example.TEST ', code));
  const account = await readBody(createApiClient(server.url, token).get('/me'));
  assert.equal(account.user.email, 'dee@example.test');
  assert.equal(account.membership, null);
});

test('known and unknown addresses get the same answer', async () => {
  const { email } = await signIn(server);
  assert.deepEqual(await readBody(requestCode(email)), await readBody(requestCode(createEmail())));
});

test('a code works once, even for concurrent requests', async () => {
  const email = createEmail();
  const code = await receiveCode(email);
  const requests = Array.from({ length: 4 }, () => verifyCode(email, code));
  assert.deepEqual(await listStatuses(requests), [200, 400, 400, 400]);
});

test('a code works for 10 minutes', async () => {
  const emails = [createEmail(), createEmail()];
  const codes = await Promise.all(emails.map(receiveCode));
  server.clock.advanceBy(9 * MINUTE_MS);
  await verifyCode(emails[0], codes[0]).expect(200);
  server.clock.advanceBy(MINUTE_MS);
  await verifyCode(emails[1], codes[1]).expect(400);
});

test('a code survives four wrong tries', async () => {
  const email = createEmail();
  const code = await receiveCode(email);
  await sendWrongCodes(email, code, 4);
  await verifyCode(email, code).expect(200);
});

test('five wrong tries end a code', async () => {
  const email = createEmail();
  const code = await receiveCode(email);
  await sendWrongCodes(email, code, 5);
  await verifyCode(email, code).expect(400);
});

test('an address gets 20 wrong tries a day, and a new code gives no more', async () => {
  const email = createEmail();
  const statuses = await sendWrongCodes(email, await receiveCode(email), 25);
  assert.deepEqual(statuses, [...Array(20).fill(400), ...Array(5).fill(429)]);
  await verifyCode(email, await receiveCode(email)).expect(429);
});

test('an address gets 5 codes in 15 minutes, counted across servers', async (context) => {
  const peer = await server.startPeer();
  context.after(peer.stop);
  const email = createEmail();
  await Promise.all(Array.from({ length: 5 }, () => requestCode(email).expect(200)));
  await requestCode(email, peer)
    .expect(429, /15 minutes/)
    .expect('Retry-After', /^\d+$/);
});

test('an IP address gets 200 code requests an hour', async () => {
  const requestCodeFromIp = (ip, email) => requestCode(email).set('X-Forwarded-For', ip);
  for (let count = 0; count < 199; count += 1)
    await requestCodeFromIp('192.0.2.1', 'not an address');
  await requestCodeFromIp('192.0.2.1', createEmail()).expect(200);
  await requestCodeFromIp('192.0.2.1', createEmail()).expect(429);
  await requestCodeFromIp('192.0.2.2', createEmail()).expect(200);
});

test('an SMTP outage gives 502 and uses up none of the address’s codes', async () => {
  const email = createEmail();
  await server.inbox.stop();
  const statuses = await listStatuses(Array.from({ length: 5 }, () => requestCode(email)));
  await server.inbox.start();
  assert.deepEqual(statuses, Array(5).fill(502));
  await requestCode(email).expect(200);
});

test('nothing stored in a session row works as a token', async () => {
  const user = await signIn(server);
  const { rows } = await server.query('SELECT * FROM sessions WHERE user_id = $1', [user.id]);
  for (const value of Object.values(rows[0])) {
    await createApiClient(server.url, value).get('/me').expect(401);
  }
});

test('signing out ends only that session', async () => {
  const phone = await signIn(server);
  const desktop = await signIn(server, phone.email);
  await phone.post('/auth/sign-out').expect(204);
  await phone.get('/me').expect(401);
  await desktop.get('/me').expect(200);
});

test('signing out everywhere ends every session of that user', async () => {
  const phone = await signIn(server);
  const desktop = await signIn(server, phone.email);
  const otherUser = await signIn(server);
  await phone.post('/auth/sign-out-everywhere').expect(204);
  await desktop.get('/me').expect(401);
  await otherUser.get('/me').expect(200);
});

test('a token expires after 90 days unused, and use extends it', async () => {
  const [activeUser, idleUser] = await Promise.all([signIn(server), signIn(server)]);
  server.clock.advanceBy(89 * DAY_MS);
  await activeUser.get('/me').expect(200);
  server.clock.advanceBy(DAY_MS);
  await activeUser.get('/me').expect(200);
  await idleUser.get('/me').expect(401);
});

test('the clean-up job deletes expired codes, sessions and rate-limit rows', async () => {
  await Promise.all([receiveCode(createEmail()), signIn(server)]);
  server.clock.advanceBy(90 * DAY_MS);
  await signIn(server);
  await server.runJobs();
  const { rows } = await server.query(`
    SELECT (SELECT count(*) FROM sign_in_codes) AS codes,
      (SELECT count(*) FROM sessions) AS sessions, (SELECT count(*) FROM rate_limits) AS limits`);
  assert.deepEqual(rows, [{ codes: 0, sessions: 1, limits: 0 }]);
});
