import { TASK_TYPE_LABELS } from '@keyrail/domain/labels';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../components/buttons/Button.js';
import IconButton from '../../components/buttons/IconButton.js';
import Card from '../../components/display/Card.js';
import Row from '../../components/layout/Row.js';
import { useVehiclePhotoInput } from '../../components/photos/useVehiclePhotoInput.js';
import { SPACING } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import { formatPlateText } from '../../utils/plateText.js';
import TaskSummary from './TaskSummary.js';

const ADVANCE_BUTTONS = {
  todo: { label: 'Start', icon: 'play-arrow', variant: 'dark' },
  in_progress: { label: 'Mark done', icon: 'check', variant: 'primary' },
  done: { label: 'Done', icon: 'done-all', variant: 'outline', disabled: true },
};

const TaskCard = ({ vehicle, task, now, onAdvance, onEditNote }) => {
  const { isPhone } = useBreakpoint();
  const photoInput = useVehiclePhotoInput(vehicle, task.type);

  return (
    <Card
      role="group"
      aria-label={`${TASK_TYPE_LABELS[task.type]} on ${formatPlateText(vehicle)}`}
      style={[styles.card, !isPhone && styles.wideCard]}
    >
      <TaskSummary vehicle={vehicle} task={task} now={now} style={!isPhone && styles.fill} />
      <Row style={!isPhone && styles.wideActions}>
        <Button
          {...ADVANCE_BUTTONS[task.status]}
          onPress={() => onAdvance(task)}
          style={styles.fill}
        />
        <IconButton
          icon="add-a-photo"
          label="Take a photo"
          variant="outline"
          busy={photoInput.isBusy}
          onPress={() => photoInput.takePhoto()}
        />
        <IconButton
          icon="notes"
          label={task.note ? 'Edit note' : 'Add note'}
          variant="outline"
          onPress={() => onEditNote({ vehicle, task })}
        />
      </Row>
      {photoInput.dialog}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.gutter, padding: SPACING.gutter },
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  wideActions: { width: 300 },
  fill: { flex: 1 },
});

export default memo(TaskCard);
