import { after, afterEach } from 'node:test';

import { SYNC_TIMING } from '../../../app/src/config/syncTiming.js';
import { selectEntries } from '../../../app/src/store/outboxSlice.js';
import { selectSession } from '../../../app/src/store/sessionSlice.js';
import { selectAttentionItems } from '../../../app/src/store/unsentChangeSelectors.js';
import { createSyncEngine } from '../../../app/src/sync/createSyncEngine.js';
import { createVrm } from '../../support/stock.js';
import { createWorkspace } from '../../support/team.js';
import { startTestServer } from '../../support/testServer.js';
import { createNetwork } from './network.js';
import { createPlatform } from './platform.js';

const WAIT_TIMEOUT_MS = 60_000;

const TEST_TIMING = {
  ...SYNC_TIMING,
  unheldPollInterval: 100,
  replayPollInterval: 50,
  slowResponseDelay: WAIT_TIMEOUT_MS,
  minRetryDelay: 10,
  maxRetryDelay: 100,
  maxPollRetryDelay: 100,
};

/** Resolves with the first truthy value of `selector`. */
const waitForState = (store, selector) =>
  new Promise((resolve, reject) => {
    const timeoutError = new Error(`Timed out waiting for ${selector}`);
    const timer = setTimeout(() => reject(timeoutError), WAIT_TIMEOUT_MS);
    const checkState = () => {
      const value = selector(store.getState());
      if (!value) return;
      clearTimeout(timer);
      unsubscribe();
      resolve(value);
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });

/** The app's sync engine, whose members the device takes on, with the controls that a test needs. */
const createDevice = ({ platform, network, services, timing }) => {
  let killProcess = () => {};
  const device = { platform, network, reportedErrors: [] };

  device.kill = () => {
    killProcess();
    device.stop?.();
  };

  /** Kills the running app, if there is one, and starts it from what is stored. */
  device.launch = async () => {
    device.kill();
    const appProcess = platform.startProcess();
    const reportError = (error) => device.reportedErrors.push(error);
    const allServices = { ...appProcess.services, api: network.api, reportError, ...services };
    killProcess = appProcess.kill;
    Object.assign(device, createSyncEngine(allServices, { ...TEST_TIMING, ...timing }));
    await device.start();
  };

  device.select = (selector, ...args) => selector(device.store.getState(), ...args);
  device.waitUntil = (selector) => waitForState(device.store, selector);
  device.waitForStatus = (status) =>
    device.waitUntil((state) => selectSession(state).status === status);
  device.waitForAttentionItem = () => device.waitUntil((state) => selectAttentionItems(state)[0]);

  device.waitUntilSynced = async () => {
    await device.waitUntil((state) => selectEntries(state).length === 0);
    await device.syncNow();
  };

  device.signIn = async (user) => {
    await device.sessionActions.signInWithToken(user.token);
    await device.syncNow();
  };

  device.goOffline = () => {
    network.isOffline = true;
    return device.syncNow();
  };

  device.goOnline = () => {
    network.isOffline = false;
    return device.syncNow();
  };

  device.pickPhotos = async (photoCount) =>
    (await device.photoCapture.pickPhotos(photoCount)).photos;

  device.checkIn = async (fields = {}, photoCount = 0) =>
    device.commands.checkInVehicle(
      { vrm: createVrm(), mileage: 42310, ...fields },
      photoCount > 0 ? await device.pickPhotos(photoCount) : [],
    );

  device.submit = (type, vehicle, fields) =>
    device.commands.submitCommand(type, vehicle.id, fields);

  device.listStoredKeys = (prefix) =>
    [...platform.items.keys()].filter((key) => key.startsWith(prefix));

  return device;
};

/** A server for the calling test file. Devices are killed after each test. */
export const setUpDeviceTests = async () => {
  const server = await startTestServer();
  const devices = [];
  afterEach(() => devices.splice(0).forEach((device) => device.kill()));
  after(server.stop);

  const launchDevice = async (options = {}) => {
    const defaults = { platform: createPlatform(), network: createNetwork(server.url) };
    const device = createDevice({ ...defaults, ...options });
    devices.push(device);
    await device.launch();
    return device;
  };

  /** A device that `user` has signed in on and synced. `options` are `services` and `timing`. */
  const startDevice = async (user, options) => {
    const device = await launchDevice(options);
    await device.signIn(user);
    return device;
  };

  /** The admin of a new workspace, and their device. */
  const startAdminDevice = async (options) => {
    const team = await createWorkspace(server);
    return { ...team, device: await startDevice(team.admin, options) };
  };

  /** Another run of the app over the same storage and network as `device`. */
  const openTab = ({ platform, network }, options) =>
    launchDevice({ platform, network, ...options });

  return { server, launchDevice, startDevice, startAdminDevice, openTab };
};
