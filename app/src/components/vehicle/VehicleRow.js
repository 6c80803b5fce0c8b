import { joinCaption } from '@keyrail/domain/formatting';
import { formatRelativeDay, formatStockAge } from '@keyrail/domain/time';
import { isLive } from '@keyrail/domain/vehicle';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme.js';
import { formatVehicleCaption, formatVehicleName } from '../../utils/vehicleCaption.js';
import Text from '../base/Text.js';
import Badge from '../display/Badge.js';
import Card from '../display/Card.js';
import Row from '../layout/Row.js';
import PlateAndKey from './PlateAndKey.js';
import PrepProgress from './PrepProgress.js';
import StageBadge from './StageBadge.js';
import VehicleFlags from './VehicleFlags.js';
import VehicleThumbnail from './VehicleThumbnail.js';

const BORDER_WIDTH = 2;

/** A vehicle in a list. Pressing it calls `onOpen(vehicle.id)`. */
const VehicleRow = ({ vehicle, now, note, highlighted, onOpen }) => {
  const location = isLive(vehicle) ? vehicle.location : null;
  const ageText = isLive(vehicle)
    ? formatStockAge(vehicle, now)
    : `left ${formatRelativeDay(vehicle.archivedAt, now)}`;

  return (
    <Card
      testID="vehicle-row"
      aria-current={highlighted || undefined}
      onPress={() => onOpen(vehicle.id)}
      style={[styles.card, highlighted && styles.highlighted]}
    >
      <VehicleThumbnail vehicle={vehicle} />
      <View style={styles.details}>
        <PlateAndKey vehicle={vehicle} />
        <Row style={styles.spread}>
          <Text variant="label" color={COLORS.text} numberOfLines={1} style={styles.shrink}>
            {formatVehicleName(vehicle)}
          </Text>
          {location ? (
            <Text
              variant="captionStrong"
              color={COLORS.textMuted}
              numberOfLines={1}
              style={styles.location}
            >
              {location}
            </Text>
          ) : null}
        </Row>
        <Text variant="caption" numberOfLines={1}>
          {joinCaption([formatVehicleCaption({ ...vehicle, fuelType: null }), ageText])}
        </Text>
        <Row>
          <StageBadge stage={vehicle.stage} />
          <PrepProgress prepDone={vehicle.prepDone} />
        </Row>
        <VehicleFlags vehicle={vehicle} now={now}>
          {note && <Badge label={note} />}
        </VehicleFlags>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    padding: SPACING.gutter - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  highlighted: { borderColor: COLORS.charcoal },
  details: { flex: 1, gap: 2 },
  spread: { justifyContent: 'space-between' },
  shrink: { flexShrink: 1 },
  location: { maxWidth: '40%' },
});

export default memo(VehicleRow);
