import assert from 'node:assert/strict';
import { test } from 'node:test';

import { selectAttentionItems } from '../../app/src/store/unsentChangeSelectors.js';
import { selectVehicle, selectVehicles } from '../../app/src/store/vehicleSelectors.js';
import { UNSENT_PREFIX } from '../../app/src/sync/storageKeys.js';
import { readBody } from '../support/apiClient.js';
import { checkIn, readHistory, readVehicle, updateVehicle } from '../support/stock.js';
import { addMember, updateMember } from '../support/team.js';
import { setUpDeviceTests } from './support/device.js';

const { server, startDevice, startAdminDevice } = await setUpDeviceTests();

const NOTES = 'Scuff on the rear bumper';

/** Two offline devices check a car in. The first one syncs, and the second one is still offline. */
const createConflict = async (firstFields, secondFields) => {
  const { device: firstDevice, ...team } = await startAdminDevice();
  const device = await startDevice(await addMember(server, team));
  await Promise.all([firstDevice.goOffline(), device.goOffline()]);
  const firstVehicle = await firstDevice.checkIn({ vrm: 'AB12CDE', ...firstFields });
  const vehicle = await device.checkIn({ conditionNotes: NOTES, ...secondFields }, 2);
  await device.submit('updateTask', vehicle, { taskType: 'valet', status: 'done' });
  await firstDevice.goOnline();
  await firstDevice.waitUntilSynced();
  return { admin: team.admin, device, vehicle, firstVehicle };
};

const createKeyConflict = () => createConflict({ keyNumber: '14' }, { keyNumber: '14' });

const reconnectUntilRefused = async (device) => {
  await device.goOnline();
  return device.waitForAttentionItem();
};

const readPreservedFields = async (user, vehicle) => {
  const { keyNumber, conditionNotes, photos, prepDone } = await readVehicle(user, vehicle);
  return { keyNumber, conditionNotes, photoCount: photos.length, prepDone };
};

const PRESERVED_FIELDS = { keyNumber: null, conditionNotes: NOTES, photoCount: 2, prepDone: 1 };

test('a refusal is announced once, with the server’s message', async () => {
  const { device } = await createKeyConflict();
  const messages = [];
  device.onRefusal(({ refusal }) => messages.push(refusal.message));
  await reconnectUntilRefused(device);
  await device.syncNow();
  assert.deepEqual(messages, ['Key 14 is on AB12CDE']);
});

test('a refused check-in waits with its photos and later changes, also after a relaunch', async () => {
  const { device, vehicle } = await createKeyConflict();
  await reconnectUntilRefused(device);
  await device.goOffline();
  await device.launch();

  const [{ heldEntries, refusedField }] = device.select(selectAttentionItems);
  assert.equal(refusedField, 'keyNumber');
  assert.deepEqual(
    heldEntries.map(({ command }) => command.type),
    ['addPhoto', 'addPhoto', 'updateTask'],
  );
  assert.equal(device.select(selectVehicle, vehicle.id).syncState, 'refused');
});

test('other cars sync while one needs attention', async () => {
  const { device } = await createKeyConflict();
  const { id } = await device.checkIn({}, 1);
  await reconnectUntilRefused(device);
  await device.waitUntil((state) => selectVehicle(state, id).syncState === undefined);
  assert.equal(device.select(selectAttentionItems).length, 1);
});

for (const keyNumber of ['15', null]) {
  test(`a key conflict is finished with key ${keyNumber}, and keeps its notes and photos`, async () => {
    const { admin, device, vehicle } = await createKeyConflict();
    const { entry } = await reconnectUntilRefused(device);
    await device.fixes.changeFields(entry, { keyNumber });
    await device.waitUntilSynced();
    assert.deepEqual(await readPreservedFields(admin, vehicle), { ...PRESERVED_FIELDS, keyNumber });
  });
}

test('another key that is known to be taken is rejected at once', async () => {
  const { device } = await createKeyConflict();
  const { entry } = await reconnectUntilRefused(device);
  await assert.rejects(device.fixes.changeFields(entry, { keyNumber: ' 14 ' }), {
    code: 'key_in_use',
  });
});

test('a duplicate check-in adds its photos, notes and key to the car already in stock', async () => {
  const { admin, device, firstVehicle } = await createConflict(
    { conditionNotes: 'Two keys' },
    { vrm: 'AB12CDE', keyNumber: '9' },
  );
  const { entry, canMerge } = await reconnectUntilRefused(device);
  assert.equal(canMerge, true);

  await device.fixes.mergeIntoExistingVehicle(entry);
  await device.waitUntilSynced();

  const expectedFields = {
    ...PRESERVED_FIELDS,
    keyNumber: '9',
    conditionNotes: `Two keys\n\n${NOTES}`,
  };
  assert.deepEqual(await readPreservedFields(admin, firstVehicle), expectedFields);
  assert.equal(device.select(selectVehicles).length, 1);
});

test('merged notes that do not fit beside the existing ones become a comment', async () => {
  const conditionNotes = 'x'.repeat(2000);
  const { admin, device, firstVehicle } = await createConflict(
    { conditionNotes },
    { vrm: 'AB12CDE' },
  );
  await device.fixes.mergeIntoExistingVehicle((await reconnectUntilRefused(device)).entry);
  await device.waitUntilSynced();

  const events = await readHistory(admin, firstVehicle);
  assert.equal(events.find(({ type }) => type === 'comment').summary, NOTES);
  assert.equal((await readVehicle(admin, firstVehicle)).conditionNotes, conditionNotes);
});

test('a merge takes the corrected notes and key of the duplicate, and keeps the existing notes', async () => {
  const { admin, device, vehicle, firstVehicle } = await createConflict(
    { conditionNotes: 'Two keys' },
    { vrm: 'AB12CDE', keyNumber: '9' },
  );
  await device.submit('editVehicle', vehicle, { conditionNotes: 'Dent in the bonnet' });
  await device.submit('setKey', vehicle, { keyNumber: '19' });

  await device.fixes.mergeIntoExistingVehicle((await reconnectUntilRefused(device)).entry);
  await device.waitUntilSynced();

  const { conditionNotes, keyNumber } = await readVehicle(admin, firstVehicle);
  assert.deepEqual([conditionNotes, keyNumber], ['Two keys\n\nDent in the bonnet', '19']);
});

test('a mistyped registration is corrected', async () => {
  const { admin, device, vehicle } = await createConflict({}, { vrm: 'AB12CDE' });
  const { entry, refusedField } = await reconnectUntilRefused(device);
  await device.fixes.changeFields(entry, { [refusedField]: 'AB12 CDF' });
  await device.waitUntilSynced();
  assert.equal((await readVehicle(admin, vehicle)).vrm, 'AB12CDF');
});

test('a refused duplicate does not block changes to the car in stock', async () => {
  const { device, firstVehicle } = await createConflict({}, { vrm: 'AB12CDE' });
  await reconnectUntilRefused(device);
  assert.equal((await device.submit('setKey', firstVehicle, { keyNumber: '3' })).keyNumber, '3');
});

test('work can go on with a car whose check-in was refused as a duplicate', async () => {
  const { device, vehicle } = await createConflict({}, { vrm: 'AB12CDE' });
  await reconnectUntilRefused(device);
  const { photoCount } = await device.commands.addPhotos(vehicle.id, await device.pickPhotos(1));
  assert.equal(photoCount, 3);
});

test('archiving the sold car that holds the key lets the check-in through', async () => {
  const { admin, device, vehicle, firstVehicle } = await createKeyConflict();
  await updateVehicle(admin, firstVehicle, { stage: 'sold' });
  const { entry, canArchive } = await reconnectUntilRefused(device);
  assert.equal(canArchive, true);

  await device.fixes.archiveBlockingVehicle(entry);
  await device.waitUntilSynced();

  assert.deepEqual(await readPreservedFields(admin, vehicle), {
    ...PRESERVED_FIELDS,
    keyNumber: '14',
  });
  assert.equal((await readVehicle(admin, firstVehicle)).stage, 'archived');
});

test('a check-in at a location that was removed meanwhile is finished without one', async () => {
  const { admin, device, vehicle } = await createConflict({}, { location: 'Compound' });
  await readBody(admin.patch('/workspace', { locations: ['Forecourt'] }));
  const { entry, refusedField } = await reconnectUntilRefused(device);
  await device.fixes.changeFields(entry, { [refusedField]: null });
  await device.waitUntilSynced();
  assert.deepEqual(await readPreservedFields(admin, vehicle), PRESERVED_FIELDS);
});

test('a retry succeeds once the key is free', async () => {
  const { admin, device, vehicle, firstVehicle } = await createKeyConflict();
  const { entry } = await reconnectUntilRefused(device);
  await updateVehicle(admin, firstVehicle, { keyNumber: '15' });
  await device.fixes.retryEntry(entry);
  await device.waitUntilSynced();
  assert.equal((await readVehicle(admin, vehicle)).keyNumber, '14');
});

test('discarding a check-in removes its car, photos and later changes', async () => {
  const { device, vehicle } = await createKeyConflict();
  await device.fixes.discardEntry((await reconnectUntilRefused(device)).entry);
  assert.equal(device.select(selectVehicle, vehicle.id), null);
  assert.deepEqual(device.listStoredKeys(UNSENT_PREFIX), []);
  assert.equal(device.platform.files.size, 0);
});

test('an edit by someone who was demoted meanwhile needs attention, and is not shown as applied', async () => {
  const { admin, workspace } = await startAdminDevice();
  const vehicle = await checkIn(admin, { colour: 'Red' });
  const sales = await addMember(server, { admin, workspace });
  const device = await startDevice(sales);
  await device.goOffline();
  await device.submit('editVehicle', vehicle, { colour: 'Blue' });
  await updateMember(admin, sales, { role: 'prep' });

  const { problem } = await reconnectUntilRefused(device);

  assert.equal(problem.code, 'forbidden');
  assert.equal(device.select(selectVehicle, vehicle.id).colour, 'Red');
});
