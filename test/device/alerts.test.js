import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { HOUR_MS } from '@keyrail/domain/time';

import { createAlerts } from '../../app/src/alerts/createAlerts.js';
import { createFeedGateway } from '../../app/src/alerts/feedGateway.js';
import { selectNotifications, selectUnreadIds } from '../../app/src/store/inboxSlice.js';
import { CACHE_PREFIX } from '../../app/src/sync/storageKeys.js';
import { createPollingGateway } from '../../dev/app/pollingGateway.js';
import { addComment, checkIn, updateTask } from '../support/stock.js';
import { addMember } from '../support/team.js';
import { setUpDeviceTests } from './support/device.js';

const BANNER_TIMEOUT_MS = 60_000;
const GATEWAYS = { feed: createFeedGateway, polling: createPollingGateway };

const { server, startDevice, startAdminDevice, openTab } = await setUpDeviceTests();

const createRecordingNotifier = () => {
  const titles = [];
  const emitter = new EventEmitter();
  return {
    getPermission: async () => 'granted',
    showBanner: async ({ title }) => {
      titles.push(title);
      emitter.emit(title);
    },
    /** Resolves with every title shown so far, once `title` is among them. */
    waitForTitle: async (title) => {
      const signal = AbortSignal.timeout(BANNER_TIMEOUT_MS);
      if (!titles.includes(title)) await once(emitter, title, { signal });
      return titles;
    },
  };
};

const startAlerts = (device) => {
  device.alerts = createAlerts(device);
  device.alerts.start();
};

const relaunchDevice = async (device) => {
  await device.launch();
  startAlerts(device);
};

/** An admin's device that shows banners, and a colleague to cause them. */
const startNotifiedDevice = async (createPushGateway = createFeedGateway) => {
  const notifier = createRecordingNotifier();
  const services = { notifier, createPushGateway, backgroundFeed: { start: async () => {} } };
  const team = await startAdminDevice({ services });
  const sales = await addMember(server, team);
  await team.device.syncNow();
  startAlerts(team.device);
  return { ...team, sales, services, waitForTitle: notifier.waitForTitle };
};

const waitForUnreadCount = (device, count) =>
  device.waitUntil((state) => selectUnreadIds(state).length === count);

for (const [name, createPushGateway] of Object.entries(GATEWAYS)) {
  test(`${name} gateway: an assignment shows, and the member’s own check-in does not`, async () => {
    const { admin, sales, waitForTitle } = await startNotifiedDevice(createPushGateway);
    const vehicle = await checkIn(admin, { vrm: 'AB12CDE' });
    await updateTask(sales, vehicle, 'valet', { assignee: admin.id });

    const title = 'Valet assigned to you: AB12CDE';
    assert.deepEqual(await waitForTitle(title), [title]);
  });

  test(`${name} gateway: a topic that is off shows no banner`, async () => {
    const { admin, sales, device, waitForTitle } = await startNotifiedDevice(createPushGateway);
    await device.alerts.setTopicEnabled('arrivals', false);
    const vehicle = await checkIn(sales, { vrm: 'AB12CDE' });
    await device.syncNow();
    await addComment(sales, vehicle, 'Look', [admin.id]);

    const title = 'You were mentioned: AB12CDE';
    assert.deepEqual(await waitForTitle(title), [title]);
  });

  test(`${name} gateway: opening the app re-checks key reminders, and repeats none`, async () => {
    const { admin, sales, device, waitForTitle } = await startNotifiedDevice(createPushGateway);
    await checkIn(admin, { vrm: 'AB12CDE' });
    device.kill();
    await server.runJobsAfter(2 * HOUR_MS);

    await relaunchDevice(device);
    await waitForTitle('No key number: AB12CDE');
    await relaunchDevice(device);
    await device.syncNow();
    await checkIn(sales, { vrm: 'NEW1' });

    const titles = await waitForTitle('New arrival: NEW1');
    assert.deepEqual(titles, ['No key number: AB12CDE', 'New arrival: NEW1']);
  });

  test(`${name} gateway: a backlog becomes one summary`, async () => {
    const { sales, device, waitForTitle } = await startNotifiedDevice(createPushGateway);
    device.kill();
    await Promise.all(Array.from({ length: 5 }, () => checkIn(sales)));

    await relaunchDevice(device);

    assert.deepEqual(await waitForTitle('5 new alerts'), ['5 new alerts']);
  });

  test(`${name} gateway: two tabs show one banner`, async () => {
    const { sales, device, services, waitForTitle } = await startNotifiedDevice(createPushGateway);
    const tab = await openTab(device, { services });
    startAlerts(tab);

    await checkIn(sales, { vrm: 'NEW1' });
    await Promise.all([waitForUnreadCount(device, 1), waitForUnreadCount(tab, 1)]);
    await checkIn(sales, { vrm: 'NEW2' });

    const titles = await waitForTitle('New arrival: NEW2');
    assert.deepEqual(titles, ['New arrival: NEW1', 'New arrival: NEW2']);
  });
}

test('an alert read offline stays read after a relaunch, and then on another device', async () => {
  const { admin, sales, device, services } = await startNotifiedDevice();
  const otherDevice = await startDevice(admin, { services });
  startAlerts(otherDevice);
  await checkIn(sales);
  await Promise.all([waitForUnreadCount(device, 1), waitForUnreadCount(otherDevice, 1)]);
  await device.goOffline();

  device.alerts.markRead(device.select(selectUnreadIds));
  await relaunchDevice(device);
  await device.goOnline();

  await waitForUnreadCount(otherDevice, 0);
  assert.deepEqual(device.select(selectUnreadIds), []);
});

test('alerts leave the device at sign-out', async () => {
  const { sales, device } = await startNotifiedDevice();
  await checkIn(sales);
  await waitForUnreadCount(device, 1);

  await device.sessionActions.signOut();

  assert.equal(device.select(selectNotifications), null);
  assert.deepEqual(device.listStoredKeys(CACHE_PREFIX), []);
});
