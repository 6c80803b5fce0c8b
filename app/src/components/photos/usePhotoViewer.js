import { useContext, useState } from 'react';

import { ScreenFocusContext } from '../../context/ScreenFocusContext.js';
import PhotoViewer from './PhotoViewer.js';

/** `openViewer(index)` shows PhotoViewer with `viewerProps`. The caller renders `viewer`. */
export const usePhotoViewer = (viewerProps) => {
  const [initialIndex, setInitialIndex] = useState(null);
  const isScreenFocused = useContext(ScreenFocusContext);
  if (!isScreenFocused && initialIndex !== null) setInitialIndex(null);

  const viewer = initialIndex !== null && (
    <PhotoViewer
      initialIndex={initialIndex}
      onClose={() => setInitialIndex(null)}
      {...viewerProps}
    />
  );

  return { openViewer: setInitialIndex, viewer };
};
