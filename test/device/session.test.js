import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { DAY_MS } from '@keyrail/domain/time';

import { selectDraft } from '../../app/src/store/draftSlice.js';
import { selectProblemCount, selectUnsentCount } from '../../app/src/store/outboxSelectors.js';
import { selectSession, selectUserId } from '../../app/src/store/sessionSlice.js';
import { selectMemberNameGetter, selectRole } from '../../app/src/store/teamSelectors.js';
import { selectVehicle, selectVehicles } from '../../app/src/store/vehicleSelectors.js';
import { CACHE_PREFIX } from '../../app/src/sync/storageKeys.js';
import { checkIn, readVehicle } from '../support/stock.js';
import {
  addMember,
  addPendingMember,
  createEmail,
  createWorkspace,
  decideApproval,
  signIn,
  updateMember,
} from '../support/team.js';
import { setUpDeviceTests } from './support/device.js';
import { dropRequest } from './support/network.js';

const { server, launchDevice, startDevice, startAdminDevice } = await setUpDeviceTests();

/** A salesperson's offline device, with one cached car and one unsent check-in with a photo. */
const queueWorkOffline = async (options) => {
  const team = await createWorkspace(server);
  await checkIn(team.admin);
  const author = await addMember(server, team);
  const device = await startDevice(author, options);
  await device.goOffline();
  return { admin: team.admin, author, device, vehicle: await device.checkIn({}, 1) };
};

const assertArrivedFromAuthor = async (author, vehicle) => {
  const { createdBy, photos } = await readVehicle(author, vehicle);
  assert.deepEqual([createdBy, ...photos.map(({ takenBy }) => takenBy)], [author.id, author.id]);
};

test('a new user signs in with the e-mailed code and creates a workspace', async () => {
  const device = await launchDevice();
  const email = createEmail();
  const messagePromise = server.inbox.waitForMessage(email);
  await device.sessionActions.requestCode(email);
  await device.sessionActions.verifyCode(email, (await messagePromise).code);
  assert.equal(device.select(selectSession).status, 'noWorkspace');

  const data = { name: 'North Motors', displayName: 'Alex Admin' };
  await device.request({ method: 'post', url: '/workspaces', data });

  assert.equal(device.select(selectSession).status, 'active');
  assert.equal(device.select(selectRole), 'admin');
});

test('a pending member’s device loads the stock by itself on approval', async () => {
  const team = await createWorkspace(server);
  const { id } = await checkIn(team.admin);
  const joiner = await addPendingMember(server, team);
  const device = await startDevice(joiner);
  assert.equal(device.select(selectSession).status, 'pending');

  await decideApproval(team.admin, joiner.id);

  await device.waitUntil((state) => selectVehicle(state, id));
});

test('unsent work survives an expired token, and is sent when its author signs in again', async () => {
  const { author, device, vehicle } = await queueWorkOffline();
  server.clock.advanceBy(91 * DAY_MS);
  await device.goOnline();
  await device.waitForStatus('signedOut');
  assert.equal(device.select(selectSession).hasExpired, true);

  await device.launch();
  const renewedAuthor = await signIn(server, author.email);
  await device.signIn(renewedAuthor);
  await device.waitUntilSynced();

  await assertArrivedFromAuthor(renewedAuthor, vehicle);
});

test('unsent work is neither shown nor sent under another account', async () => {
  const { admin, author, device, vehicle } = await queueWorkOffline();
  await device.drafts.updateDraft({ mileage: '12' });
  await device.sessionActions.signOut();
  await device.goOnline();

  await device.signIn(admin);
  await device.checkIn();
  await device.waitUntilSynced();
  assert.equal(device.select(selectVehicle, vehicle.id), null);
  assert.equal(device.select(selectDraft), null);
  assert.equal((await admin.get(`/vehicles/${vehicle.id}`)).status, 404);

  await device.sessionActions.signOut();
  await device.signIn(author);
  await device.waitUntilSynced();
  await assertArrivedFromAuthor(author, vehicle);
});

test('a suspended author’s device drops its stock, and sends its work on reinstatement', async () => {
  const { admin, author, device, vehicle } = await queueWorkOffline();
  await updateMember(admin, author, { state: 'suspended' });
  await device.goOnline();
  await device.waitForStatus('suspended');
  await device.syncNow();

  assert.deepEqual(device.listStoredKeys(CACHE_PREFIX), []);
  assert.deepEqual(
    device.select(selectVehicles).map(({ id }) => id),
    [vehicle.id],
  );
  assert.deepEqual([device.select(selectUnsentCount), device.select(selectProblemCount)], [2, 0]);

  await updateMember(admin, author, { state: 'active' });
  await device.waitUntilSynced();
  await assertArrivedFromAuthor(author, vehicle);
});

test('sign-out revokes the token and removes cached stock and photos', async () => {
  const clearImageCache = mock.fn(async () => {});
  const { admin, device } = await startAdminDevice({ services: { clearImageCache } });
  await device.checkIn();
  await device.waitUntilSynced();
  clearImageCache.mock.resetCalls();

  await device.sessionActions.signOut();

  assert.equal((await admin.get('/me')).status, 401);
  assert.deepEqual(device.select(selectVehicles), []);
  assert.deepEqual(device.listStoredKeys(CACHE_PREFIX), []);
  assert.equal(clearImageCache.mock.callCount(), 1);
});

test('deleting an account deletes its unsent work, and colleagues see a former member', async () => {
  const { device: adminDevice, ...team } = await startAdminDevice();
  const member = await addMember(server, team);
  const device = await startDevice(member);
  await device.drafts.updateDraft({ photos: await device.pickPhotos(1) });
  await adminDevice.syncNow();

  await device.sessionActions.deleteAccount();
  await adminDevice.syncNow();

  assert.equal(device.platform.files.size, 0);
  assert.equal(adminDevice.select(selectMemberNameGetter)(member.id), 'Former member');
});

const createSessionLock = (answers) => ({
  isEnabled: async () => true,
  authenticate: async () => answers.shift(),
});

test('a cancelled unlock shows and sends nothing, and a later unlock sends the work', async () => {
  const services = { sessionLock: createSessionLock([false, true]) };
  const { author, device, vehicle } = await queueWorkOffline({ services });
  await device.launch();
  device.network.requests.length = 0;
  await device.goOnline();

  const { status, canUnlock } = device.select(selectSession);
  assert.deepEqual({ status, canUnlock }, { status: 'signedOut', canUnlock: true });
  assert.deepEqual([device.select(selectVehicles), device.network.requests], [[], []]);

  await device.sessionActions.unlock();
  await device.waitUntilSynced();
  await assertArrivedFromAuthor(author, vehicle);
});

test('a sign-in that is interrupted does not pair its token with the previous user’s work', async () => {
  const services = { sessionLock: createSessionLock([false]) };
  const { admin, device, vehicle } = await queueWorkOffline({ services });
  await device.launch();
  await device.goOnline();
  device.network.intercept = (config, send) => (config.url === '/me' ? dropRequest() : send());
  await assert.rejects(device.signIn(admin), /needs a connection/);

  await device.launch();
  assert.equal(device.select(selectUserId), null);
  device.network.intercept = (_config, send) => send();
  await device.waitForStatus('active');

  assert.equal(device.select(selectUserId), admin.id);
  assert.equal(device.select(selectVehicle, vehicle.id), null);
});
