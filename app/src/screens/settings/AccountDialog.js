import { formatCount } from '@keyrail/domain/formatting';

import FormErrorNotice from '../../components/feedback/FormErrorNotice.js';
import Notice from '../../components/feedback/Notice.js';
import ConfirmDialog from '../../components/overlays/ConfirmDialog.js';
import { useAction } from '../../hooks/useAction.js';
import { useSessionActions } from '../../hooks/useSession.js';
import { useUnsentCount } from '../../hooks/useSyncStatus.js';

const UNSENT_WORK_KEPT = 'Unsent work stays on this device until you sign in here again.';

const TEXTS_BY_ACTION = {
  signOut: {
    title: 'Sign out before your work is sent?',
    unsentWarning: UNSENT_WORK_KEPT,
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
  },
  signOutEverywhere: {
    title: 'Sign out everywhere?',
    message: 'You’ll be signed out on every phone, tablet and computer, including this one.',
    unsentWarning: UNSENT_WORK_KEPT,
    confirmLabel: 'Sign out everywhere',
  },
  deleteAccount: {
    title: 'Delete your account?',
    message:
      'Your name and email address are removed, and your open tasks go back to the team. ' +
      'History keeps what you did under “Former member”. This can’t be undone.',
    unsentWarning: 'Unsent work is deleted with your account.',
    confirmLabel: 'Delete my account',
  },
};

/** Confirms and runs the session action `actionName`. Success unmounts it with the workspace. */
const AccountDialog = ({ actionName, onClose }) => {
  const unsentCount = useUnsentCount();
  const action = useAction(useSessionActions()[actionName]);
  const { unsentWarning, ...dialogTexts } = TEXTS_BY_ACTION[actionName];

  return (
    <ConfirmDialog {...dialogTexts} busy={action.isBusy} onConfirm={action.run} onCancel={onClose}>
      {unsentCount > 0 && (
        <Notice
          type="warning"
          title={`You have ${formatCount(unsentCount, 'unsent change')}`}
          message={unsentWarning}
        />
      )}
      <FormErrorNotice action={action} />
    </ConfirmDialog>
  );
};

export default AccountDialog;
