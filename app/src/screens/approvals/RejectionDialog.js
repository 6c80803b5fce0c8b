import { useState } from 'react';

import FormErrorNotice from '../../components/feedback/FormErrorNotice.js';
import Notice from '../../components/feedback/Notice.js';
import TaskTypesField from '../../components/inputs/TaskTypesField.js';
import TextField from '../../components/inputs/TextField.js';
import ConfirmDialog from '../../components/overlays/ConfirmDialog.js';
import { useApprovals } from '../../hooks/useTeam.js';
import { getApprovalTexts } from './approvalTexts.js';
import { useDecision } from './useDecision.js';

/** Keeps what was entered while not `visible`, so that closing it by accident loses nothing. */
const RejectionDialog = ({ approval, visible, onClose }) => {
  const [reason, setReason] = useState('');
  const [reopenTasks, setReopenTasks] = useState([]);
  const decision = useDecision(approval, { onDecided: onClose });
  const isPending = useApprovals().some(({ id }) => id === approval.id);
  const isDecidedElsewhere = !isPending && !decision.isBusy;
  const { rejectionTitle, rejectionLabel, reasonHint } = getApprovalTexts(approval);

  const handleReasonChange = (text) => {
    setReason(text);
    decision.clearError();
  };

  return (
    <ConfirmDialog
      visible={visible}
      title={rejectionTitle}
      confirmLabel={rejectionLabel}
      busy={decision.isBusy}
      onConfirm={() => decision.run({ state: 'rejected', reason, reopenTasks })}
      onCancel={onClose}
      {...(isDecidedElsewhere && { footer: null })}
    >
      {isDecidedElsewhere ? (
        <Notice
          type="warning"
          title="Someone else got there first"
          message="This has already been decided or withdrawn, so your rejection wasn’t saved."
        />
      ) : (
        <FormErrorNotice action={decision} />
      )}
      {approval.kind === 'prep_signoff' && (
        <TaskTypesField
          label="Tasks to reopen"
          hint="Any that you pick go back to “To do”."
          value={reopenTasks}
          onChange={setReopenTasks}
        />
      )}
      <TextField
        multiline
        autoFocus
        label="Reason"
        hint={reasonHint}
        value={reason}
        error={decision.fieldErrors.reason}
        onChangeText={handleReasonChange}
      />
    </ConfirmDialog>
  );
};

export default RejectionDialog;
