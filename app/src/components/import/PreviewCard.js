import { formatMileage, joinCaption } from '@keyrail/domain/formatting';
import { formatUkDate } from '@keyrail/domain/time';
import { isLive } from '@keyrail/domain/vehicle';
import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme.js';
import { formatImportedDetails, getImportedChassis } from '../../utils/importRows.js';
import { formatVehicleName } from '../../utils/vehicleCaption.js';
import Text from '../base/Text.js';
import Badge from '../display/Badge.js';
import Card from '../display/Card.js';
import Row from '../layout/Row.js';
import KeyTag from '../vehicle/KeyTag.js';
import NumberPlate from '../vehicle/NumberPlate.js';
import StageBadge from '../vehicle/StageBadge.js';
import RowProblems from './RowProblems.js';

const VehicleContent = ({ row: { line, vehicle } }) => (
  <>
    <Row wrap>
      <NumberPlate vehicle={vehicle} style={styles.title} />
      <StageBadge stage={vehicle.stage} />
      {isLive(vehicle) && <KeyTag keyNumber={vehicle.keyNumber} />}
    </Row>
    <Text variant="section">{formatVehicleName(vehicle)}</Text>
    <Text variant="detail">
      {joinCaption([
        formatImportedDetails(vehicle),
        formatMileage(vehicle.mileage),
        getImportedChassis(vehicle),
      ])}
    </Text>
    {vehicle.conditionNotes ? (
      <Text variant="detail" color={COLORS.textSecondary} numberOfLines={3}>
        {vehicle.conditionNotes}
      </Text>
    ) : null}
    <Text variant="caption">
      {joinCaption([`Line ${line}`, `Arrived ${formatUkDate(vehicle.createdAt)}`])}
    </Text>
  </>
);

const SkippedContent = ({ row: { line, text } }) => (
  <>
    <Row>
      <Text variant="section" style={styles.title}>
        Line {line}
      </Text>
      <Badge label="Skipped" tone="grey" />
    </Row>
    <Text variant="detail" numberOfLines={2}>
      {text}
    </Text>
  </>
);

const PreviewCard = ({ row }) => (
  <Card accessible style={styles.card}>
    {row.vehicle ? <VehicleContent row={row} /> : <SkippedContent row={row} />}
    <RowProblems row={row} />
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, marginBottom: SPACING.sm, padding: SPACING.gutter },
  title: { flexGrow: 1 },
});

export default PreviewCard;
