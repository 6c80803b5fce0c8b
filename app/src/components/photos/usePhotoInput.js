import { formatCount } from '@keyrail/domain/formatting';
import { useState } from 'react';

import { useAction } from '../../hooks/useAction.js';
import { usePhotoCapture } from '../../hooks/usePhotoCapture.js';
import { runAfterModalDismissal } from '../../utils/modalDismissal.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import CameraDeniedDialog from './CameraDeniedDialog.js';

const PHOTO_LIMIT_MESSAGE = 'There’s no room for more photos. Remove one first.';

/** One message for everything that was left out of a capture, or an empty string. */
const describeSkippedPhotos = ({ errors, overLimitCount }) => {
  const messages = [...new Set(errors.map(({ message }) => message))];
  if (overLimitCount > 0) {
    messages.push(`There was no room for ${formatCount(overLimitCount, 'more photo')}.`);
  }
  return messages.join(' ');
};

/**
 * The camera and the photo library, with their failures shown as toasts. Calls `onPhotos` with at
 * most `limit` captured photos. The caller renders `dialog`, which opens if the camera is denied.
 */
export const usePhotoInput = ({ destination, limit = 1, onPhotos }) => {
  const photoCapture = usePhotoCapture(destination);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const capture = useAction(
    async (launchPicker) => {
      if (limit <= 0) return showToast(PHOTO_LIMIT_MESSAGE, { type: 'error' });
      const result = await launchPicker();
      setIsCameraDenied(result.isCameraDenied);
      if (result.photos.length > 0) await onPhotos(result.photos);
      const skippedMessage = describeSkippedPhotos(result);
      if (skippedMessage) showToast(skippedMessage, { type: 'error' });
    },
    { onError: showErrorToast },
  );

  const takePhoto = () => capture.run(photoCapture.takePhoto);
  const pickPhotos = () => capture.run(() => photoCapture.pickPhotos(limit));
  // The dialog closes first. On iOS a picker resolves before it has closed, and a Modal that is
  // unmounted below it stays presented, invisible, and blocks every touch.
  const pickPhotosInstead = () => {
    setIsCameraDenied(false);
    runAfterModalDismissal(pickPhotos);
  };

  const dialog = isCameraDenied ? (
    <CameraDeniedDialog onPickPhotos={pickPhotosInstead} onClose={() => setIsCameraDenied(false)} />
  ) : null;

  return { takePhoto, pickPhotos, isBusy: capture.isBusy, isFull: limit <= 0, dialog };
};
