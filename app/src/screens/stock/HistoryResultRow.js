import { joinCaption } from '@keyrail/domain/formatting';
import { describeEvent } from '@keyrail/domain/history';
import { formatRelativeTime } from '@keyrail/domain/time';
import { StyleSheet } from 'react-native';

import Text from '../../components/base/Text.js';
import Card from '../../components/display/Card.js';
import Row from '../../components/layout/Row.js';
import NumberPlate from '../../components/vehicle/NumberPlate.js';
import StageBadge from '../../components/vehicle/StageBadge.js';
import { COLORS, SPACING } from '../../constants/theme.js';
import { useMemberNames } from '../../hooks/useTeam.js';
import { buildExcerpt } from '../../utils/excerpt.js';
import { formatVehicleName } from '../../utils/vehicleCaption.js';

const HistoryResultRow = ({ event, query, now, onOpen }) => {
  const getMemberName = useMemberNames();
  const { title, body } = describeEvent(event, getMemberName);
  const { before, match, after } = buildExcerpt(body ?? title, query);
  const { vehicle } = event;

  return (
    <Card onPress={() => onOpen(vehicle.id)} style={styles.card}>
      <Row>
        <NumberPlate vehicle={vehicle} />
        <Text variant="label" color={COLORS.text} numberOfLines={1} style={styles.name}>
          {formatVehicleName(vehicle)}
        </Text>
        <StageBadge stage={vehicle.stage} />
      </Row>
      <Text variant="detail" color={COLORS.text} numberOfLines={3}>
        {body ? `${title}: ${before}` : before}
        <Text variant="label" color={COLORS.text}>
          {match}
        </Text>
        {after}
      </Text>
      <Text variant="caption">
        {joinCaption([getMemberName(event.actorId), formatRelativeTime(event.at, now)])}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, marginBottom: SPACING.sm, padding: SPACING.gutter },
  name: { flex: 1 },
});

export default HistoryResultRow;
