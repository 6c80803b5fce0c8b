import { formatRelativeTime } from '@keyrail/domain/time';
import { findPendingApproval, getSignoffBlocker, isLive } from '@keyrail/domain/vehicle';

import Button from '../../../components/buttons/Button.js';
import Notice from '../../../components/feedback/Notice.js';
import { useAction } from '../../../hooks/useAction.js';
import { useNow } from '../../../hooks/useNow.js';
import { useServerRequest } from '../../../hooks/useServerRequest.js';
import { useIsOffline } from '../../../hooks/useSyncStatus.js';
import { useMemberNames, usePermission } from '../../../hooks/useTeam.js';
import { showErrorToast, showToast } from '../../../utils/toast.js';
import ReviewButton from '../ReviewButton.js';

const OFFLINE_REASON = 'Requesting sign-off needs a connection.';

const RequestSignoffButton = ({ vehicle }) => {
  const { request } = useServerRequest();
  const isOffline = useIsOffline();

  const requestSignoff = async () => {
    const data = { kind: 'prep_signoff', targetId: vehicle.id };
    await request({ method: 'post', url: '/approvals', data });
    showToast('Sign-off requested');
  };
  const signoffRequest = useAction(requestSignoff, { onError: showErrorToast });
  const disabledReason = getSignoffBlocker(vehicle) ?? (isOffline ? OFFLINE_REASON : null);

  return (
    <Button
      label="Request sign-off"
      icon="verified"
      variant={disabledReason ? 'outline' : 'dark'}
      size="small"
      disabledReason={disabledReason}
      busy={signoffRequest.isBusy}
      onPress={signoffRequest.run}
    />
  );
};

const SignoffPanel = ({ vehicle }) => {
  const getMemberName = useMemberNames();
  const now = useNow();
  const { isAllowed: canDecide } = usePermission('decideSignoff');
  const pendingSignoff = findPendingApproval(vehicle, 'prep_signoff');

  if (vehicle.signedOffAt !== null) {
    return (
      <Notice type="success" title={`Signed off ${formatRelativeTime(vehicle.signedOffAt, now)}`} />
    );
  }

  if (pendingSignoff) {
    const { requestedBy, createdAt } = pendingSignoff;
    return (
      <Notice
        icon="hourglass-top"
        title="Waiting for a manager’s sign-off"
        message={`Requested by ${getMemberName(requestedBy)}, ${formatRelativeTime(createdAt, now)}`}
      >
        {canDecide && <ReviewButton label="Review sign-off" />}
      </Notice>
    );
  }

  return (
    <>
      {vehicle.signoffRejection !== null && (
        <Notice type="error" title="Sign-off was rejected" message={vehicle.signoffRejection} />
      )}
      {isLive(vehicle) && <RequestSignoffButton vehicle={vehicle} />}
    </>
  );
};

export default SignoffPanel;
