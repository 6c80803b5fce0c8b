import { joinCaption } from '@keyrail/domain/formatting';
import { describeEvent } from '@keyrail/domain/history';
import { formatRelativeTime } from '@keyrail/domain/time';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '../../../components/base/Text.js';
import Badge from '../../../components/display/Badge.js';
import ClampedText from '../../../components/display/ClampedText.js';
import IconTile from '../../../components/display/IconTile.js';
import { TASK_TYPE_ICONS } from '../../../constants/appearance.js';
import { COLORS, RADII, SPACING } from '../../../constants/theme.js';
import { useMemberNames } from '../../../hooks/useTeam.js';
import { isMessageEvent } from './timelineEvents.js';

const EVENT_ICONS = {
  checked_in: 'login',
  edited: 'edit',
  stage_changed: 'swap-horiz',
  key_set: 'vpn-key',
  key_holder_changed: 'vpn-key',
  photo_added: 'image',
  photo_removed: 'hide-image',
  signoff: 'verified',
  comment: 'chat-bubble-outline',
};
const FIELD_ICONS = { location: 'place', neededBy: 'event', mileage: 'speed' };

const getEventIcon = ({ type, details }) =>
  FIELD_ICONS[details.field] ?? EVENT_ICONS[type] ?? TASK_TYPE_ICONS[details.taskType] ?? 'history';

const TimelineEntry = ({ event, now }) => {
  const getMemberName = useMemberNames();
  const { title, body } = describeEvent(event, getMemberName);

  return (
    <View role="listitem" style={styles.entry}>
      <IconTile icon={getEventIcon(event)} tone={isMessageEvent(event) ? 'blue' : 'grey'} />
      <View style={styles.content}>
        <Text style={event.isOvertaken && styles.overtaken}>{title}</Text>
        <View style={styles.caption}>
          <Text variant="detail">
            {joinCaption([getMemberName(event.actorId), formatRelativeTime(event.at, now)])}
          </Text>
          {event.isUnsent && <Badge label="Not sent yet" icon="cloud-upload" />}
          {event.isOvertaken && <Badge label="Overtaken by a later change" tone="amber" />}
        </View>
        {body && (
          <View style={styles.body}>
            <ClampedText text={body} variant="detail" color={COLORS.text} />
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACING.gutter },
  content: { flex: 1 },
  overtaken: { color: COLORS.textMuted, textDecorationLine: 'line-through' },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  body: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: COLORS.surfaceMuted,
  },
});

export default memo(TimelineEntry);
