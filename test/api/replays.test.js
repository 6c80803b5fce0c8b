import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { listStatuses, readBody } from '../support/apiClient.js';
import { readFeed } from '../support/feed.js';
import { addPhoto } from '../support/photos.js';
import {
  checkIn,
  checkInAt,
  readHistory,
  readVehicle,
  sendCheckIn,
  updateVehicle,
} from '../support/stock.js';
import { addMember, createTeam, updateMember } from '../support/team.js';
import { createTestClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';

const NOW = '2027-01-08T15:00:00.000Z';

const server = await startTestServer({ services: { clock: createTestClock(NOW) } });
const team = await createTeam(server);
const { admin, sales } = team;
after(server.stop);

/** Returns a function that sends the request with the same Idempotency-Key each time. */
const makeRepeatable = (createRequest) => {
  const key = randomUUID();
  return () => createRequest().set('Idempotency-Key', key);
};

test('concurrent repeats of a check-in give one car and one history entry', async () => {
  const sendRequest = makeRepeatable(() => sendCheckIn(sales, { vrm: 'RE12PLY' }));
  const vehicles = await Promise.all(Array.from({ length: 5 }, () => readBody(sendRequest())));
  assert.equal(new Set(vehicles.map(({ id }) => id)).size, 1);
  assert.equal((await readHistory(sales, vehicles[0])).length, 1);
});

test('a check-in repeated with the same vehicle id changes nothing', async () => {
  const vehicle = await checkIn(sales, { id: randomUUID() });
  const { cursor } = await readFeed(sales);
  assert.deepEqual(await checkIn(sales, { id: vehicle.id, vrm: vehicle.vrm }), vehicle);
  assert.equal((await readFeed(sales, cursor)).cursor, cursor);
});

test('a repeated edit does not undo a later one', async () => {
  const vehicle = await checkIn(sales);
  const sendRequest = makeRepeatable(() =>
    sales.patch(`/vehicles/${vehicle.id}`, { colour: 'Red' }),
  );
  await sendRequest().expect(200);
  await updateVehicle(admin, vehicle, { colour: 'Blue' });
  assert.equal((await readBody(sendRequest())).colour, 'Blue');
});

test('a repeated comment gives the same event', async () => {
  const { id } = await checkIn(sales);
  const sendRequest = makeRepeatable(() => sales.post(`/vehicles/${id}/comments`, { text: 'Hi' }));
  assert.deepEqual(await readBody(sendRequest()), await readBody(sendRequest()));
});

test('a repeat succeeds after its author has lost the permission', async () => {
  const member = await addMember(server, team);
  const sendRequest = makeRepeatable(() => sendCheckIn(member, { vrm: 'DE12MOT' }));
  await sendRequest().expect(201);
  await updateMember(admin, member, { role: 'prep' });
  await sendRequest().expect(201);
});

test('a refused write can be retried under the same key', async () => {
  const keyOwner = await checkIn(sales, { keyNumber: '14' });
  const { id } = await checkIn(sales);
  const sendRequest = makeRepeatable(() => sales.put(`/vehicles/${id}/key`, { keyNumber: '14' }));
  await sendRequest().expect(409);
  await updateVehicle(sales, keyOwner, { keyNumber: null });
  assert.equal((await readBody(sendRequest())).keyNumber, '14');
});

test('a key reused on another route is refused, not silently ignored', async () => {
  const key = randomUUID();
  const { id } = await readBody(sendCheckIn(sales).set('Idempotency-Key', key));
  await sales.patch(`/vehicles/${id}`, { colour: 'Red' }).set('Idempotency-Key', key).expect(409);
});

test('a photo uploaded twice is stored once', async () => {
  const vehicle = await checkIn(sales);
  const fields = { id: randomUUID() };
  assert.deepEqual(await addPhoto(sales, vehicle, fields), await addPhoto(sales, vehicle, fields));
  assert.equal((await readVehicle(sales, vehicle)).photos.length, 1);
  assert.equal((await readHistory(sales, vehicle)).length, 2);
});

test('a late repeat of an upload does not restore a removed photo', async () => {
  const vehicle = await checkIn(sales);
  const { id } = await addPhoto(sales, vehicle);
  await sales.delete(`/vehicles/${vehicle.id}/photos/${id}`).expect(200);
  await addPhoto(sales, vehicle, { id });
  assert.deepEqual((await readVehicle(sales, vehicle)).photos, []);
});

test('a check-in’s Made-At is its arrival time, and history keeps the time received', async () => {
  const madeAt = '2026-12-01T09:00:00.000Z';
  const vehicle = await checkInAt(sales, madeAt);
  const [event] = await readHistory(sales, vehicle);
  assert.deepEqual([vehicle.createdAt, event.at, event.receivedAt], [madeAt, madeAt, NOW]);
});

test('a future Made-At means now', async () => {
  const vehicle = await checkInAt(sales, '2999-01-01T00:00:00Z');
  assert.equal(vehicle.createdAt, NOW);
});

test('an edit made at 09:00 and sent at 15:00 does not undo one made at 14:00', async () => {
  const vehicle = await checkInAt(sales, '2027-01-08T08:00:00Z');
  const editAt = (time, fields) =>
    readBody(
      sales.patch(`/vehicles/${vehicle.id}`, fields).set('Made-At', `2027-01-08T${time}:00Z`),
    );
  await editAt('14:00', { colour: 'Blue' });
  assert.equal((await editAt('09:00', { colour: 'Red' })).colour, 'Blue');
  const overtakenFlags = (await readHistory(sales, vehicle)).map(({ isOvertaken }) => isOvertaken);
  assert.deepEqual(overtakenFlags, [false, true, false]);
});

test('malformed write headers are refused', async () => {
  const requests = ['Idempotency-Key', 'Made-At'].map((name) => sendCheckIn(sales).set(name, 'x'));
  assert.deepEqual(await listStatuses(requests), [400, 400]);
});
