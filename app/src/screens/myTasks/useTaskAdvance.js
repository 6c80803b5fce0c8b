import { summarizeTaskStatus } from '@keyrail/domain/commands/summaries';
import { findTask, getNextTaskStatus } from '@keyrail/domain/tasks';
import { useCallback, useEffect, useState } from 'react';

import { useCommands } from '../../hooks/useCommands.js';
import { formatPlateText } from '../../utils/plateText.js';
import { showErrorToast, showToast } from '../../utils/toast.js';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * `advanceTask(task)` moves a task to its next status and offers Undo. That reorders the list, so
 * the list ignores touches while `isReordering`: a double tap would reach a different button.
 */
export const useTaskAdvance = () => {
  const { submitCommand } = useCommands();
  const [isReordering, setIsReordering] = useState(false);

  useEffect(() => {
    if (!isReordering) return undefined;
    const timer = setTimeout(() => setIsReordering(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isReordering]);

  const advanceTask = useCallback(
    (task) => {
      const status = getNextTaskStatus(task);
      const updateTask = (changes) =>
        submitCommand('updateTask', task.vehicleId, { taskType: task.type, ...changes });

      const offerUndo = (vehicle) => {
        const wasTaken = findTask(vehicle, task.type).assignee !== task.assignee;
        const undoChanges = { status: task.status, ...(wasTaken && { assignee: task.assignee }) };
        showToast(`${summarizeTaskStatus(task, status)} on ${formatPlateText(vehicle)}`, {
          action: { label: 'Undo', onPress: () => updateTask(undoChanges).catch(showErrorToast) },
        });
      };

      setIsReordering(true);
      updateTask({ status }).then(offerUndo, showErrorToast);
    },
    [submitCommand],
  );

  return { advanceTask, isReordering };
};
