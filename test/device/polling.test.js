import assert from 'node:assert/strict';
import { once, EventEmitter } from 'node:events';
import { test } from 'node:test';

import { selectIsOffline } from '../../app/src/store/sessionSlice.js';
import { vehicleReceived } from '../../app/src/store/stockSlice.js';
import {
  selectVehicle,
  selectVehicleEvents,
  selectVehicles,
} from '../../app/src/store/vehicleSelectors.js';
import { addComment, checkIn, updateVehicle } from '../support/stock.js';
import { setUpDeviceTests } from './support/device.js';

const { startDevice, startAdminDevice } = await setUpDeviceTests();

test('an unreachable server shows as offline, which clears by itself', async () => {
  const { device } = await startAdminDevice();
  await device.goOffline();
  assert.equal(device.select(selectIsOffline), true);

  device.network.isOffline = false;

  await device.waitUntil((state) => !selectIsOffline(state));
});

test('a slow server shows as offline until it answers, and the stock stays', async () => {
  const { device } = await startAdminDevice({ timing: { slowResponseDelay: 20 } });
  await device.checkIn();
  await device.waitUntilSynced();
  const gate = new EventEmitter();
  const gateOpened = once(gate, 'open');
  device.network.intercept = (_config, send) => gateOpened.then(send);

  const syncPromise = device.syncNow();
  await device.waitUntil(selectIsOffline);
  assert.equal(device.select(selectVehicles).length, 1);
  gate.emit('open');
  await syncPromise;

  assert.equal(device.select(selectIsOffline), false);
});

test('an empty poll changes no state and writes nothing', async () => {
  const { device } = await startAdminDevice();
  await device.checkIn();
  await device.waitUntilSynced();
  const state = device.store.getState();
  const { writeCount } = device.platform;

  await device.syncNow();

  assert.equal(device.store.getState(), state);
  assert.equal(device.platform.writeCount, writeCount);
});

test('a hidden tab holds no poll open', async () => {
  const visibility = { isVisible: () => false, onChange: () => () => {} };
  const { admin, device } = await startAdminDevice({
    services: { visibility },
    timing: { hiddenPollInterval: 10 },
  });
  const { id } = await checkIn(admin);
  await device.waitUntil((state) => selectVehicle(state, id));

  const polls = device.network.requests.filter(({ url }) => url === '/sync');
  assert.deepEqual(new Set(polls.map(({ params }) => params.wait)), new Set([0]));
});

test('a change to one car leaves the other cars’ objects as they are', async () => {
  const { device } = await startAdminDevice();
  await device.checkIn();
  await device.waitUntilSynced();
  await device.goOffline();
  await device.checkIn();
  const changedVehicle = await device.checkIn();
  const [, unsentVehicle, confirmedVehicle] = device.select(selectVehicles);

  await device.submit('setKey', changedVehicle, { keyNumber: '14' });

  assert.equal(device.select(selectVehicles)[1], unsentVehicle);
  assert.equal(device.select(selectVehicles)[2], confirmedVehicle);
});

test('an archived car leaves the board, and an older revision does not bring it back', async () => {
  const { admin, device } = await startAdminDevice();
  const oldRevision = await checkIn(admin);
  await updateVehicle(admin, oldRevision, { stage: 'archived' });
  await device.syncNow();

  device.store.dispatch(vehicleReceived(oldRevision));

  assert.deepEqual(device.select(selectVehicles), []);
});

test('a full reload replaces what a restored database no longer has, in the cache too', async () => {
  const { admin, device } = await startAdminDevice();
  const vehicle = await checkIn(admin, { colour: 'Red' });
  const lostId = device.services.createId();
  device.store.dispatch(vehicleReceived({ ...vehicle, colour: 'Blue', revision: 900 }));
  device.store.dispatch(vehicleReceived({ ...vehicle, id: lostId, revision: 901 }));
  await device.goOffline();
  device.network.intercept = (config, send) => {
    if (config.url === '/sync') config.params.cursor = 'from-before-the-restore';
    return send();
  };

  await device.goOnline();
  await device.goOffline();
  await device.launch();

  assert.deepEqual(
    device.select(selectVehicles).map(({ colour }) => colour),
    ['Red'],
  );
});

test('an archived car is fetched on demand, and stays off the board', async () => {
  const { admin } = await startAdminDevice();
  const { id } = await updateVehicle(admin, await checkIn(admin), { stage: 'archived' });
  const device = await startDevice(admin);
  assert.equal(device.select(selectVehicle, id), null);

  await device.vehicleDetails.loadVehicleDetails(id);

  assert.equal(device.select(selectVehicle, id).stage, 'archived');
  assert.deepEqual(device.select(selectVehicles), []);
});

test('older history is paged in, and a refresh keeps it', async () => {
  const { admin, device } = await startAdminDevice();
  const { id } = await checkIn(admin);
  for (const text of ['One', 'Two']) await addComment(admin, { id }, text);
  device.network.intercept = (config, send) => {
    if (config.url.endsWith('/history')) config.params.limit = 2;
    return send();
  };
  await device.vehicleDetails.loadVehicleDetails(id);
  assert.equal(device.select(selectVehicleEvents, id).length, 2);

  await device.vehicleDetails.loadOlderEvents(id);
  await device.vehicleDetails.loadVehicleDetails(id);

  assert.equal(device.select(selectVehicleEvents, id).length, 3);
});
