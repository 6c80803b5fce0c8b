import { TASK_TYPE_LABELS } from '@keyrail/domain/labels';

import { useCommands } from '../../hooks/useCommands.js';
import { formatPlateText } from '../../utils/plateText.js';
import MessageSheet from '../comments/MessageSheet.js';

const TaskNoteSheet = ({ vehicle, task, onClose }) => {
  const { submitCommand } = useCommands();

  return (
    <MessageSheet
      title={`${TASK_TYPE_LABELS[task.type]} on ${formatPlateText(vehicle)}`}
      subtitle={
        vehicle.areNotesMissing && 'Any earlier note isn’t on this device. This will replace it.'
      }
      label="Note"
      saveLabel="Save note"
      initialText={task.note ?? ''}
      onSave={({ text, mentions }) =>
        submitCommand('updateTask', vehicle.id, { taskType: task.type, note: text, mentions })
      }
      onClose={onClose}
    />
  );
};

export default TaskNoteSheet;
