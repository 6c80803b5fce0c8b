import { TASK_TYPE_LABELS } from '@keyrail/domain/labels';
import { isTaskFinished } from '@keyrail/domain/tasks';
import { useState } from 'react';

import ConfirmDialog from '../../../components/overlays/ConfirmDialog.js';
import { useTaskUpdate } from './useTaskUpdate.js';

/**
 * `changeStatus(status)` applies at once, unless it would cancel an approved sign-off. Only a
 * manager can give that back, so `dialog` asks first.
 */
export const useTaskStatusChange = (vehicle, task) => {
  const updateTask = useTaskUpdate(task);
  const [unconfirmedStatus, setUnconfirmedStatus] = useState(null);

  const changeStatus = (status) => {
    const cancelsSignoff = vehicle.signedOffAt !== null && !isTaskFinished({ status });
    if (cancelsSignoff) setUnconfirmedStatus(status);
    else updateTask({ status });
  };

  const confirmStatus = () => {
    setUnconfirmedStatus(null);
    updateTask({ status: unconfirmedStatus });
  };

  const dialog = (
    <ConfirmDialog
      visible={unconfirmedStatus !== null}
      title={`Reopen ${TASK_TYPE_LABELS[task.type]}?`}
      message="This car is signed off. If you reopen a task, a manager will need to sign it off again."
      confirmLabel="Reopen"
      onConfirm={confirmStatus}
      onCancel={() => setUnconfirmedStatus(null)}
    />
  );

  return { changeStatus, dialog };
};
