import { formatNumber, joinCaption } from '@keyrail/domain/formatting';
import { formatUkDate } from '@keyrail/domain/time';
import { isLive } from '@keyrail/domain/vehicle';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme.js';
import { formatImportedDetails, getImportedChassis } from '../../utils/importRows.js';
import { formatVehicleName } from '../../utils/vehicleCaption.js';
import Text from '../base/Text.js';
import Badge from '../display/Badge.js';
import Row from '../layout/Row.js';
import KeyTag from '../vehicle/KeyTag.js';
import NumberPlate from '../vehicle/NumberPlate.js';
import StageBadge from '../vehicle/StageBadge.js';
import RowProblems from './RowProblems.js';

/** Each key is also the name of the column's style. */
const HEADINGS = {
  line: 'Line',
  plate: 'Car',
  details: 'Details',
  mileage: 'Mileage',
  key: 'Key',
  stage: 'Stage',
  arrived: 'Arrived',
  notes: 'Notes',
};

export const PreviewTableHeader = () => (
  <Row gap={SPACING.gutter} style={styles.header}>
    {Object.entries(HEADINGS).map(([column, heading]) => (
      <Text key={column} variant="label" color={COLORS.textOnDark} style={styles[column]}>
        {heading}
      </Text>
    ))}
  </Row>
);

const TextCell = (textProps) => (
  <Text variant="detail" color={COLORS.textSecondary} {...textProps} />
);

const VehicleCells = ({ vehicle }) => {
  const caption = joinCaption([formatImportedDetails(vehicle), getImportedChassis(vehicle)]);

  return (
    <>
      <NumberPlate vehicle={vehicle} style={styles.plate} />
      <View style={styles.details}>
        <Text variant="label" color={COLORS.text}>
          {formatVehicleName(vehicle)}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      <TextCell style={styles.mileage}>
        {vehicle.mileage === null ? 'Not recorded' : formatNumber(vehicle.mileage)}
      </TextCell>
      <Row style={styles.key}>{isLive(vehicle) && <KeyTag keyNumber={vehicle.keyNumber} />}</Row>
      <Row style={styles.stage}>
        <StageBadge stage={vehicle.stage} />
      </Row>
      <TextCell style={styles.arrived}>{formatUkDate(vehicle.createdAt)}</TextCell>
      <TextCell numberOfLines={3} style={styles.notes}>
        {vehicle.conditionNotes}
      </TextCell>
    </>
  );
};

const SkippedCells = ({ text }) => (
  <>
    <Row style={styles.plate}>
      <Badge label="Skipped" tone="grey" />
    </Row>
    <Text variant="detail" numberOfLines={1} style={styles.details}>
      {text}
    </Text>
  </>
);

const PreviewTableRow = ({ row }) => (
  <View accessible style={styles.row}>
    <Row gap={SPACING.gutter}>
      <Text variant="detail" style={styles.line}>
        {row.line}
      </Text>
      {row.vehicle ? <VehicleCells vehicle={row.vehicle} /> : <SkippedCells text={row.text} />}
    </Row>
    {row.problems.length > 0 && (
      <View style={styles.problems}>
        <RowProblems row={row} />
      </View>
    )}
  </View>
);

const LINE_WIDTH = 48;
const PLATE_WIDTH = 120;

const styles = StyleSheet.create({
  header: {
    paddingVertical: SPACING.gutter,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: COLORS.charcoal,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    backgroundColor: COLORS.charcoal,
  },
  row: {
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 54,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  line: { width: LINE_WIDTH },
  plate: { width: PLATE_WIDTH },
  details: { flex: 1 },
  mileage: {
    width: 104,
    paddingRight: SPACING.gutter,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
  key: { width: 88 },
  stage: { width: 80 },
  arrived: { width: 96 },
  notes: { flex: 1 },
  problems: { marginLeft: LINE_WIDTH + PLATE_WIDTH + 2 * SPACING.gutter },
});

export default PreviewTableRow;
