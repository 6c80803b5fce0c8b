import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import AddPhotoTile, { listAddPhotoTiles } from './AddPhotoTile.js';
import { formatPhotoPosition, getPhotoKey } from './photoList.js';
import PhotoTile from './PhotoTile.js';
import { usePhotoViewer } from './usePhotoViewer.js';

/**
 * Wrapping rows of a few photos, each of which opens the viewer. `photoInput`, a result of
 * usePhotoInput, adds the camera and library tiles. Other props go to PhotoViewer.
 */
const PhotoGrid = ({ photos, photoInput, columnCount = 4, ...viewerProps }) => {
  const { openViewer, viewer } = usePhotoViewer({ photos, ...viewerProps });
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` }];

  return (
    <View role="group" aria-label="Photos" style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={getPhotoKey(photo)} style={cellStyle}>
          <PhotoTile
            photo={photo}
            label={formatPhotoPosition(index, photos.length)}
            onPress={() => openViewer(index)}
            style={styles.tile}
          />
        </View>
      ))}
      {listAddPhotoTiles(photoInput).map((tileProps) => (
        <View key={tileProps.label} style={cellStyle}>
          <AddPhotoTile {...tileProps} style={styles.tile} />
        </View>
      ))}
      {photoInput?.dialog}
      {viewer}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: { width: '100%', aspectRatio: 1 },
});

export default PhotoGrid;
