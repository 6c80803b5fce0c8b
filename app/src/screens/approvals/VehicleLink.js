import { joinCaption } from '@keyrail/domain/formatting';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/base/Icon.js';
import Text from '../../components/base/Text.js';
import Touchable from '../../components/base/Touchable.js';
import PlateAndKey from '../../components/vehicle/PlateAndKey.js';
import VehicleFlags from '../../components/vehicle/VehicleFlags.js';
import VehicleThumbnail from '../../components/vehicle/VehicleThumbnail.js';
import { COLORS, RADII, SPACING } from '../../constants/theme.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenVehicle } from '../../hooks/useOpenVehicle.js';
import { formatVehicleName } from '../../utils/vehicleCaption.js';

/** The header of a vehicle's approval card. It opens the vehicle. */
const VehicleLink = ({ vehicle }) => {
  const openVehicle = useOpenVehicle();
  const now = useNow();
  const { id, location } = vehicle;

  return (
    <Touchable onPress={() => openVehicle(id)} style={styles.link}>
      <VehicleThumbnail vehicle={vehicle} size={64} />
      <View style={styles.text}>
        <PlateAndKey vehicle={vehicle} />
        <Text variant="label" color={COLORS.text} numberOfLines={2}>
          {joinCaption([formatVehicleName(vehicle), location])}
        </Text>
        <VehicleFlags vehicle={vehicle} now={now} />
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
