import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { selectDraft, selectIsDraftStored } from '../../app/src/store/draftSlice.js';
import { selectUnsentCount } from '../../app/src/store/outboxSelectors.js';
import { selectMembers, selectWorkspace } from '../../app/src/store/teamSelectors.js';
import {
  selectVehicle,
  selectVehicleEvents,
  selectVehiclePhotos,
  selectVehicles,
} from '../../app/src/store/vehicleSelectors.js';
import { CACHE_PREFIX, UNSENT_PREFIX } from '../../app/src/sync/storageKeys.js';
import { addPhoto } from '../support/photos.js';
import {
  checkIn,
  createVehicleBatch,
  finishTasks,
  readVehicle,
  updateVehicle,
} from '../support/stock.js';
import { setUpDeviceTests } from './support/device.js';

const { server, startAdminDevice } = await setUpDeviceTests();

const MEGABYTE = 1_000_000;

const createLongNotes = () => randomUUID().padEnd(2000, 'é');

const countStoredBytes = (device, prefix = '') =>
  device
    .listStoredKeys(prefix)
    .reduce((sum, key) => sum + Buffer.byteLength(device.platform.items.get(key)), 0);

const checkInWithLongNotes = (team, vehicleCount) =>
  createVehicleBatch(
    server,
    team,
    Array.from({ length: vehicleCount }, (_, index) => ({
      keyNumber: `K${index}`,
      conditionNotes: createLongNotes(),
    })),
  );

const relaunchOffline = async (device) => {
  await device.goOffline();
  await device.launch();
};

test('the app opens offline with the same stock, team and workspace', async () => {
  const { admin, device } = await startAdminDevice();
  await checkIn(admin, { vrm: null, lastSix: '004729', make: 'Škoda', conditionNotes: '“Mint”' });
  await finishTasks(admin, await checkIn(admin, { keyNumber: '14', year: 2019 }));
  await device.syncNow();
  const readScreenData = () => ({
    vehicles: device
      .select(selectVehicles)
      .map(({ fieldTimes, areNotesMissing, ...fields }) => fields),
    members: device.select(selectMembers),
    workspace: device.select(selectWorkspace),
  });
  const expectedData = readScreenData();

  await relaunchOffline(device);

  assert.equal(expectedData.vehicles.length, 2);
  assert.deepEqual(readScreenData(), expectedData);
});

test('a recently opened car keeps its photo list and history offline', async () => {
  const { admin, device } = await startAdminDevice();
  const vehicle = await checkIn(admin);
  await addPhoto(admin, vehicle);
  await device.vehicleDetails.loadVehicleDetails(vehicle.id);

  await relaunchOffline(device);

  assert.equal(device.select(selectVehiclePhotos, vehicle.id).length, 1);
  assert.equal(device.select(selectVehicleEvents, vehicle.id).length, 2);
});

test('with 2,000 cars with 2,000-character notes in Android’s storage, the queue survives a relaunch', async () => {
  const { device, ...team } = await startAdminDevice();
  Object.assign(device.platform.limits, {
    maxValueBytes: 2 * MEGABYTE,
    maxTotalBytes: 6 * MEGABYTE,
  });
  await checkInWithLongNotes(team, 2000);
  await device.syncNow();
  await device.goOffline();
  for (let index = 0; index < 30; index += 1) {
    await device.checkIn({ conditionNotes: createLongNotes(), keyNumber: `N${index}` });
  }

  await device.launch();

  const vehicles = device.select(selectVehicles);
  assert.equal(device.select(selectUnsentCount), 30);
  assert.equal(
    vehicles.filter(({ vrm, keyNumber, tasks }) => vrm && keyNumber && tasks.length === 4).length,
    2030,
  );
  assert.ok(countStoredBytes(device, CACHE_PREFIX) < 4 * MEGABYTE);
  assert.deepEqual(device.reportedErrors, []);
});

test('when the outbox needs room the cache loses its notes, which return when the car is opened', async () => {
  const { device, ...team } = await startAdminDevice();
  await checkInWithLongNotes(team, 20);
  await device.syncNow();
  await device.goOffline();
  const [{ id, conditionNotes }] = device.select(selectVehicles);
  device.platform.limits.maxTotalBytes = countStoredBytes(device);

  await device.checkIn({ conditionNotes: createLongNotes() });
  await device.launch();
  assert.equal(device.select(selectVehicles).length, 21);
  assert.equal(device.select(selectVehicle, id).areNotesMissing, true);

  await device.goOnline();
  await device.vehicleDetails.loadVehicleDetails(id);
  assert.equal(device.select(selectVehicle, id).conditionNotes, conditionNotes);
});

test('the whole cache gives way to a check-in that fits nowhere else', async () => {
  const { admin, device } = await startAdminDevice();
  await device.goOffline();
  device.platform.limits.maxTotalBytes = countStoredBytes(device);

  const vehicle = await device.checkIn();
  await device.launch();
  await device.goOnline();
  await device.waitUntilSynced();

  assert.equal((await readVehicle(admin, vehicle)).vrm, vehicle.vrm);
});

test('a check-in that cannot be stored whole is rejected, and none of it is queued', async () => {
  const { device } = await startAdminDevice();
  device.platform.limits.maxTotalBytes = 5000;

  await assert.rejects(device.checkIn({}, 20), { code: 'storage_full' });

  assert.deepEqual(device.select(selectVehicles), []);
  assert.deepEqual(device.listStoredKeys(UNSENT_PREFIX), []);
});

test('a draft that cannot be stored stays on screen and says so', async () => {
  const { device } = await startAdminDevice();
  device.platform.limits.maxTotalBytes = 0;
  await device.drafts.updateDraft({ mileage: '12' });
  assert.equal(device.select(selectDraft).mileage, '12');
  assert.equal(device.select(selectIsDraftStored), false);
});

test('a cache whose chunks are older than its cursor is reloaded', async () => {
  const { admin, device } = await startAdminDevice();
  const vehicle = await checkIn(admin, { colour: 'Red' });
  await device.syncNow();
  const oldItems = new Map(device.platform.items);
  await updateVehicle(admin, vehicle, { colour: 'Blue' });
  await device.syncNow();
  for (const key of device.listStoredKeys(`${CACHE_PREFIX}stock`))
    device.platform.items.set(key, oldItems.get(key));

  await device.launch();
  await device.syncNow();

  assert.equal(device.select(selectVehicle, vehicle.id).colour, 'Blue');
});

test('a corrupt cache is reloaded, and unsent work is unaffected', async () => {
  const { admin, device } = await startAdminDevice();
  await checkIn(admin);
  await device.syncNow();
  await device.goOffline();
  await device.checkIn();
  device.platform.items.set(`${CACHE_PREFIX}stock.0`, '{"vehicles":');

  await device.launch();
  await device.goOnline();
  await device.waitUntilSynced();

  assert.equal(device.select(selectVehicles).length, 2);
});
