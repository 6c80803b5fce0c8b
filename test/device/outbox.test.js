import assert from 'node:assert/strict';
import { test } from 'node:test';
import { KeyrailError } from '@keyrail/domain/errors';

import { selectUnsentCount } from '../../app/src/store/outboxSelectors.js';
import { selectApprovals } from '../../app/src/store/teamSelectors.js';
import {
  selectVehicle,
  selectVehicleEvents,
  selectVehicles,
} from '../../app/src/store/vehicleSelectors.js';
import { UNSENT_PREFIX } from '../../app/src/sync/storageKeys.js';
import { checkIn, finishTasks, listVehicles, readHistory, readVehicle } from '../support/stock.js';
import { setUpDeviceTests } from './support/device.js';
import { dropReply, dropRequest, isWrite } from './support/network.js';

const { startDevice, startAdminDevice } = await setUpDeviceTests();

test('an offline check-in with two photos survives a relaunch and reaches another device', async () => {
  const { admin, device } = await startAdminDevice();
  const otherDevice = await startDevice(admin);
  await device.goOffline();
  const { id } = await device.checkIn({ vrm: 'ab12 cde' }, 2);

  await device.launch();
  assert.equal(device.select(selectVehicle, id).syncState, 'unsent');
  await device.goOnline();

  await otherDevice.waitUntil((state) => selectVehicle(state, id)?.photoCount === 2);
  assert.equal(otherDevice.select(selectVehicle, id).vrm, 'AB12CDE');
});

test('every kind of change to an unsent car is queued and replayed in order', async () => {
  const { admin, device } = await startAdminDevice();
  await device.goOffline();
  const vehicle = await device.checkIn();
  await device.submit('editVehicle', vehicle, { colour: 'Blue' });
  await device.submit('setKey', vehicle, { keyNumber: '14' });
  await device.submit('setKeyHolder', vehicle, { holderId: admin.id });
  await device.submit('updateTask', vehicle, { taskType: 'valet', status: 'done' });
  await device.submit('addComment', vehicle, { text: 'Customer is due at three' });
  await device.submit('moveStage', vehicle, { stage: 'sold' });
  const shownSummaries = device
    .select(selectVehicleEvents, vehicle.id)
    .map(({ summary }) => summary);

  await device.goOnline();
  await device.waitUntilSynced();

  const summaries = (await readHistory(admin, vehicle)).map(({ summary }) => summary);
  assert.equal(summaries.length, 8);
  assert.deepEqual(summaries, shownSummaries);
});

test('a lost reply leaves one car, one history entry and one copy of each photo', async () => {
  const { admin, device } = await startAdminDevice();
  const attemptedIds = new Set();
  device.network.intercept = (config, send) => {
    const commandId = config.headers?.['Idempotency-Key'];
    if (!commandId || attemptedIds.has(commandId)) return send();
    attemptedIds.add(commandId);
    return dropReply(send);
  };

  const vehicle = await device.checkIn({}, 2);
  await device.waitUntilSynced();

  assert.equal(device.network.requests.filter(isWrite).length, 6);
  assert.equal((await listVehicles(admin)).length, 1);
  assert.equal((await readVehicle(admin, vehicle)).photos.length, 2);
  const eventTypes = (await readHistory(admin, vehicle)).map(({ type }) => type);
  assert.deepEqual(eventTypes, ['photo_added', 'photo_added', 'checked_in']);
});

test('nothing stays on the device once its work is confirmed', async () => {
  const { device } = await startAdminDevice();
  await device.checkIn({}, 2);
  await device.waitUntilSynced();
  assert.deepEqual(device.listStoredKeys(UNSENT_PREFIX), []);
  assert.equal(device.platform.files.size, 0);
});

test('a car that is acknowledged but not yet in the feed is still there after a relaunch', async () => {
  const { device } = await startAdminDevice();
  device.network.intercept = (config, send) => (isWrite(config) ? send() : dropRequest());
  await device.syncNow();
  const { id } = await device.checkIn();
  await device.waitUntil((state) => selectUnsentCount(state) === 0);

  await device.launch();

  assert.equal(device.select(selectVehicle, id).id, id);
});

test('a change never disappears between being made and being confirmed', async () => {
  const { device } = await startAdminDevice();
  const vehicle = await device.checkIn();
  await device.submit('setKey', vehicle, { keyNumber: '14' });
  const shownStates = new Set();
  device.store.subscribe(() => {
    const keyNumbers = device.select(selectVehicles).map(({ keyNumber }) => keyNumber);
    shownStates.add(
      `keys ${keyNumbers}, ${device.select(selectVehicleEvents, vehicle.id).length} events`,
    );
  });

  await device.waitUntilSynced();
  await device.vehicleDetails.loadVehicleDetails(vehicle.id);

  assert.deepEqual([...shownStates], ['keys 14, 2 events']);
});

test('a change that breaks a rule is rejected when it is made, and is not queued', async () => {
  const { device } = await startAdminDevice();
  await device.goOffline();
  await device.checkIn({ vrm: 'AB12CDE', keyNumber: '14' });

  await assert.rejects(device.checkIn({ keyNumber: '14' }), { message: 'Key 14 is on AB12CDE' });
  await assert.rejects(device.checkIn({ mileage: 'many' }), { code: 'invalid' });
  await assert.rejects(device.checkIn({}, 21), { message: 'A check-in takes up to 20 photos.' });
  assert.equal(device.select(selectUnsentCount), 1);
});

test('a double tap on Save queues one car', async () => {
  const { device } = await startAdminDevice();
  await Promise.allSettled([
    device.checkIn({ vrm: 'AB12CDE' }),
    device.checkIn({ vrm: 'AB12CDE' }),
  ]);
  assert.equal(device.select(selectVehicles).length, 1);
});

for (const status of [429, 500, 503]) {
  test(`a command that keeps getting ${status} becomes visible, lets other cars pass, and is sent in the end`, async () => {
    const { admin, device } = await startAdminDevice();
    let isFailing = true;
    device.network.intercept = async (config, send) => {
      if (isFailing && config.data?.vrm === 'AB12CDE')
        throw new KeyrailError(status, 'failed', 'Failed');
      return send();
    };
    const failingVehicle = await device.checkIn({ vrm: 'AB12CDE' });
    const otherVehicle = await device.checkIn();

    assert.equal((await device.waitForAttentionItem()).problem.code, 'stalled');
    await device.waitUntil((state) => selectVehicle(state, otherVehicle.id).revision > 0);
    isFailing = false;
    await device.waitUntilSynced();

    assert.equal((await readVehicle(admin, failingVehicle)).vrm, 'AB12CDE');
  });
}

test('an approval needs a connection, says so, and is not queued', async () => {
  const { device } = await startAdminDevice();
  await device.goOffline();
  await assert.rejects(device.request({ method: 'post', url: '/approvals' }), /needs a connection/);
  assert.equal(device.select(selectUnsentCount), 0);
});

test('a decided approval has left the list when its request resolves', async () => {
  const { admin, device } = await startAdminDevice();
  await finishTasks(admin, await checkIn(admin));
  const { id } = await device.waitUntil((state) => selectApprovals(state)[0]);

  await device.request({
    method: 'post',
    url: `/approvals/${id}/decision`,
    data: { state: 'approved' },
  });

  assert.deepEqual(device.select(selectApprovals), []);
});
