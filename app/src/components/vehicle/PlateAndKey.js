import { isLive } from '@keyrail/domain/vehicle';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import NumberPlate from './NumberPlate.js';
import VehicleKeyTag from './VehicleKeyTag.js';

/** The first line of a vehicle's card. It wraps, so that a long key number is never cut short. */
const PlateAndKey = ({ vehicle }) => (
  <View style={styles.line}>
    <NumberPlate vehicle={vehicle} />
    {isLive(vehicle) && <VehicleKeyTag vehicle={vehicle} />}
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});

export default PlateAndKey;
