import { formatCount } from '@keyrail/domain/formatting';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme.js';
import Badge from '../display/Badge.js';
import Row from '../layout/Row.js';
import AddPhotoTile, { listAddPhotoTiles } from './AddPhotoTile.js';
import { formatPhotoPosition, getPhotoKey } from './photoList.js';
import PhotoTile from './PhotoTile.js';
import { usePhotoViewer } from './usePhotoViewer.js';

// Tall enough for the camera and library tiles to stack beside a full row.
const TILE_HEIGHT = 2 * SIZES.touchTarget + SPACING.sm;
const TILE_WIDTH = 120;
const ITEM_WIDTH = TILE_WIDTH + SPACING.sm;
const INITIAL_TILE_COUNT = 8;
const MIN_LABELLED_PHOTO_COUNT = 5;

const getItemLayout = (_photos, index) => ({
  index,
  length: ITEM_WIDTH,
  offset: ITEM_WIDTH * index,
});

/** The index of the first failed photo, else of the first unsent one, else -1. */
const findPriorityIndex = (photos) => {
  const failedIndex = photos.findIndex(({ uploadState }) => uploadState === 'failed');
  if (failedIndex !== -1) return failedIndex;
  return photos.findIndex(({ uploadState }) => ['queued', 'uploading'].includes(uploadState));
};

const TileSeparator = () => <View style={styles.separator} />;

const PlaceholderTiles = ({ count }) => (
  <Row>
    {Array.from({ length: Math.min(count, INITIAL_TILE_COUNT) }, (_value, index) => (
      <View key={index} style={[styles.tile, styles.placeholder]} />
    ))}
  </Row>
);

/**
 * One scrolling row, which mounts only the tiles near the screen. `photoInput`, a result of
 * usePhotoInput, adds the camera and library tiles. `placeholderCount` blank tiles show while
 * `photos` loads. Other props go to PhotoViewer.
 */
const PhotoStrip = ({
  photos,
  photoInput,
  placeholderCount = 0,
  label = 'Photos',
  ...viewerProps
}) => {
  const listRef = useRef(null);
  const { openViewer, viewer } = usePhotoViewer({ photos, ...viewerProps });
  const addTiles = listAddPhotoTiles(photoInput);
  const hasTiles = photos.length + placeholderCount > 0;
  const priorityIndex = findPriorityIndex(photos);

  useEffect(() => {
    if (priorityIndex === -1) return;
    listRef.current.scrollToOffset({ offset: ITEM_WIDTH * Math.max(0, priorityIndex - 1) });
  }, [priorityIndex]);

  return (
    <View role="group" aria-label={label} style={[styles.strip, hasTiles && styles.spaced]}>
      <FlatList
        ref={listRef}
        horizontal
        data={photos}
        keyExtractor={getPhotoKey}
        getItemLayout={getItemLayout}
        ItemSeparatorComponent={TileSeparator}
        ListEmptyComponent={<PlaceholderTiles count={placeholderCount} />}
        initialNumToRender={INITIAL_TILE_COUNT}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        renderItem={({ item: photo, index }) => (
          <PhotoTile
            photo={photo}
            label={formatPhotoPosition(index, photos.length)}
            onPress={() => openViewer(index)}
            style={styles.tile}
          />
        )}
      />
      {photos.length >= MIN_LABELLED_PHOTO_COUNT && (
        <Badge label={formatCount(photos.length, 'photo')} tone="charcoal" style={styles.count} />
      )}
      {addTiles.length > 0 && (
        <View style={styles.addTiles}>
          {addTiles.map((tileProps) => (
            <AddPhotoTile key={tileProps.label} {...tileProps} style={styles.addTile} />
          ))}
        </View>
      )}
      {photoInput?.dialog}
      {viewer}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  spaced: { gap: SPACING.sm },
  list: { flexGrow: 0, flexShrink: 1, borderRadius: RADII.md },
  tile: { width: TILE_WIDTH, height: TILE_HEIGHT },
  placeholder: { borderRadius: RADII.md, backgroundColor: COLORS.photoBackground },
  separator: { width: SPACING.sm },
  count: { position: 'absolute', top: SPACING.xs, left: SPACING.xs, pointerEvents: 'none' },
  addTiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexBasis: SIZES.touchTarget,
    alignContent: 'stretch',
    gap: SPACING.sm,
    maxWidth: TILE_WIDTH + ITEM_WIDTH,
    height: TILE_HEIGHT,
  },
  addTile: { flexGrow: 1, flexBasis: SIZES.touchTarget },
});

export default PhotoStrip;
