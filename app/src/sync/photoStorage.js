import { KeyrailError } from '@keyrail/domain/errors';

import { createStorageFullError, listKeys, readTexts } from './storageAccess.js';
import { UNSENT_PREFIX } from './storageKeys.js';

/** Resizes a picked image and stores it. Resolves with `{ fileName, width, height }`. */
export const storePhoto = async (services, pickedUri) => {
  const { uri, width, height } = await services.photoPicker
    .resizePhoto(pickedUri)
    .catch((cause) => {
      const message = 'That file is not a photo that Keyrail can read.';
      throw new KeyrailError(400, 'unreadable_photo', message, {}, { cause });
    });
  const fileName = `${services.getDeviceTime()}_${services.createId()}.jpg`;
  await services.photoFiles.saveFile(uri, fileName).catch((cause) => {
    throw createStorageFullError(cause);
  });
  return { fileName, width, height };
};

/** A multipart body with `fields` and then the stored photo. */
export const buildPhotoForm = async (services, photo, fields) => {
  const filePart = await services.photoFiles.readUploadPart(photo.fileName);
  if (!filePart) {
    throw new KeyrailError(410, 'photo_missing', 'This photo is no longer on this device.');
  }
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('photo', filePart);
  return form;
};

/** Deletes the files that no user's outbox or draft names. A recent one may be in an open form. */
export const deleteOrphanedPhotos = async (services, { minAgeMs }) => {
  const { storage, photoFiles, getDeviceTime } = services;
  const oldFileNames = (await photoFiles.listFileNames()).filter(
    (fileName) => getDeviceTime() - parseInt(fileName, 10) >= minAgeMs,
  );
  if (oldFileNames.length === 0) return;
  const unsentText = (await readTexts(storage, await listKeys(storage, UNSENT_PREFIX))).join();
  const orphanedFileNames = oldFileNames.filter((fileName) => !unsentText.includes(fileName));
  await Promise.all(orphanedFileNames.map((fileName) => photoFiles.deleteFile(fileName)));
};
