import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS } from '@keyrail/domain/time';

import { buildCheckInFields } from '../../app/src/forms/checkInDraft.js';
import { selectDraft } from '../../app/src/store/draftSlice.js';
import { createServerClock } from '../../app/src/sync/serverClock.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { setUpDeviceTests } from './support/device.js';

const { startAdminDevice } = await setUpDeviceTests();

/** Queues a new car's draft offline, and does not clear the draft. */
const startDeviceWithQueuedDraft = async () => {
  const { device } = await startAdminDevice();
  await device.goOffline();
  await device.drafts.updateDraft({
    identifierKind: 'lastSix',
    typed: { lastSix: 'k47291', mileage: '12' },
    photos: await device.pickPhotos(1),
  });
  const draft = device.select(selectDraft);
  await device.commands.checkInVehicle(buildCheckInFields(draft), draft.photos);
  return device;
};

test('a draft that was queued just before the app was killed is not offered again', async () => {
  const device = await startDeviceWithQueuedDraft();

  await device.launch();

  assert.equal(device.select(selectDraft), null);
});

test('the draft of the next car survives beside a queued check-in', async () => {
  const device = await startDeviceWithQueuedDraft();
  await device.drafts.updateDraft({ typed: { lastSix: 'K47292', mileage: '12' }, photos: [] });

  await device.launch();

  assert.equal(device.select(selectDraft).typed.lastSix, 'K47292');
});

test('an answer that is read after hours of suspension does not move the clock', () => {
  const requestTime = Date.parse('2027-01-08T09:00:00Z');
  const resumeTime = requestTime + 3 * HOUR_MS;
  const services = { storage: createMemoryStorage(), getDeviceTime: () => resumeTime };
  const clock = createServerClock({ services });

  clock.observeServerTime('2027-01-08T08:59:59Z', requestTime);

  assert.equal(clock.getServerTime(), resumeTime);
});
