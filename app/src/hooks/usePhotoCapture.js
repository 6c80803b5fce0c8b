import { useSyncEngine } from '../context/SyncProvider.js';

export const CHECK_IN_DESTINATION = { isCheckInDraft: true };

/**
 * `takePhoto()` and `pickPhotos(limit)` resolve with `{ photos, errors, overLimitCount,
 * isCameraDenied }`. `destination` (CHECK_IN_DESTINATION or `{ vehicleId, taskType }`) receives the photos
 * only if the app is killed while the picker is open.
 */
export const usePhotoCapture = (destination) => {
  const { photoCapture } = useSyncEngine();
  return {
    takePhoto: () => photoCapture.takePhoto(destination),
    pickPhotos: (limit) => photoCapture.pickPhotos(limit, destination),
  };
};
