import { TASK_STATUS_TONES, TASK_TYPE_ICONS } from '../../constants/appearance.js';
import IconTile from '../display/IconTile.js';

/** The icon of the task's type, in the colour of its status. */
const TaskIcon = ({ task: { type, status }, size }) => (
  <IconTile
    icon={TASK_TYPE_ICONS[type]}
    tone={TASK_STATUS_TONES[status]}
    shape="square"
    size={size}
  />
);

export default TaskIcon;
