import { KeyrailError } from '@keyrail/domain/errors';

import { addDraftPhotos, addScanPhoto } from '../forms/checkInDraft.js';
import { selectUserId } from '../store/sessionSlice.js';
import { storePhoto } from './photoStorage.js';
import { readValue } from './storageAccess.js';
import { getCaptureKey } from './storageKeys.js';

const CAMERA_FAILURE_MESSAGE =
  'The camera didn’t open. Use your camera app, then choose the photo from your library.';
const LIBRARY_FAILURE_MESSAGE =
  'Those photos couldn’t be opened. If they’re in the cloud, check your signal and try again.';

/** A native module's own message names its classes, and does not suit a toast. */
const createPickerErrorHandler = (message) => (cause) => {
  throw new KeyrailError(500, 'picker_failed', message, {}, { cause });
};

/**
 * Takes and picks photos. `destination` is `{ isCheckInDraft: true, scanKind }` or
 * `{ vehicleId, taskType }`: where the photos go if Android destroys the app behind the picker.
 */
export const createPhotoCapture = ({ services, store, drafts, commands }) => {
  const { storage, photoPicker } = services;
  const getKey = () => getCaptureKey(selectUserId(store.getState()));

  /** One at a time, since a decoded camera image takes about 50 MB. Each succeeds alone. */
  const storePhotos = async (uris) => {
    const result = { photos: [], errors: [], isCameraDenied: false };
    for (const uri of uris) {
      try {
        result.photos.push(await storePhoto(services, uri));
      } catch (error) {
        result.errors.push(error);
      }
    }
    return result;
  };

  const capturePhotos = async (destination, limit, launchPicker) => {
    const key = getKey();
    await storage.setItem(key, JSON.stringify(destination)).catch(services.reportError);
    try {
      const uris = await launchPicker();
      // A browser's file dialog ignores the selection limit.
      const overLimitCount = Math.max(0, uris.length - limit);
      return { ...(await storePhotos(uris.slice(0, limit))), overLimitCount };
    } finally {
      await storage.removeItem(key).catch(services.reportError);
    }
  };

  const takePhoto = async (destination = null) => {
    if (await photoPicker.requestCameraAccess()) {
      return capturePhotos(destination, 1, () =>
        photoPicker.launchCamera().catch(createPickerErrorHandler(CAMERA_FAILURE_MESSAGE)),
      );
    }
    return { photos: [], errors: [], overLimitCount: 0, isCameraDenied: true };
  };

  const pickPhotos = (limit, destination = null) =>
    capturePhotos(destination, limit, () =>
      photoPicker.launchLibrary(limit).catch(createPickerErrorHandler(LIBRARY_FAILURE_MESSAGE)),
    );

  const recoverPendingPhotos = async () => {
    const key = getKey();
    const destination = await readValue(storage, key);
    if (!destination) return;
    const { photos } = await storePhotos(await photoPicker.getPendingUris());
    await storage.removeItem(key);
    if (photos.length === 0) return;
    if (destination.scanKind) {
      await drafts.updateDraft((draft) => addScanPhoto(draft, photos[0], destination.scanKind));
    } else if (destination.isCheckInDraft) {
      await drafts.updateDraft((draft) => addDraftPhotos(draft, photos));
    } else {
      await commands.addPhotos(destination.vehicleId, photos, destination.taskType);
    }
  };

  return { takePhoto, pickPhotos, recoverPendingPhotos };
};
