import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createApiClient, listStatuses, readBody } from '../support/apiClient.js';
import {
  checkIn,
  createVehicleBatch,
  createVrm,
  listIds,
  listVehicles,
  readHistory,
  readVehicle,
  updateVehicle,
} from '../support/stock.js';
import { createTeam, createWorkspace } from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const peer = await server.startPeer();
const team = await createTeam(server);
const { manager, sales, prep } = team;
after(server.stop);

const CONCURRENT_REQUEST_COUNT = 20;

/** Alternates between two servers, so that only the database can order the requests. */
const raceRequests = (sendRequest) => {
  const clients = [sales, createApiClient(peer.url, sales.token)];
  return listStatuses(
    Array.from({ length: CONCURRENT_REQUEST_COUNT }, (_, index) =>
      sendRequest(clients[index % 2], index),
    ),
  );
};

test('a stored vehicle equals the one that the domain produced', async () => {
  const fields = {
    vin: 'WF0AXXGCDAKK47291',
    isNew: true,
    make: 'Škoda',
    model: 'Octavia "vRS"',
    colour: 'Blue',
    year: 2019,
    fuelType: 'Petrol',
    mileage: 12,
    conditionNotes: 'Scuff\n\\ 🚗',
    taxStatus: 'Taxed',
    taxDueDate: '2027-06-01',
    motStatus: 'Valid',
    motExpiryDate: '2027-03-28',
    motMileage: 10,
    hasRecall: false,
    registryCheckedAt: '2027-01-08T09:00:00.120Z',
    keyNumber: '007',
    location: 'Forecourt',
  };
  const [expected] = await createVehicleBatch(server, team, [fields]);
  const { photos, ...stored } = await readVehicle(prep, expected);
  assert.deepEqual(stored, {
    ...expected,
    workspaceId: team.workspace.id,
    revision: stored.revision,
  });
});

test('an invalid check-in names each field', async () => {
  const { body } = await sales.post('/vehicles', { vin: 'SHORT', mileage: -1 }).expect(400);
  assert.deepEqual(Object.keys(body.fieldErrors).sort(), ['mileage', 'vin']);
});

test('a duplicate VRM is refused with the id of the car in stock', async () => {
  const vehicle = await checkIn(sales, { vrm: 'DU12PLI' });
  const { body } = await sales.post('/vehicles', { vrm: 'du12 pli', mileage: 1 }).expect(409);
  assert.deepEqual([body.code, body.vehicleId], ['duplicate_vehicle', vehicle.id]);
});

test('a duplicate key is refused with the car that has it', async () => {
  await checkIn(sales, { vrm: 'AB12 CDE', keyNumber: '14' });
  const { id } = await checkIn(sales);
  const { body } = await prep.put(`/vehicles/${id}/key`, { keyNumber: '14' }).expect(409);
  assert.equal(body.message, 'Key 14 is on AB12CDE');
});

test('of 20 concurrent requests for one VRM, one succeeds', async () => {
  const vrm = createVrm();
  const statuses = await raceRequests((client) => client.post('/vehicles', { vrm, mileage: 1 }));
  assert.deepEqual(statuses, [201, ...Array(CONCURRENT_REQUEST_COUNT - 1).fill(409)]);
});

test('of 20 concurrent requests for one key, one succeeds', async () => {
  const vehicles = await createVehicleBatch(server, team, Array(CONCURRENT_REQUEST_COUNT).fill({}));
  const statuses = await raceRequests((client, index) =>
    client.put(`/vehicles/${vehicles[index].id}/key`, { keyNumber: 'RACE' }),
  );
  assert.deepEqual(statuses, [200, ...Array(CONCURRENT_REQUEST_COUNT - 1).fill(409)]);
});

test('restoring a car clears a key that has been reused', async () => {
  const vehicle = await checkIn(sales, { keyNumber: '21' });
  await updateVehicle(sales, vehicle, { stage: 'archived' });
  await checkIn(sales, { keyNumber: '21' });
  const { stage, keyNumber } = await updateVehicle(manager, vehicle, { stage: 'arrived' });
  assert.deepEqual([stage, keyNumber], ['arrived', null]);
});

test('archiving an archived car succeeds and adds no history', async () => {
  const vehicle = await checkIn(sales);
  await updateVehicle(sales, vehicle, { stage: 'archived' });
  await updateVehicle(sales, vehicle, { stage: 'archived' });
  assert.equal((await readHistory(sales, vehicle)).length, 2);
});

test('a stage sent together with edited fields is refused, so that neither is dropped', async () => {
  const { id } = await checkIn(sales);
  await sales.patch(`/vehicles/${id}`, { stage: 'sold', colour: 'Red' }).expect(400);
});

test('prep staff take a key, and say where the car is on returning it', async () => {
  const { id } = await checkIn(sales, { keyNumber: '30' });
  const setHolder = (fields) => readBody(prep.put(`/vehicles/${id}/key-holder`, fields));
  assert.equal((await setHolder({ holderId: prep.id, reason: 'valet' })).keyHolderId, prep.id);
  const { keyHolderId, location } = await setHolder({ holderId: null, location: 'Valet bay' });
  assert.deepEqual([keyHolderId, location], [null, 'Valet bay']);
});

test('history pages run newest first, with no gap or repeat', async () => {
  const vehicle = await checkIn(sales);
  await updateVehicle(sales, vehicle, { colour: 'Red', year: 2019 });
  const readPage = (cursor) =>
    readBody(sales.get(`/vehicles/${vehicle.id}/history`).query({ limit: 2, cursor }));
  const first = await readPage('');
  const second = await readPage(first.next);
  assert.deepEqual(
    listIds([...first.events, ...second.events]),
    listIds(await readHistory(sales, vehicle)),
  );
  assert.deepEqual([second.events[0].type, second.next], ['checked_in', null]);
});

test('a duplicate inside a batch fails the whole batch', async () => {
  const emptyTeam = await createWorkspace(server);
  const batch = createVehicleBatch(server, emptyTeam, [{ keyNumber: '1' }, {}, { keyNumber: '1' }]);
  await assert.rejects(batch, { code: 'key_in_use' });
  assert.deepEqual(await listVehicles(emptyTeam.admin), []);
});

test('a malformed id in a path is a 404', async () => {
  const requests = [
    sales.get('/vehicles/14'),
    sales.patch('/tasks/14_mpc', {}),
    sales.get('/photos/%00'),
  ];
  assert.deepEqual(await listStatuses(requests), [404, 404, 404]);
});
