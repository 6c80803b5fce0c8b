import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { rankVehicles } from '@keyrail/domain/search';
import { compareByArrival } from '@keyrail/domain/vehicle';
import fc from 'fast-check';

import { listStatuses, readBody } from '../support/apiClient.js';
import {
  addComment,
  checkIn,
  createVehicleBatch,
  listIds,
  updateVehicle,
} from '../support/stock.js';
import { createTeam, createWorkspace } from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

const STOCK = [
  { vrm: 'AB12CDE', keyNumber: '14', make: 'FORD', model: 'Fiesta' },
  { vrm: 'AB12CDE', keyNumber: '14', make: 'Ford', model: 'Focus', stage: 'archived' },
  { vrm: 'AB14XYZ', keyNumber: '141', make: 'Škoda', model: 'Octavia' },
  { vrm: '14', keyNumber: 'A 1', make: 'Volkswagen', model: 'Golf', stage: 'sold' },
  { vrm: 'FOR0', keyNumber: '#%', make: 'Mercedes-Benz', model: 'A 140' },
  { vrm: null, lastSix: '140029', keyNumber: 'B_2', make: 'BMW', model: '1 Series' },
  { vrm: null, vin: 'WF0AXXGCDAKK47291', keyNumber: 'AB12', make: 'Citroën', model: 'C3' },
];

const server = await startTestServer();
const team = await createTeam(server);
const vehicles = (await createVehicleBatch(server, team, STOCK)).sort(compareByArrival);
after(server.stop);

const searchVehicles = (query) => readBody(team.prep.get('/vehicles').query(query));

const searchHistory = (user, query) => readBody(user.get('/history').query(query));

/** A new workspace whose one car has a comment for each of `texts`. Returns its admin. */
const createComments = async (texts) => {
  const { admin } = await createWorkspace(server);
  const vehicle = await checkIn(admin, { mileage: 1 });
  for (const text of texts) await addComment(admin, vehicle, text);
  return admin;
};

test('the server ranks any query as the device does', async () => {
  const values = STOCK.flatMap(Object.values).filter(Boolean);
  const fragment = fc
    .tuple(fc.constantFrom(...values, 'vw', 'key'), fc.nat(3), fc.nat(17))
    .map(([value, start, length]) => value.slice(start, start + length).toLowerCase());
  const query = fc.array(fragment, { minLength: 1, maxLength: 2 }).map((parts) => parts.join(' '));
  const examples = [...values, '', 'key 14', 'ab12 cde', 'ford fie', 'skoda', '%', '_', '\\'];

  const property = fc.asyncProperty(query, async (q) => {
    const page = await searchVehicles({ q });
    assert.deepEqual(listIds(page.vehicles), listIds(rankVehicles(vehicles, q)));
  });
  await fc.assert(property, { seed: 14, numRuns: 200, examples: examples.map((q) => [q]) });
});

test('pages of results join up in rank order', async () => {
  const foundVehicles = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await searchVehicles({ q: '14', limit: 2, cursor });
    foundVehicles.push(...page.vehicles);
    cursor = page.next;
  }
  assert.deepEqual(listIds(foundVehicles), listIds(rankVehicles(vehicles, '14')));
});

test('stage narrows a search to archived cars', async () => {
  const page = await searchVehicles({ q: 'ford', stage: 'archived' });
  const models = page.vehicles.map(({ model }) => model);
  assert.deepEqual(models, ['Focus']);
});

test('blank query parameters take their defaults', async () => {
  assert.deepEqual(
    await searchVehicles({ q: '', stage: '', limit: '', cursor: '' }),
    await searchVehicles({}),
  );
});

test('invalid query parameters are refused', async () => {
  const paths = ['/vehicles?limit=501', '/vehicles?cursor=x', '/vehicles?q=%00', '/history?q=ab'];
  const statuses = await listStatuses(paths.map((path) => team.prep.get(path)));
  assert.deepEqual(statuses, [400, 400, 400, 400]);
});

test('a car’s old mark, typed with a space, finds its history and its current mark', async () => {
  const { admin } = await createWorkspace(server);
  await updateVehicle(admin, await checkIn(admin, { vrm: 'OL12DMK' }), { vrm: 'NE12WMK' });
  const { events } = await searchHistory(admin, { q: 'ol12 dmk' });
  const results = events.map(({ type, vehicle }) => `${type} ${vehicle.vrm}`);
  assert.deepEqual(results, ['edited NE12WMK', 'checked_in NE12WMK']);
});

for (const [q, text] of [
  ['AB12CDE', 'Swap the mats with AB12 CDE'],
  ['A1 BC', 'Was A1BC'],
  ['42310', 'Cambelt done at 42,310'],
  ['BUMPER skoda', 'Škoda badge loose on the bumper'],
  ['подряпина', 'Подряпина на дверях'],
]) {
  test(`history search for "${q}" finds "${text}"`, async () => {
    const admin = await createComments([text, 'Rear bumper is fine']);
    const summaries = (await searchHistory(admin, { q })).events.map(({ summary }) => summary);
    assert.deepEqual(summaries, [text]);
  });
}

test('history results are paged, newest first', async () => {
  const admin = await createComments(['Dent one', 'Dent two', 'Dent three']);
  const first = await searchHistory(admin, { q: 'dent', limit: 2 });
  const second = await searchHistory(admin, { q: 'dent', limit: 2, cursor: first.next });
  const summaries = [...first.events, ...second.events].map(({ summary }) => summary);
  assert.deepEqual(summaries, ['Dent three', 'Dent two', 'Dent one']);
  assert.equal(second.next, null);
});
