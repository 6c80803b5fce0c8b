import { formatRelativeTime } from '@keyrail/domain/time';
import { StyleSheet } from 'react-native';

import Text from '../../components/base/Text.js';
import Button from '../../components/buttons/Button.js';
import Card from '../../components/display/Card.js';
import Divider from '../../components/display/Divider.js';
import Row from '../../components/layout/Row.js';
import { useNow } from '../../hooks/useNow.js';
import { useIsOffline } from '../../hooks/useSyncStatus.js';
import { useMemberNames, usePermission } from '../../hooks/useTeam.js';
import { showErrorToast } from '../../utils/toast.js';
import { getApprovalTexts } from './approvalTexts.js';
import { useDecision } from './useDecision.js';

/** Only a role with `permission` gets the buttons. Approving sends `approvalFields` too. */
const DecisionCard = ({ approval, permission, approvalFields, onReject, children }) => {
  const { isAllowed } = usePermission(permission);
  const getMemberName = useMemberNames();
  const now = useNow();
  const isOffline = useIsOffline();
  const decision = useDecision(approval, { onError: showErrorToast });
  const { requestedBy, createdAt } = approval;

  return (
    <Card role="group" aria-label={getApprovalTexts(approval).name}>
      {children}
      <Divider />
      <Text variant="detail">
        Requested by {getMemberName(requestedBy)}, {formatRelativeTime(createdAt, now)}
      </Text>
      {isAllowed && (
        <Row wrap>
          <Button
            label="Reject"
            variant="outline"
            disabled={isOffline || decision.isBusy}
            onPress={() => onReject(approval)}
            style={styles.rejectButton}
          />
          <Button
            label="Approve"
            icon="check"
            busy={decision.isBusy}
            disabled={isOffline}
            onPress={() => decision.run({ ...approvalFields, state: 'approved' })}
            style={styles.approveButton}
          />
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  rejectButton: { flexGrow: 1 },
  approveButton: { flexGrow: 3 },
});

export default DecisionCard;
