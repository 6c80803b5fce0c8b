import { joinCaption } from '@keyrail/domain/formatting';
import { TASK_TYPE_LABELS } from '@keyrail/domain/labels';
import { parseTaskId } from '@keyrail/domain/tasks';
import { formatRelativeTime } from '@keyrail/domain/time';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme.js';
import { useNow } from '../../hooks/useNow.js';
import { useMemberNames } from '../../hooks/useTeam.js';
import Text from '../base/Text.js';
import Button from '../buttons/Button.js';
import { UPLOAD_STATE_LABELS } from './PhotoTile.js';
import { usePhotoRetry } from './usePhotoRetry.js';

/** Who took a vehicle's photo and when. A captured photo that is not queued yet has no caption. */
const PhotoCaption = ({ photo, denialReason }) => {
  const getMemberName = useMemberNames();
  const now = useNow();
  const retry = usePhotoRetry(photo);
  if (!photo.takenAt) return null;

  const caption = joinCaption([
    getMemberName(photo.takenBy),
    formatRelativeTime(photo.takenAt, now),
    photo.taskId && `${TASK_TYPE_LABELS[parseTaskId(photo.taskId).taskType]} task`,
    UPLOAD_STATE_LABELS[photo.uploadState],
  ]);
  const hint = photo.failureMessage ?? denialReason;

  return (
    <View style={styles.container}>
      <Text variant="label" color={COLORS.textOnDark} style={styles.text}>
        {caption}
      </Text>
      {hint && (
        <Text variant="caption" color={COLORS.borderStrong} style={styles.text}>
          {hint}
        </Text>
      )}
      {photo.uploadState === 'failed' && (
        <Button label="Retry upload" icon="refresh" size="small" onPress={retry.run} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs },
  text: { textAlign: 'center' },
});

export default PhotoCaption;
