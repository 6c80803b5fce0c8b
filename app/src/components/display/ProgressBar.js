import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../constants/theme.js';

/** Blue, and green once `value` reaches `max`. `label` is the accessible name. */
const ProgressBar = ({ label, value, max = 1, style }) => {
  const fraction = max > 0 ? Math.min(value / max, 1) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, style]}
    >
      <View
        style={[styles.fill, fraction === 1 && styles.complete, { width: `${fraction * 100}%` }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.pill, backgroundColor: COLORS.border },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: COLORS.progress },
  complete: { backgroundColor: COLORS.complete },
});

export default ProgressBar;
