import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';

import { COLORS, SPACING } from '../../constants/theme.js';
import {
  useLocalPhotoSource,
  usePhotoSource,
  useThumbnailSource,
} from '../../hooks/useImageSource.js';
import { useKeyDown } from '../../hooks/useKeyDown';
import IconButton from '../buttons/IconButton.js';
import AuthenticatedImage from '../images/AuthenticatedImage.js';
import { formatPhotoPosition, getPhotoKey } from './photoKey.js';

const MAX_SCALE = 3;
const MOUNTED_PHOTO_COUNT = 3;
const ARROW_KEY_OFFSETS = { ArrowLeft: -1, ArrowRight: 1 };

/** The thumbnail shows until the full-size image has loaded over it. */
const FullSizePhoto = ({ photo, label, containerSize }) => {
  const thumbnailSource = useThumbnailSource(photo.id);
  const fullSizeSource = usePhotoSource(photo.id);
  const capturedSource = useLocalPhotoSource(photo.fileName);

  return (
    <View style={fitContainer(photo.width / photo.height, containerSize)}>
      <AuthenticatedImage source={thumbnailSource} style={StyleSheet.absoluteFill} />
      <AuthenticatedImage
        source={capturedSource ?? fullSizeSource}
        label={label}
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

/** Pages by swipe, arrow button or arrow key, and zooms by pinch or double tap. */
const PhotoPager = ({ photos, index, onIndexChange }) => {
  const galleryRef = useRef(null);
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });

  const moveBy = (offset) => {
    const nextIndex = (index + offset + photos.length) % photos.length;
    galleryRef.current.setIndex(nextIndex);
    onIndexChange(nextIndex);
  };

  useKeyDown(({ key }) => {
    if (key in ARROW_KEY_OFFSETS) moveBy(ARROW_KEY_OFFSETS[key]);
  });

  const renderArrow = (icon, label, offset) => (
    <IconButton
      icon={icon}
      label={label}
      variant="onDark"
      onPress={() => moveBy(offset)}
      style={styles.arrow}
    />
  );

  // A Modal is a separate native root on Android, so it needs its own gesture root.
  return (
    <GestureHandlerRootView onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}>
      <Gallery
        ref={galleryRef}
        data={photos}
        initialIndex={index}
        keyExtractor={getPhotoKey}
        maxScale={MAX_SCALE}
        windowSize={MOUNTED_PHOTO_COUNT}
        gap={SPACING.md}
        tapOnEdgeToItem={false}
        onIndexChange={onIndexChange}
        renderItem={(photo, photoIndex) => (
          <FullSizePhoto
            photo={photo}
            label={formatPhotoPosition(photoIndex, photos.length)}
            containerSize={containerSize}
          />
        )}
      />
      {photos.length > 1 && (
        <View style={[StyleSheet.absoluteFill, styles.arrows]}>
          {renderArrow('chevron-left', 'Previous photo', -1)}
          {renderArrow('chevron-right', 'Next photo', 1)}
        </View>
      )}
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  arrows: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.sm,
    pointerEvents: 'box-none',
  },
  arrow: { backgroundColor: COLORS.backdrop },
});

export default PhotoPager;
