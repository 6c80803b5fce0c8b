import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { after, test } from 'node:test';

import { createApiClient, readBody } from '../support/apiClient.js';
import { readFeed } from '../support/feed.js';
import { createOwnedDatabase } from '../support/ownedDatabase.js';
import { addPhoto } from '../support/photos.js';
import { checkIn, listIds, readVehicle } from '../support/stock.js';
import { createTeam, createWorkspace } from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

// Both servers run as plain database owners: one before the dump, another after the restore.
const sourceDatabase = await createOwnedDatabase();
const targetDatabase = await createOwnedDatabase();

const source = await startTestServer({ environment: { DATABASE_URL: sourceDatabase.url } });
const team = await createTeam(source);
const vehicle = await checkIn(team.sales, { vrm: 'AB12CDE' });
const photo = await addPhoto(team.prep, vehicle);

const dump = execFileSync('pg_dump', ['--format=custom', sourceDatabase.url]);
const restoreArguments = ['--no-owner', '--exit-on-error', '--dbname', targetDatabase.url];
execFileSync('pg_restore', restoreArguments, { input: dump });

const target = await startTestServer({ environment: { DATABASE_URL: targetDatabase.url } });
const restoredSales = createApiClient(target.url, team.sales.token);

after(async () => {
  await Promise.all([source.stop(), target.stop()]);
  await Promise.all([sourceDatabase.drop(), targetDatabase.drop()]);
});

test('a restore under another owner brings back sessions, cars and photos', async () => {
  const readPhoto = (user) => readBody(user.get(`/photos/${photo.id}`));
  assert.deepEqual(
    await readVehicle(restoredSales, vehicle),
    await readVehicle(team.sales, vehicle),
  );
  assert.deepEqual(await readPhoto(restoredSales), await readPhoto(team.sales));
});

test('search works after a restore', async () => {
  const { vehicles } = await readBody(restoredSales.get('/vehicles?q=12cd'));
  assert.deepEqual(listIds(vehicles), [vehicle.id]);
});

test('a device that was ahead of the backup reloads, even once the counter has passed it', async () => {
  await checkIn(team.sales);
  const { cursor } = await readFeed(team.sales);
  await Promise.all([checkIn(restoredSales), checkIn(restoredSales)]);
  assert.equal((await readFeed(restoredSales, cursor)).reset, true);
});

for (const [name, server] of Object.entries({ 'a plain owner': source, 'the new owner': target })) {
  test(`the policies hold under ${name}`, async () => {
    const { admin: otherAdmin } = await createWorkspace(server);
    assert.equal((await server.queryAs(otherAdmin, 'SELECT FROM vehicles')).rowCount, 0);
  });

  test(`the guards hold under ${name}`, async () => {
    const update = server.queryAs(team.prep, 'UPDATE vehicles SET mileage = mileage + 1');
    await assert.rejects(update, { code: '42501' });
  });
}
