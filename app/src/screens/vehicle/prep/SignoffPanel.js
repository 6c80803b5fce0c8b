import { formatRelativeTime } from '@keyrail/domain/time';
import { findPendingApproval, getSignoffBlocker, isLive } from '@keyrail/domain/vehicle';
import { useId } from 'react';
import { StyleSheet } from 'react-native';

import Text from '../../../components/base/Text.js';
import Button from '../../../components/buttons/Button.js';
import Notice from '../../../components/feedback/Notice.js';
import Row from '../../../components/layout/Row.js';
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
  const reasonId = useId();

  const requestSignoff = async () => {
    const data = { kind: 'prep_signoff', targetId: vehicle.id };
    await request({ method: 'post', url: '/approvals', data });
    showToast('Sign-off requested');
  };
  const signoffRequest = useAction(requestSignoff, { onError: showErrorToast });
  const disabledReason = getSignoffBlocker(vehicle) ?? (isOffline ? OFFLINE_REASON : null);

  return (
    <Row wrap style={styles.request}>
      <Text id={reasonId} variant="caption" style={styles.reason}>
        {disabledReason ?? 'Ask again once it’s put right.'}
      </Text>
      <Button
        label="Request sign-off"
        variant={disabledReason ? 'outline' : 'dark'}
        size="small"
        aria-describedby={reasonId}
        disabled={disabledReason !== null}
        busy={signoffRequest.isBusy}
        onPress={signoffRequest.run}
      />
    </Row>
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

const styles = StyleSheet.create({
  request: { justifyContent: 'flex-end' },
  reason: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});

export default SignoffPanel;
