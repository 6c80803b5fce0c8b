import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@keyrail/domain/time';

import { selectDraft } from '../../app/src/store/draftSlice.js';
import { selectUnsentCount } from '../../app/src/store/outboxSelectors.js';
import { selectVehicle, selectVehiclePhotos } from '../../app/src/store/vehicleSelectors.js';
import { deleteOrphanedPhotos } from '../../app/src/sync/photoStorage.js';
import { JPEG_CONTENT } from '../support/photos.js';
import { readVehicle } from '../support/stock.js';
import { setUpDeviceTests } from './support/device.js';
import { PHOTO_PICKER } from './support/platform.js';

const { startAdminDevice } = await setUpDeviceTests();

const startDeviceWithPicker = (pickerMethods) =>
  startAdminDevice({ services: { photoPicker: { ...PHOTO_PICKER, ...pickerMethods } } });

/** Calls `listener` with the vehicle's photos now and after every change. */
const watchPhotos = (device, vehicle, listener) => {
  const notifyListener = () => listener(device.select(selectVehiclePhotos, vehicle.id));
  notifyListener();
  device.store.subscribe(notifyListener);
};

test('a photo moves through queued, uploading and done, and never back', async () => {
  const { device } = await startAdminDevice();
  const vehicle = await device.checkIn({}, 1);
  const states = [];
  watchPhotos(device, vehicle, ([{ uploadState }]) => {
    if (uploadState !== states.at(-1)) states.push(uploadState);
  });

  await device.waitUntilSynced();

  assert.deepEqual(states, ['queued', 'uploading', 'done']);
});

test('a photo is not counted twice while its upload is being confirmed', async () => {
  const { device } = await startAdminDevice();
  const { id } = await device.checkIn({}, 3);
  const shownCounts = new Set();
  device.store.subscribe(() => shownCounts.add(device.select(selectVehicle, id).photoCount));

  await device.waitUntilSynced();

  assert.deepEqual([...shownCounts], [3]);
});

test('photos upload two at a time', async () => {
  const { device } = await startAdminDevice();
  const vehicle = await device.checkIn({}, 5);
  const uploadCounts = [];
  watchPhotos(device, vehicle, (photos) => {
    uploadCounts.push(photos.filter(({ uploadState }) => uploadState === 'uploading').length);
  });

  await device.waitUntilSynced();

  assert.equal(Math.max(...uploadCounts), 2);
});

test('a refused photo fails alone, and a retry uploads it', async () => {
  const { admin, device } = await startAdminDevice();
  await device.goOffline();
  const vehicle = await device.checkIn({}, 2);
  await device.submit('setKey', vehicle, { keyNumber: '14' });
  const [fileName] = device.platform.files.keys();
  device.platform.files.set(fileName, Buffer.from('not an image'));

  await device.goOnline();
  await device.waitForAttentionItem();
  await device.waitUntil((state) => selectUnsentCount(state) === 1);
  const failedPhoto = device
    .select(selectVehiclePhotos, vehicle.id)
    .find(({ uploadState }) => uploadState === 'failed');
  device.platform.files.set(fileName, JPEG_CONTENT);
  await device.fixes.retryPhoto(failedPhoto);
  await device.waitUntilSynced();

  assert.equal((await readVehicle(admin, vehicle)).photos.length, 2);
});

test('a photo whose file is missing needs attention', async () => {
  const { device } = await startAdminDevice();
  await device.goOffline();
  await device.checkIn({}, 1);
  device.platform.files.clear();
  await device.goOnline();
  assert.equal((await device.waitForAttentionItem()).problem.code, 'photo_missing');
});

test('a task photo is shown before upload as the server will store it', async () => {
  const { admin, device } = await startAdminDevice();
  const vehicle = await device.checkIn();
  await device.commands.addPhotos(vehicle.id, await device.pickPhotos(1), 'valet');
  const [{ progress, failureMessage, ...shownPhoto }] = device.select(
    selectVehiclePhotos,
    vehicle.id,
  );

  await device.waitUntilSynced();

  assert.deepEqual((await readVehicle(admin, vehicle)).photos, [
    { ...shownPhoto, uploadState: 'done' },
  ]);
});

test('a plate photo is not the cover of an unsent car that has another photo', async () => {
  const { device } = await startAdminDevice();
  const [platePhoto, carPhoto] = await device.pickPhotos(2);
  const photos = [{ ...platePhoto, isIdentifier: true }, carPhoto];
  const { id, coverPhotoId } = await device.commands.checkInVehicle(
    { vrm: 'AB12CDE', mileage: 1 },
    photos,
  );
  assert.equal(coverPhotoId, device.select(selectVehiclePhotos, id)[1].id);
});

test('a photo that is removed before it is sent is never uploaded', async () => {
  const { device } = await startAdminDevice();
  await device.goOffline();
  const { id } = await device.checkIn({}, 1);
  await device.commands.removePhoto(device.select(selectVehiclePhotos, id)[0]);

  await device.goOnline();
  await device.waitUntilSynced();

  assert.deepEqual(
    device.network.requests.filter(({ url }) => url === '/photos'),
    [],
  );
});

test('an uploaded photo can be removed offline', async () => {
  const { admin, device } = await startAdminDevice();
  const vehicle = await device.checkIn({}, 1);
  await device.waitUntilSynced();
  await device.goOffline();

  await device.commands.removePhoto(device.select(selectVehiclePhotos, vehicle.id)[0]);
  assert.equal(device.select(selectVehicle, vehicle.id).coverPhotoId, null);
  await device.goOnline();
  await device.waitUntilSynced();

  assert.deepEqual((await readVehicle(admin, vehicle)).photos, []);
});

test('a car is archived only after its queued photos, and its key is reused only after that', async () => {
  const { admin, device } = await startAdminDevice();
  await device.goOffline();
  const archivedVehicle = await device.checkIn({ keyNumber: '14' }, 4);
  await device.submit('moveStage', archivedVehicle, { stage: 'archived' });
  const nextVehicle = await device.checkIn({ keyNumber: '14' });

  await device.goOnline();
  await device.waitUntilSynced();

  assert.equal((await readVehicle(admin, archivedVehicle)).photos.length, 4);
  assert.equal((await readVehicle(admin, nextVehicle)).keyNumber, '14');
});

/** Resolves with a device whose app is killed when the camera opens, and then relaunched. */
const startDeviceThatIsKilledByCamera = async () => {
  let signalCameraOpen;
  const { device, admin } = await startDeviceWithPicker({
    launchCamera: () => new Promise(() => signalCameraOpen()),
    getPendingUris: async () => ['pending.jpg'],
  });
  const takePhotoAndRelaunch = async (destination) => {
    await new Promise((resolve) => {
      signalCameraOpen = resolve;
      device.photoCapture.takePhoto(destination);
    });
    await device.launch();
  };
  return { device, admin, takePhotoAndRelaunch };
};

test('the draft and the new photo survive the app being killed behind the camera', async () => {
  const { device, takePhotoAndRelaunch } = await startDeviceThatIsKilledByCamera();
  await device.drafts.updateDraft({ mileage: '12', photos: await device.pickPhotos(1) });

  await takePhotoAndRelaunch({ isCheckInDraft: true });

  await device.waitUntil((state) => selectDraft(state).photos.length === 2);
  assert.equal(device.select(selectDraft).mileage, '12');
  assert.equal(device.platform.files.size, 2);
});

test('a plate photo is still one after the app is killed behind the camera', async () => {
  const { device, takePhotoAndRelaunch } = await startDeviceThatIsKilledByCamera();

  await takePhotoAndRelaunch({ isCheckInDraft: true, scanKind: 'plate' });

  const { isIdentifier, scanKind } = await device.waitUntil(
    (state) => selectDraft(state)?.photos[0],
  );
  assert.deepEqual({ isIdentifier, scanKind }, { isIdentifier: true, scanKind: 'plate' });
});

test('a task photo survives the app being killed behind the camera', async () => {
  const { admin, device, takePhotoAndRelaunch } = await startDeviceThatIsKilledByCamera();
  const vehicle = await device.checkIn();

  await takePhotoAndRelaunch({ vehicleId: vehicle.id, taskType: 'valet' });
  await device.waitUntil((state) => selectVehicle(state, vehicle.id).photoCount === 1);
  await device.waitUntilSynced();

  assert.equal((await readVehicle(admin, vehicle)).photos[0].taskId, `${vehicle.id}_valet`);
});

test('denied camera access is a result, not an error', async () => {
  const { device } = await startDeviceWithPicker({ requestCameraAccess: async () => false });
  const { isCameraDenied, photos } = await device.photoCapture.takePhoto();
  assert.deepEqual({ isCameraDenied, photos }, { isCameraDenied: true, photos: [] });
});

test('a camera that fails to open is reported in plain words', async () => {
  const { device } = await startDeviceWithPicker({
    launchCamera: () => Promise.reject(new Error('ExponentImagePicker has been rejected')),
  });
  await assert.rejects(device.photoCapture.takePhoto(), { message: /^The camera didn’t open/ });
});

test('an unreadable file and files over the limit are reported, and the rest are kept', async () => {
  const { device } = await startDeviceWithPicker({
    launchLibrary: async () => ['notes.txt', 'first.jpg', 'second.jpg'],
    resizePhoto: (uri) =>
      uri === 'notes.txt'
        ? Promise.reject(new Error('Cannot decode'))
        : PHOTO_PICKER.resizePhoto(uri),
  });
  const { photos, errors, overLimitCount } = await device.photoCapture.pickPhotos(2);
  assert.deepEqual([photos.length, errors[0].code, overLimitCount], [1, 'unreadable_photo', 1]);
});

test('clean-up deletes abandoned photo files, and keeps those of the outbox and the draft', async () => {
  const { device } = await startAdminDevice();
  await device.goOffline();
  await device.checkIn({}, 1);
  await device.drafts.updateDraft({ photos: await device.pickPhotos(1) });
  const expectedFileNames = [...device.platform.files.keys()];
  await device.pickPhotos(1);

  const getDeviceTime = () => Date.now() + 2 * DAY_MS;
  await deleteOrphanedPhotos({ ...device.services, getDeviceTime }, { minAgeMs: DAY_MS });

  assert.deepEqual([...device.platform.files.keys()], expectedFileNames);
});
