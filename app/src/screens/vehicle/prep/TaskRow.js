import { formatCount } from '@keyrail/domain/formatting';
import { TASK_TYPE_LABELS } from '@keyrail/domain/labels';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/base/Icon.js';
import Text from '../../../components/base/Text.js';
import Touchable from '../../../components/base/Touchable.js';
import Row from '../../../components/layout/Row.js';
import TaskIcon from '../../../components/vehicle/TaskIcon.js';
import { COLORS, RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMemberNames } from '../../../hooks/useTeam.js';
import { formatTaskCaption } from './taskCaption.js';
import TaskPanel from './TaskPanel.js';
import TaskStatusControl from './TaskStatusControl.js';

/** A task and its status. Its title expands the assignee, the note and the photos. */
const TaskRow = ({ vehicle, task, photos, layout }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const caption = formatTaskCaption(task, useMemberNames(), useNow());
  const label = TASK_TYPE_LABELS[task.type];

  return (
    <View role="group" aria-label={`${label} task`}>
      <Row wrap gap={SPACING.xs} style={styles.row}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.summary}
        >
          <TaskIcon task={task} />
          <View style={styles.text}>
            <Row wrap gap={SPACING.xs}>
              <Text variant="bodyStrong">{label}</Text>
              {photos.length > 0 && (
                <Text variant="caption">{formatCount(photos.length, 'photo')}</Text>
              )}
              <Icon
                name={isExpanded ? 'expand-less' : 'chevron-right'}
                size={18}
                color={COLORS.outline}
              />
            </Row>
            {caption ? <Text variant="detail">{caption}</Text> : null}
            {task.note && !isExpanded ? (
              <Text variant="detail" color={COLORS.textSecondary} numberOfLines={1}>
                {task.note}
              </Text>
            ) : null}
          </View>
        </Touchable>
        <TaskStatusControl vehicle={vehicle} task={task} layout={layout} />
      </Row>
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
});

export default TaskRow;
