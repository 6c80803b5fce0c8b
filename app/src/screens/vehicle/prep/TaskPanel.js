import { TASK_TYPE_LABELS } from '@keyrail/domain/labels';
import { isLive } from '@keyrail/domain/vehicle';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '../../../components/base/Text.js';
import Button from '../../../components/buttons/Button.js';
import ClampedText from '../../../components/display/ClampedText.js';
import Row from '../../../components/layout/Row.js';
import VehiclePhotos from '../../../components/photos/VehiclePhotos.js';
import TaskNoteSheet from '../../../components/tasks/TaskNoteSheet.js';
import { COLORS, RADII, SPACING } from '../../../constants/theme.js';
import AssigneeControl from './AssigneeControl.js';

const TaskPanel = ({ vehicle, task, photos }) => {
  const [isEditingNote, setIsEditingNote] = useState(false);
  const isEditable = isLive(vehicle);

  return (
    <View style={styles.panel}>
      {task.note ? <ClampedText text={task.note} /> : null}
      {!task.note && !isEditable && <Text variant="detail">No note.</Text>}
      {isEditable && (
        <Row wrap style={styles.actions}>
          <AssigneeControl task={task} />
          <Button
            label={task.note ? 'Edit note' : 'Add note'}
            icon="notes"
            variant="outline"
            size="small"
            onPress={() => setIsEditingNote(true)}
          />
        </Row>
      )}
      {(isEditable || photos.length > 0) && (
        <VehiclePhotos
          vehicle={vehicle}
          photos={photos}
          taskType={task.type}
          label={`${TASK_TYPE_LABELS[task.type]} gallery`}
        />
      )}
      {isEditingNote && (
        <TaskNoteSheet vehicle={vehicle} task={task} onClose={() => setIsEditingNote(false)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.gutter,
    marginBottom: SPACING.sm,
    padding: SPACING.gutter,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.control,
    backgroundColor: COLORS.page,
  },
  actions: { alignItems: 'flex-start' },
});

export default TaskPanel;
