import { formatMileage, joinCaption } from '@keyrail/domain/formatting';
import { FIELD_LABELS } from '@keyrail/domain/labels';
import { formatStockAge, formatRelativeTime } from '@keyrail/domain/time';
import { StyleSheet, View } from 'react-native';

import Text from '../../../components/base/Text.js';
import Card from '../../../components/display/Card.js';
import ClampedText from '../../../components/display/ClampedText.js';
import Divider from '../../../components/display/Divider.js';
import Row from '../../../components/layout/Row.js';
import { COLORS, SPACING } from '../../../constants/theme.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMemberNames } from '../../../hooks/useTeam.js';

const listDetailRows = (vehicle, getMemberName, now) => {
  const { vin, lastSix, mileage, createdAt, createdBy, archivedAt, importedStage } = vehicle;
  return [
    { label: FIELD_LABELS.vin, value: vin ?? 'Not recorded' },
    { label: FIELD_LABELS.lastSix, value: vin ? null : lastSix },
    {
      label: FIELD_LABELS.mileage,
      value: mileage === null ? 'Not recorded' : formatMileage(mileage),
    },
    {
      label: archivedAt ? 'Was in stock for' : 'In stock for',
      value: formatStockAge({ createdAt, archivedAt }, now),
    },
    {
      label: importedStage ? 'Arrived' : 'Checked in',
      value: joinCaption([
        !importedStage && getMemberName(createdBy),
        formatRelativeTime(createdAt, now),
      ]),
    },
  ].filter(({ value }) => value !== null);
};

const ConditionNotes = ({ vehicle: { conditionNotes, areNotesMissing } }) => {
  if (areNotesMissing) return <Text variant="detail">The notes need a connection.</Text>;
  if (!conditionNotes) return <Text variant="detail">None recorded.</Text>;
  return <ClampedText text={conditionNotes} />;
};

const DetailsCard = ({ vehicle }) => {
  const getMemberName = useMemberNames();
  const now = useNow();

  return (
    <Card title="Details">
      <View style={styles.notes}>
        <Text variant="label">{FIELD_LABELS.conditionNotes}</Text>
        <ConditionNotes vehicle={vehicle} />
      </View>
      <Divider />
      {listDetailRows(vehicle, getMemberName, now).map(({ label, value }) => (
        <Row key={label} wrap style={styles.detailRow}>
          <Text variant="detail">{label}</Text>
          <Text selectable variant="label" color={COLORS.text}>
            {value}
          </Text>
        </Row>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  notes: { gap: SPACING.xs },
  detailRow: { justifyContent: 'space-between' },
});

export default DetailsCard;
