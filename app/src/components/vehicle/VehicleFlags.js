import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import DueBadge from '../reservation/DueBadge.js';
import SyncBadge from '../sync/SyncBadge.js';

/** The deadline, the unsent marker and `children`. Renders nothing without any of them. */
const VehicleFlags = ({ vehicle, now, children }) => {
  if (!vehicle.neededBy && !vehicle.syncState && !children) return null;

  return (
    <View style={styles.flags}>
      <DueBadge vehicle={vehicle} now={now} />
      <SyncBadge vehicle={vehicle} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  flags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});

export default VehicleFlags;
