import { formatRelativeTime } from '@keyrail/domain/time';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/base/Text.js';
import Touchable from '../../components/base/Touchable.js';
import IconTile from '../../components/display/IconTile.js';
import { TOPIC_APPEARANCES } from '../../constants/alertTopics.js';
import { COLORS, RADII, SPACING } from '../../constants/theme.js';

/** The kinds that their topic's icon would misdescribe. */
const KIND_APPEARANCES = {
  approval_requested: { icon: 'pending-actions', tone: 'amber' },
  approval_rejected: { icon: 'undo', tone: 'rose' },
  join_requested: { icon: 'person-add', tone: 'amber' },
};

const InboxRow = ({ notification, now, onOpen }) => {
  const { kind, topic, title, body, createdAt, isRead } = notification;
  const { icon, tone } = KIND_APPEARANCES[kind] ?? TOPIC_APPEARANCES[topic];
  const timeText = formatRelativeTime(createdAt, now);

  return (
    <Touchable
      aria-label={[!isRead && 'Unread', title, body, timeText].filter(Boolean).join(', ')}
      onPress={() => onOpen(notification)}
      style={styles.row}
    >
      <IconTile icon={icon} tone={isRead ? 'grey' : tone} />
      <View style={styles.text}>
        <Text variant={isRead ? 'detail' : 'label'} color={COLORS.text}>
          {title}
        </Text>
        <Text variant="detail" numberOfLines={3}>
          {body}
        </Text>
        <Text variant="caption" style={styles.time}>
          {timeText}
        </Text>
      </View>
      {!isRead && <View style={styles.unreadDot} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.gutter,
    padding: SPACING.gutter,
    borderRadius: RADII.md,
  },
  text: { flex: 1, gap: 2 },
  time: { textTransform: 'capitalize' },
  unreadDot: {
    width: 8,
    height: 8,
    marginTop: 6,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primary,
  },
});

export default InboxRow;
