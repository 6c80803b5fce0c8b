import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { register } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { JPEG_CONTENT } from '../support/photos.js';
import { readVehicle } from '../support/stock.js';
import { setUpDeviceTests } from './support/device.js';
import { Paths } from './support/expoFileSystem.js';
import { PHOTO_PICKER } from './support/platform.js';

register('./support/expoFileSystem.js', import.meta.url);
const { photoFiles } = await import('../../app/src/services/photoFiles.js');

const { startAdminDevice } = await setUpDeviceTests();

/** React Native reads a part's `uri` when it sends the form. Node's FormData needs the content. */
const readUploadPart = async (fileName) => {
  const { uri, name, type } = await photoFiles.readUploadPart(fileName);
  return new File([await readFile(uri)], name, { type });
};

const createResizer = (cacheDirectory) => async () => {
  const uri = path.join(cacheDirectory, `${randomUUID()}.jpg`);
  await writeFile(uri, JPEG_CONTENT);
  return PHOTO_PICKER.resizePhoto(uri);
};

test('queued photos upload after the cache directory is emptied and the documents directory moves', async (context) => {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'keyrail-phone-'));
  context.after(() => rm(rootDirectory, { recursive: true }));
  const cacheDirectory = path.join(rootDirectory, 'cache');
  const movedDirectory = path.join(rootDirectory, 'documents-after-update');
  Paths.document = path.join(rootDirectory, 'documents');
  await mkdir(cacheDirectory);
  const services = {
    photoFiles: { ...photoFiles, readUploadPart },
    photoPicker: { ...PHOTO_PICKER, resizePhoto: createResizer(cacheDirectory) },
  };
  const { admin, device } = await startAdminDevice({ services });
  await device.goOffline();
  const vehicle = await device.checkIn({}, 2);

  await rm(cacheDirectory, { recursive: true });
  await rename(Paths.document, movedDirectory);
  Paths.document = movedDirectory;
  await device.launch();
  await device.goOnline();
  await device.waitUntilSynced();

  assert.equal((await readVehicle(admin, vehicle)).photos.length, 2);
  assert.deepEqual(await photoFiles.listFileNames(), []);
});
