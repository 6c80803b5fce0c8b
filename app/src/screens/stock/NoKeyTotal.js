import { isKeyOutstanding } from '@keyrail/domain/vehicle';
import { StyleSheet, useWindowDimensions } from 'react-native';

import Touchable from '../../components/base/Touchable.js';
import Badge from '../../components/display/Badge.js';
import { RADII, SIZES } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';

// In a narrower header the words would crowd out the dealership's name.
const MIN_LABELLED_WIDTH = 390;

const NoKeyTotal = ({ vehicles, onPress }) => {
  const { isDesk } = useBreakpoint();
  const { width, fontScale } = useWindowDimensions();
  const vehicleCount = vehicles.filter(isKeyOutstanding).length;
  if (vehicleCount === 0) return null;

  const label = `${vehicleCount} no key`;
  const isLabelVisible = width / fontScale >= MIN_LABELLED_WIDTH;

  return (
    <Touchable
      aria-label={label}
      highlightColor="transparent"
      onPress={onPress}
      style={styles.target}
    >
      <Badge
        label={isLabelVisible ? label : vehicleCount}
        icon="key-off"
        tone={isDesk ? 'red' : 'white'}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center', borderRadius: RADII.pill },
});

export default NoKeyTotal;
