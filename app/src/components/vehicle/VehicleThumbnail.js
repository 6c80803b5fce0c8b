import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme.js';
import { useThumbnailSource } from '../../hooks/useImageSource.js';
import AuthenticatedImage from '../images/AuthenticatedImage.js';
import CarSilhouette from './CarSilhouette.js';

const CoverPhoto = ({ photoId }) => (
  <AuthenticatedImage source={useThumbnailSource(photoId)} style={StyleSheet.absoluteFill} />
);
const MemoizedCoverPhoto = memo(CoverPhoto);

/** The cover photo over the silhouette, which shows while the photo is absent or loading. */
const VehicleThumbnail = ({ vehicle: { colour, coverPhotoId }, size = 84 }) => (
  <View aria-hidden style={[styles.frame, { width: size }]}>
    <CarSilhouette colour={colour} />
    {coverPhotoId ? <MemoizedCoverPhoto photoId={coverPhotoId} /> : null}
  </View>
);

const styles = StyleSheet.create({
  // On the narrowest phones the thumbnail gives way to the plate and the key.
  frame: { maxWidth: '25%', aspectRatio: 1, overflow: 'hidden', borderRadius: RADII.md },
});

export default VehicleThumbnail;
