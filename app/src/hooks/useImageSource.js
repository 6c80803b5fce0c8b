import { buildPhotoUrl, buildThumbnailUrl } from '@keyrail/domain/photos';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices, useSyncEngine } from '../context/SyncProvider.js';
import { selectPhotoEntry } from '../store/outboxSelectors.js';

// Each hook returns a `source` for expo-image, or null. Its identity is stable, because in a
// browser a new object fetches the image again.

/** An image on the server, such as the workspace's `logoUrl`. */
export const useServerImageSource = (path) => {
  const { getImageSource } = useSyncEngine();
  return useMemo(() => (path ? getImageSource(path) : null), [getImageSource, path]);
};

/** A captured photo that is stored on this device. */
export const useLocalPhotoSource = (fileName) => {
  const { photoFiles, reportError } = useServices();
  const [resolved, setResolved] = useState(null);

  useEffect(() => {
    if (!fileName) return undefined;
    let isCurrent = true;
    photoFiles
      .getDisplayUri(fileName)
      .then((uri) => isCurrent && setResolved({ fileName, source: uri && { uri } }), reportError);
    return () => {
      isCurrent = false;
    };
  }, [photoFiles, reportError, fileName]);

  return fileName && resolved?.fileName === fileName ? resolved.source : null;
};

const useVehiclePhotoSource = (photoId, buildUrl) => {
  const fileName = useSelector((state) => selectPhotoEntry(state, photoId)?.photo.fileName);
  const localSource = useLocalPhotoSource(fileName);
  const serverSource = useServerImageSource(photoId && buildUrl(photoId));
  return fileName ? localSource : serverSource;
};

/** A vehicle's photo at full size: the local file until it is uploaded, and then the server's. */
export const usePhotoSource = (photoId) => useVehiclePhotoSource(photoId, buildPhotoUrl);

export const useThumbnailSource = (photoId) => useVehiclePhotoSource(photoId, buildThumbnailUrl);
