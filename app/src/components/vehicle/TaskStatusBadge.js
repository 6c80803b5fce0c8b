import { TASK_STATUS_LABELS } from '@keyrail/domain/labels';

import { TASK_STATUS_TONES } from '../../constants/appearance.js';
import Badge from '../display/Badge.js';

const TaskStatusBadge = ({ status, ...badgeProps }) => (
  <Badge label={TASK_STATUS_LABELS[status]} tone={TASK_STATUS_TONES[status]} {...badgeProps} />
);

export default TaskStatusBadge;
