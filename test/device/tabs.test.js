import assert from 'node:assert/strict';
import { test } from 'node:test';

import { selectUserId } from '../../app/src/store/sessionSlice.js';
import { selectVehicle, selectVehicles } from '../../app/src/store/vehicleSelectors.js';
import { checkIn, readHistory } from '../support/stock.js';
import { addMember } from '../support/team.js';
import { setUpDeviceTests } from './support/device.js';
import { isWrite } from './support/network.js';

const { server, startAdminDevice, openTab } = await setUpDeviceTests();

const openEightTabs = (device) =>
  Promise.all([device, ...Array.from({ length: 7 }, () => openTab(device))]);

test('work that a closed tab queued offline is sent by the tab that remains', async () => {
  const { device } = await startAdminDevice();
  const tab = await openTab(device);
  await device.goOffline();
  await device.checkIn({}, 1);
  const { id } = await tab.checkIn({}, 1);
  tab.kill();
  await device.waitUntil((state) => selectVehicle(state, id));

  await device.goOnline();
  await device.waitUntilSynced();

  assert.deepEqual(
    device.select(selectVehicles).map(({ photoCount }) => photoCount),
    [1, 1],
  );
});

test('eight tabs send each command and photo once', async () => {
  const { device } = await startAdminDevice();
  const tabs = await openEightTabs(device);

  await Promise.all(tabs.map((tab) => tab.checkIn({}, 1)));
  await Promise.all(
    tabs.map((tab) => tab.waitUntil((state) => selectVehicles(state).length === 8)),
  );
  await Promise.all(tabs.map((tab) => tab.waitUntilSynced()));

  assert.equal(device.network.requests.filter(isWrite).length, 16);
});

test('of eight visible tabs only one holds a poll open, and all see a change', async () => {
  const { admin, device } = await startAdminDevice();
  let heldCount = 0;
  let maxHeldCount = 0;
  device.network.intercept = (config, send) => {
    if (!config.params?.wait) return send();
    heldCount += 1;
    maxHeldCount = Math.max(maxHeldCount, heldCount);
    return send().finally(() => (heldCount -= 1));
  };
  const tabs = await openEightTabs(device);

  for (let round = 0; round < 2; round += 1) {
    const { id } = await checkIn(admin);
    await Promise.all(tabs.map((tab) => tab.waitUntil((state) => selectVehicle(state, id))));
  }

  assert.equal(maxHeldCount, 1);
});

test('tabs without Web Locks double nothing', async () => {
  const { admin, device } = await startAdminDevice();
  const tabs = [device, await openTab(device)];
  for (const tab of tabs) tab.services.tabs.runExclusive = (_lockName, task) => task();

  const vehicle = await device.checkIn({}, 1);
  await device.submit('addComment', vehicle, { text: 'Once' });
  for (const tab of tabs) await tab.waitUntilSynced();

  const eventTypes = (await readHistory(admin, vehicle)).map(({ type }) => type);
  assert.deepEqual(eventTypes, ['comment', 'photo_added', 'checked_in']);
});

test('a tab follows a sign-out and the next sign-in in another tab', async () => {
  const { device, ...team } = await startAdminDevice();
  const colleague = await addMember(server, team);
  const tab = await openTab(device);

  await device.sessionActions.signOut();
  await tab.waitForStatus('signedOut');
  await device.signIn(colleague);
  await tab.waitForStatus('active');

  assert.equal(tab.select(selectUserId), colleague.id);
});
