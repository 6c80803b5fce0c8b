import { TASK_TYPE_LABELS } from '@keyrail/domain/labels';
import { StyleSheet, View } from 'react-native';

import ClampedText from '../../components/display/ClampedText.js';
import ListRow from '../../components/display/ListRow.js';
import PhotoStrip from '../../components/photos/PhotoStrip.js';
import TaskIcon from '../../components/vehicle/TaskIcon.js';
import TaskStatusBadge from '../../components/vehicle/TaskStatusBadge.js';
import { COLORS, SPACING } from '../../constants/theme.js';
import { useNow } from '../../hooks/useNow.js';
import { useMemberNames } from '../../hooks/useTeam.js';
import { formatTaskCaption } from '../vehicle/prep/taskCaption.js';

const ICON_SIZE = 36;

const TaskOutcome = ({ task, photos }) => {
  const getMemberName = useMemberNames();
  const now = useNow();
  const label = TASK_TYPE_LABELS[task.type];
  const hasNoteOrPhotos = Boolean(task.note) || photos.length > 0;

  return (
    <View role="group" aria-label={`${label} outcome`}>
      <ListRow
        leading={<TaskIcon task={task} size={ICON_SIZE} />}
        title={label}
        subtitle={formatTaskCaption(task, { getMemberName, now, layout: 'narrow' })}
        trailing={<TaskStatusBadge status={task.status} />}
      />
      {hasNoteOrPhotos && (
        <View style={styles.evidence}>
          {task.note ? (
            <ClampedText text={task.note} variant="detail" color={COLORS.textSecondary} />
          ) : null}
          {photos.length > 0 && <PhotoStrip photos={photos} label={`${label} gallery`} />}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  evidence: { gap: SPACING.sm, marginBottom: SPACING.sm, marginLeft: ICON_SIZE + SPACING.gutter },
});

export default TaskOutcome;
