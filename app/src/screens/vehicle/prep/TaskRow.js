import { formatCount } from '@keyrail/domain/formatting';
import { TASK_TYPE_LABELS } from '@keyrail/domain/labels';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/base/Icon.js';
import Text from '../../../components/base/Text.js';
import Touchable from '../../../components/base/Touchable.js';
import Badge from '../../../components/display/Badge.js';
import Row from '../../../components/layout/Row.js';
import TaskIcon from '../../../components/vehicle/TaskIcon.js';
import { COLORS, RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMemberNames } from '../../../hooks/useTeam.js';
import { formatTaskCaption } from './taskCaption.js';
import TaskPanel from './TaskPanel.js';
import TaskStatusControl from './TaskStatusControl.js';

const ICON_SIZE = 36;

/** A task and its status. Its title expands the assignee, the note and the photos. */
const TaskRow = ({ vehicle, task, photos, layout }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const getMemberName = useMemberNames();
  const now = useNow();
  const caption = formatTaskCaption(task, { getMemberName, now, layout });
  const label = TASK_TYPE_LABELS[task.type];

  return (
    <View role="group" aria-label={`${label} task`}>
      <Row wrap gap={SPACING.xs} style={styles.row}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.summary}
        >
          <TaskIcon task={task} size={ICON_SIZE} />
          <View style={styles.text}>
            <Row wrap gap={SPACING.xs}>
              <Text variant="bodyStrong">{label}</Text>
              {photos.length > 0 && (
                <Badge
                  role="img"
                  aria-label={formatCount(photos.length, 'photo')}
                  icon="image"
                  label={photos.length}
                />
              )}
              <Icon
                name={isExpanded ? 'expand-less' : 'chevron-right'}
                size={18}
                color={COLORS.outline}
              />
            </Row>
            {caption ? (
              <Text variant="detail" numberOfLines={1}>
                {caption}
              </Text>
            ) : null}
          </View>
        </Touchable>
        <TaskStatusControl vehicle={vehicle} task={task} layout={layout} />
      </Row>
      {task.note && !isExpanded ? (
        <Text variant="detail" color={COLORS.textSecondary} numberOfLines={2} style={styles.note}>
          {task.note}
        </Text>
      ) : null}
      {isExpanded && <TaskPanel vehicle={vehicle} task={task} photos={photos} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', paddingVertical: 2 },
  summary: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    alignItems: 'center',
    gap: SPACING.gutter,
    minHeight: SIZES.control,
    marginLeft: -SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.md,
  },
  text: { flex: 1 },
  note: {
    marginTop: -SPACING.xs,
    marginBottom: SPACING.xs,
    marginLeft: ICON_SIZE + SPACING.gutter,
  },
});

export default TaskRow;
