import { useEffect } from 'react';

import { SCAN_SUBJECTS, usePlateScan } from '../../hooks/usePlateScan.js';
import IconButton from '../buttons/IconButton.js';
import { usePhotoInput } from '../photos/usePhotoInput.js';

/**
 * Photographs a plate or a VIN label (`kind` 'plate' or 'vin') and calls `onPhoto(photo)`, then
 * `onRead(text, candidates)` or, after a toast, `onFailure()`. `destination` is usePhotoCapture's.
 * `onCapturingChange(isCapturing)` reports whether a photo is being taken or resized.
 */
const PlateScanButton = ({
  kind = 'plate',
  destination,
  onCapturingChange,
  onPhoto,
  onRead,
  onFailure,
  ...buttonProps
}) => {
  const { scanPhoto, isScanning } = usePlateScan({ kind, onRead, onFailure });

  const handlePhotos = ([photo]) => {
    onPhoto?.(photo);
    scanPhoto(photo);
  };
  const photoInput = usePhotoInput({ destination, limit: 1, onPhotos: handlePhotos });

  useEffect(() => {
    onCapturingChange?.(photoInput.isBusy);
    return () => onCapturingChange?.(false);
  }, [photoInput.isBusy, onCapturingChange]);

  return (
    <>
      <IconButton
        icon="photo-camera"
        label={`Scan the ${SCAN_SUBJECTS[kind]}`}
        busy={photoInput.isBusy || isScanning}
        onPress={() => photoInput.takePhoto()}
        {...buttonProps}
      />
      {photoInput.dialog}
    </>
  );
};

export default PlateScanButton;
