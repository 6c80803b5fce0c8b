import { StyleSheet, View } from 'react-native';

import { RADII, TONES } from '../../constants/theme.js';
import Icon from '../base/Icon.js';

/** An icon on a tinted background. `shape` is 'circle' or 'square'. */
const IconTile = ({ icon, tone = 'grey', shape = 'circle', size = 36 }) => (
  <View
    style={[
      styles.tile,
      styles[shape],
      { width: size, height: size, backgroundColor: TONES[tone].fill },
    ]}
  >
    <Icon name={icon} size={Math.round(size * 0.55)} color={TONES[tone].text} />
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: RADII.pill },
  square: { borderRadius: RADII.md },
});

export default IconTile;
