import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme.js';
import { useChunk } from '../../hooks/useChunk.js';
import {
  useLocalPhotoSource,
  usePhotoSource,
  useThumbnailSource,
} from '../../hooks/useImageSource.js';
import { useKeyDown } from '../../hooks/useKeyDown';
import { createChunk } from '../../utils/chunk.js';
import IconButton from '../buttons/IconButton.js';
import AuthenticatedImage from '../images/AuthenticatedImage.js';
import { formatPhotoPosition } from './photoList.js';

// Keeps the gesture and animation libraries out of the main web bundle.
const GALLERY_CHUNK = createChunk(() => import('./ZoomGallery.js'));
const ARROW_KEY_OFFSETS = { ArrowLeft: -1, ArrowRight: 1 };

/** The thumbnail shows until the full-size image has loaded over it. */
const FullSizePhoto = ({ photo, label, style }) => {
  const thumbnailSource = useThumbnailSource(photo.id);
  const fullSizeSource = usePhotoSource(photo.id);
  const capturedSource = useLocalPhotoSource(photo.fileName);

  return (
    <View style={style}>
      <AuthenticatedImage
        source={thumbnailSource}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
      <AuthenticatedImage
        source={capturedSource ?? fullSizeSource}
        label={label}
        contentFit="contain"
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

/** Pages by arrow button or arrow key. Swipe and zoom follow once their chunk has loaded. */
const PhotoPager = ({ photos, index, onIndexChange }) => {
  const galleryRef = useRef(null);
  const ZoomGallery = useChunk(GALLERY_CHUNK).chunkExports?.default;

  const moveBy = (offset) => {
    const nextIndex = (index + offset + photos.length) % photos.length;
    galleryRef.current?.setIndex(nextIndex);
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

  const renderPhoto = (photoIndex, style) => (
    <FullSizePhoto
      photo={photos[photoIndex]}
      label={formatPhotoPosition(photoIndex, photos.length)}
      style={style}
    />
  );

  return (
    <View style={styles.fill}>
      {ZoomGallery ? (
        <ZoomGallery
          ref={galleryRef}
          photos={photos}
          initialIndex={index}
          renderPhoto={renderPhoto}
          onIndexChange={onIndexChange}
        />
      ) : (
        renderPhoto(index, styles.fill)
      )}
      {photos.length > 1 && (
        <View style={[StyleSheet.absoluteFill, styles.arrows]}>
          {renderArrow('chevron-left', 'Previous photo', -1)}
          {renderArrow('chevron-right', 'Next photo', 1)}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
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
