import { joinCaption } from '@keyrail/domain/formatting';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme.js';
import { useLocalPhotoSource, useThumbnailSource } from '../../hooks/useImageSource.js';
import Icon from '../base/Icon.js';
import Touchable from '../base/Touchable.js';
import Badge from '../display/Badge.js';
import ProgressBar from '../display/ProgressBar.js';
import AuthenticatedImage from '../images/AuthenticatedImage.js';
import { usePhotoRetry } from './usePhotoRetry.js';

export const UPLOAD_STATE_LABELS = {
  queued: 'Queued',
  uploading: 'Uploading',
  failed: 'Upload failed',
};

const UploadStatus = ({ photo: { uploadState, progress } }) => (
  <View style={styles.status}>
    {uploadState === 'queued' && <Badge label="Queued" icon="schedule" tone="charcoal" />}
    {uploadState === 'uploading' && (
      <>
        <Badge label={`${Math.round(progress * 100)}%`} icon="cloud-upload" tone="charcoal" />
        <ProgressBar label="Upload" value={progress} style={styles.progress} />
      </>
    )}
  </View>
);

const RetryButton = ({ photo }) => {
  const retry = usePhotoRetry(photo);

  return (
    <Touchable
      aria-label="Retry upload"
      highlightColor="transparent"
      onPress={retry.run}
      style={styles.retry}
    >
      <Badge label="Retry" icon="refresh" tone="red" />
    </Touchable>
  );
};

/** A thumbnail with its upload state. `style` gives its size. */
const PhotoTile = ({ photo, label, onPress, style }) => {
  const thumbnailSource = useThumbnailSource(photo.id);
  const capturedSource = useLocalPhotoSource(photo.fileName);

  return (
    <View style={style}>
      <Touchable
        aria-label={joinCaption([label, UPLOAD_STATE_LABELS[photo.uploadState]])}
        highlightColor={COLORS.photoGround}
        onPress={onPress}
        style={styles.frame}
      >
        <Icon name="image" color={COLORS.outline} />
        <AuthenticatedImage
          source={capturedSource ?? thumbnailSource}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {photo.uploadState === 'failed' ? (
        <RetryButton photo={photo} />
      ) : (
        <UploadStatus photo={photo} />
      )}
    </View>
  );
};

const OVERLAY_STYLE = {
  position: 'absolute',
  right: 0,
  bottom: 0,
  left: 0,
  alignItems: 'flex-start',
  padding: SPACING.xs,
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.md,
    backgroundColor: COLORS.photoBackground,
  },
  status: { ...OVERLAY_STYLE, gap: SPACING.xs, pointerEvents: 'none' },
  retry: { ...OVERLAY_STYLE, justifyContent: 'flex-end', minHeight: SIZES.touchTarget },
  progress: { alignSelf: 'stretch' },
});

export default PhotoTile;
