import { formatMakeAndModel, joinCaption } from '@keyrail/domain/formatting';
import { TASK_TYPE_LABELS } from '@keyrail/domain/labels';
import { listOpenTasks } from '@keyrail/domain/tasks';
import { formatAge, formatRelativeTime } from '@keyrail/domain/time';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/base/Text.js';
import Touchable from '../../components/base/Touchable.js';
import Row from '../../components/layout/Row.js';
import PlateAndKey from '../../components/vehicle/PlateAndKey.js';
import VehicleFlags from '../../components/vehicle/VehicleFlags.js';
import VehicleThumbnail from '../../components/vehicle/VehicleThumbnail.js';
import { COLORS, RADII, SPACING } from '../../constants/theme.js';
import { useOpenVehicle } from '../../hooks/useOpenVehicle.js';

const describeStatusTime = ({ status, statusChangedAt }, now) => {
  if (status === 'todo') return `Waiting ${formatAge(statusChangedAt, now)}`;
  return `${status === 'done' ? 'Done' : 'Started'} ${formatRelativeTime(statusChangedAt, now)}`;
};

const describeOtherOpenTasks = (vehicle, task) =>
  listOpenTasks(vehicle)
    .filter(({ type }) => type !== task.type)
    .map(({ type, status }) => `${TASK_TYPE_LABELS[type]}${status === 'todo' ? '' : ' (started)'}`)
    .join(', ');

/** The part of a task card that opens the vehicle. */
const TaskSummary = ({ vehicle, task, now, style }) => {
  const openVehicle = useOpenVehicle();
  const otherTasksText = describeOtherOpenTasks(vehicle, task);

  return (
    <Touchable onPress={() => openVehicle(vehicle.id)} style={[styles.summary, style]}>
      <Row gap={SPACING.gutter}>
        <VehicleThumbnail vehicle={vehicle} size={64} />
        <View style={styles.details}>
          <PlateAndKey vehicle={vehicle} />
          <Text variant="label" color={COLORS.text} numberOfLines={1}>
            {joinCaption([TASK_TYPE_LABELS[task.type], formatMakeAndModel(vehicle)])}
          </Text>
          <Text variant="detail">
            {joinCaption([describeStatusTime(task, now), vehicle.location])}
          </Text>
        </View>
      </Row>
      <VehicleFlags vehicle={vehicle} now={now}>
        {otherTasksText !== '' && (
          <Text variant="detail" color={COLORS.warning}>{`Also open: ${otherTasksText}`}</Text>
        )}
      </VehicleFlags>
      {vehicle.signoffRejection && (
        <Text
          variant="detail"
          color={COLORS.error}
          numberOfLines={3}
        >{`Sent back: ${vehicle.signoffRejection}`}</Text>
      )}
      {task.note && (
        <Text variant="detail" color={COLORS.text} numberOfLines={3}>
          {task.note}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, borderRadius: RADII.md },
  details: { flex: 1, gap: 2 },
});

export default TaskSummary;
