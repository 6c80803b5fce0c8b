import { TASK_STATUSES } from '@keyrail/domain/constants';
import { TASK_STATUS_LABELS, TASK_TYPE_LABELS } from '@keyrail/domain/labels';
import { isLive } from '@keyrail/domain/vehicle';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Touchable from '../../../components/base/Touchable.js';
import SegmentedControl from '../../../components/inputs/SegmentedControl.js';
import OptionPicker from '../../../components/overlays/OptionPicker.js';
import TaskStatusBadge from '../../../components/vehicle/TaskStatusBadge.js';
import { TASK_STATUS_TONES } from '../../../constants/appearance.js';
import { RADII, SIZES } from '../../../constants/theme.js';
import { useTaskStatusChange } from './useTaskStatusChange.js';

const STATUS_ICONS = {
  todo: 'schedule',
  in_progress: 'play-arrow',
  done: 'check',
  not_needed: 'remove',
};
const STATUS_OPTIONS = TASK_STATUSES.map((status) => ({
  value: status,
  label: TASK_STATUS_LABELS[status],
  icon: STATUS_ICONS[status],
  tone: TASK_STATUS_TONES[status],
}));

/** A badge that opens the options in a sheet. It takes the props of SegmentedControl. */
const StatusPill = ({ label, options, value, onChange }) => {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`${label}: ${TASK_STATUS_LABELS[value]}`}
        highlightColor="transparent"
        onPress={() => setIsPickerOpen(true)}
        style={styles.pill}
      >
        <TaskStatusBadge status={value} size="large" trailingIcon="expand-more" />
      </Touchable>
      <OptionPicker
        visible={isPickerOpen}
        title={label}
        options={options}
        value={value}
        onSelect={(status) => status !== value && onChange(status)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
};

const STATUS_CONTROLS = { narrow: StatusPill, wide: SegmentedControl };

const TaskStatusControl = ({ vehicle, task, layout }) => {
  const { changeStatus, dialog } = useTaskStatusChange(vehicle, task);
  const Control = STATUS_CONTROLS[layout];
  if (!isLive(vehicle)) return <TaskStatusBadge status={task.status} size="large" />;

  return (
    <>
      <Control
        label={`${TASK_TYPE_LABELS[task.type]} status`}
        options={STATUS_OPTIONS}
        value={task.status}
        onChange={changeStatus}
      />
      {dialog}
    </>
  );
};

const styles = StyleSheet.create({
  pill: { justifyContent: 'center', minHeight: SIZES.touchTarget, borderRadius: RADII.pill },
});

export default TaskStatusControl;
