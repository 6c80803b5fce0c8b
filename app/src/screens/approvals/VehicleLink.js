import { formatMakeAndModel, joinCaption } from '@keyrail/domain/formatting';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/base/Icon.js';
import Text from '../../components/base/Text.js';
import Touchable from '../../components/base/Touchable.js';
import Row from '../../components/layout/Row.js';
import DueBadge from '../../components/reservation/DueBadge.js';
import KeyTag from '../../components/vehicle/KeyTag.js';
import NumberPlate from '../../components/vehicle/NumberPlate.js';
import VehicleThumbnail from '../../components/vehicle/VehicleThumbnail.js';
import { COLORS, RADII, SPACING } from '../../constants/theme.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenVehicle } from '../../hooks/useOpenVehicle.js';
import { useMemberNames } from '../../hooks/useTeam.js';

/** The header of a vehicle's approval card. It opens the vehicle. */
const VehicleLink = ({ vehicle }) => {
  const openVehicle = useOpenVehicle();
  const getMemberName = useMemberNames();
  const now = useNow();
  const { id, keyNumber, keyHolderId, location } = vehicle;

  return (
    <Touchable onPress={() => openVehicle(id)} style={styles.link}>
      <VehicleThumbnail vehicle={vehicle} size={64} />
      <View style={styles.text}>
        <Row wrap>
          <NumberPlate vehicle={vehicle} />
          <KeyTag keyNumber={keyNumber} holderName={keyHolderId && getMemberName(keyHolderId)} />
          <DueBadge vehicle={vehicle} now={now} />
        </Row>
        <Text variant="label" color={COLORS.text} numberOfLines={2}>
          {joinCaption([formatMakeAndModel(vehicle) || 'Make not recorded', location])}
        </Text>
      </View>
      <Icon name="chevron-right" color={COLORS.textMuted} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    margin: -SPACING.sm,
    marginBottom: -SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.md,
  },
  text: { flex: 1, gap: SPACING.xs },
});

export default VehicleLink;
