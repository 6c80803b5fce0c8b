import { useCommands } from '../../../hooks/useCommands.js';
import { showErrorToast } from '../../../utils/toast.js';

/** Returns `updateTask(changes)`, which shows a refusal in a toast. */
export const useTaskUpdate = (task) => {
  const { submitCommand } = useCommands();

  return (changes) =>
    submitCommand('updateTask', task.vehicleId, { taskType: task.type, ...changes }).catch(
      showErrorToast,
    );
};
