import { MEMBERSHIP_STATE_LABELS, ROLE_LABELS, TASK_TYPE_LABELS } from '@keyrail/domain/labels';
import { isApprovedMember } from '@keyrail/domain/members';
import { StyleSheet } from 'react-native';

import Icon from '../../components/base/Icon.js';
import Text from '../../components/base/Text.js';
import Badge from '../../components/display/Badge.js';
import Card from '../../components/display/Card.js';
import Row from '../../components/layout/Row.js';
import MemberSummary from '../../components/people/MemberSummary.js';
import { TASK_TYPE_ICONS } from '../../constants/appearance.js';
import { COLORS, SPACING } from '../../constants/theme.js';
import { useCurrentMember } from '../../hooks/useTeam.js';

const STATE_TONES = { pending: 'amber', active: 'green', suspended: 'rose', rejected: 'grey' };

const MemberCard = ({ member, onPress }) => {
  const currentMember = useCurrentMember();
  const { role, state, trades, rejectionReason } = member;

  return (
    <Card onPress={onPress} style={styles.card}>
      <MemberSummary
        member={member}
        trailing={onPress && <Icon name="chevron-right" color={COLORS.textMuted} />}
      >
        <Row wrap gap={SPACING.xs} style={styles.detail}>
          {isApprovedMember(member) && <Badge label={ROLE_LABELS[role]} tone="blue" />}
          <Badge label={MEMBERSHIP_STATE_LABELS[state]} tone={STATE_TONES[state]} />
          {trades.map((trade) => (
            <Badge key={trade} label={TASK_TYPE_LABELS[trade]} icon={TASK_TYPE_ICONS[trade]} />
          ))}
          {member.id === currentMember.id && <Badge label="You" tone="charcoal" />}
          {state === 'pending' && <Text variant="caption">Decide in Approvals</Text>}
        </Row>
        {state === 'rejected' && (
          <Text variant="caption" numberOfLines={2} style={styles.detail}>
            {rejectionReason}
          </Text>
        )}
      </MemberSummary>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.gutter },
  detail: { marginTop: SPACING.xs },
});

export default MemberCard;
