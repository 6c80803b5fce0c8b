import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { selectUnsentCount } from '../../app/src/store/outboxSelectors.js';
import { selectEntries } from '../../app/src/store/outboxSlice.js';
import { assertIncludes } from '../support/assertIncludes.js';
import { JPEG_CONTENT } from '../support/photos.js';
import { readVehicle } from '../support/stock.js';
import { setUpDeviceTests } from './support/device.js';

const { startAdminDevice } = await setUpDeviceTests();

// Devices may hold entries in this format when they update. Never edit the file: for a new format,
// add another beside it.
const VERSION_1_TEXT = await readFile(
  new URL('../fixtures/outbox-version-1.json', import.meta.url),
  'utf8',
);

const readVersion1Items = (user) =>
  Object.entries(JSON.parse(VERSION_1_TEXT.replaceAll('USER_ID', user.id)));

test('an outbox stored in version 1 is opened and sent', async () => {
  const { admin, device } = await startAdminDevice();
  const items = readVersion1Items(admin);
  for (const [key, entry] of items) {
    device.platform.items.set(key, JSON.stringify(entry));
    if (entry.photo) device.platform.files.set(entry.photo.fileName, JPEG_CONTENT);
  }

  await device.launch();
  await device.waitUntil((state) => selectUnsentCount(state) === 1);

  const vehicle = await readVehicle(admin, { id: items[0][1].command.vehicleId });
  const expectedFields = {
    vrm: 'AB12CDE',
    colour: 'Blue',
    keyNumber: '14',
    keyHolderId: admin.id,
    prepDone: 1,
    photoCount: 1,
    stage: 'sold',
  };
  assertIncludes(vehicle, expectedFields);
  assert.equal((await device.waitForAttentionItem()).problem.message, 'Key 7 is on K47291');
});

test('an entry that is written as version 1 has the fields of version 1', async () => {
  const { admin, device } = await startAdminDevice();
  const [[, pinnedEntry]] = readVersion1Items(admin);
  await device.checkIn();
  const [entry] = device.select(selectEntries);

  const describeFormat = ({ version, ...fields }) => [
    version,
    Object.keys(fields),
    Object.keys(fields.command),
  ];
  assert.deepEqual(describeFormat(entry), describeFormat(pinnedEntry));
});

test('a corrupt entry and one from a later release are left in storage', async () => {
  const { admin, device } = await startAdminDevice();
  const [[laterKey, entry], [corruptKey]] = readVersion1Items(admin);
  device.platform.items.set(laterKey, JSON.stringify({ ...entry, version: 99 }));
  device.platform.items.set(corruptKey, '{"version":');

  await device.launch();
  await device.checkIn();
  await device.waitUntilSynced();

  assert.deepEqual(device.listStoredKeys('keyrail.unsent.'), [laterKey, corruptKey]);
});
