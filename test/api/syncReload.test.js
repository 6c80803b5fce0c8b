import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { listStatuses } from '../support/apiClient.js';
import { createVehicleBatch, listIds } from '../support/stock.js';
import { createTeam, createWorkspace } from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const team = await createTeam(server);
const vehicles = await createVehicleBatch(server, team, Array(20).fill({ make: 'Škoda' }));

/** The bytes of a first sync as they are sent, which supertest would decode leniently. */
const readRawFeed = async ({ token }, encoding) => {
  const headers = { Authorization: `Bearer ${token}`, 'Accept-Encoding': encoding };
  const [response] = await once(get(`${server.url}/api/sync`, { headers }), 'response');
  return readBuffer(response);
};

const readCompressedFeed = async (user) => JSON.parse(gunzipSync(await readRawFeed(user, 'gzip')));

test('a large page is a complete gzip stream with a correct checksum', async () => {
  assert.deepEqual(listIds((await readCompressedFeed(team.sales)).vehicles), listIds(vehicles));
});

test('a client that does not accept gzip gets plain JSON', async () => {
  const feed = JSON.parse(await readRawFeed(team.sales, 'identity'));
  assert.deepEqual(listIds(feed.vehicles), listIds(vehicles));
});

test('devices that share a compressed page do not share the invite code', async () => {
  const feeds = [await readCompressedFeed(team.admin), await readCompressedFeed(team.prep)];
  assert.deepEqual(
    feeds.map(({ workspace }) => workspace.inviteCode),
    [team.workspace.inviteCode, undefined],
  );
});

test('a check-in does not wait behind devices that are reloading', async () => {
  const { admin } = await createWorkspace(server);
  const { statuses } = await server.context.database.runAsSystem(async (db) => {
    // A reload reads this table and a check-in does not, so every reload stalls.
    await db.query('LOCK invite_codes');
    const reloads = listStatuses(Array.from({ length: 10 }, () => team.sales.get('/sync')));
    for (const vrm of ['AB12CDE', 'YK71RZT']) {
      await admin.post('/vehicles', { vrm, mileage: 100 }).expect(201);
    }
    return { statuses: reloads };
  });
  assert.deepEqual(await statuses, Array(10).fill(200));
});
