import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';

import { SPACING } from '../../constants/theme.js';
import { getPhotoKey } from './photoList.js';

const MAX_SCALE = 3;
const MOUNTED_PHOTO_COUNT = 3;

/** Pages by swipe, and zooms by pinch or double tap. `renderPhoto(index, style)` draws a page. */
const ZoomGallery = ({ photos, renderPhoto, ...galleryProps }) => {
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });

  // A Modal is a separate native root on Android, so it needs its own gesture root.
  return (
    <GestureHandlerRootView onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}>
      <Gallery
        data={photos}
        keyExtractor={getPhotoKey}
        maxScale={MAX_SCALE}
        windowSize={MOUNTED_PHOTO_COUNT}
        gap={SPACING.md}
        tapOnEdgeToItem={false}
        renderItem={({ width, height }, index) =>
          renderPhoto(index, fitContainer(width / height, containerSize))
        }
        {...galleryProps}
      />
    </GestureHandlerRootView>
  );
};

export default ZoomGallery;
