import { isKeyOutstanding } from '@keyrail/domain/vehicle';
import { StyleSheet } from 'react-native';

import Touchable from '../../components/base/Touchable.js';
import Badge from '../../components/display/Badge.js';
import { RADII, SIZES } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';

const NoKeyTotal = ({ vehicles, onPress }) => {
  const { isDesk } = useBreakpoint();
  const vehicleCount = vehicles.filter(isKeyOutstanding).length;
  if (vehicleCount === 0) return null;

  return (
    <Touchable highlightColor="transparent" onPress={onPress} style={styles.target}>
      <Badge label={`${vehicleCount} no key`} icon="key-off" tone={isDesk ? 'red' : 'white'} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center', borderRadius: RADII.pill },
});

export default NoKeyTotal;
