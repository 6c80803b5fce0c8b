import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, PAINT_COLORS } from '../../constants/theme.js';
import { Path, Svg } from '../base/svgElements';

const BODY_PATH =
  'M6 38V29Q6 25 9 23L17 12Q19.5 8.5 24 8Q45 5.5 64 7.5Q69 8 73 11L87 21Q102 22.5 110 26' +
  'Q115 28.5 115 33V39Q115 43 111 43H10Q6 43 6 38Z';
const WINDOWS_PATH =
  'M16 21.5L21.5 13.5Q22.7 11.9 26 11.6L33 11L31 21.5Z M34.5 21.5L36.3 10.8L52 10.4V21.5Z ' +
  'M55.5 10.5L63 11Q67 11.3 70 13.6L81 21.5H55.5Z';
const SHADOW_PATH = 'M8 50.5a52 2.5 0 1 0 104 0a52 2.5 0 1 0 -104 0Z';
const WHEELS_PATH = 'M21 42a7 7 0 1 0 14 0a7 7 0 1 0 -14 0Z M86 42a7 7 0 1 0 14 0a7 7 0 1 0 -14 0Z';

// Constant elements: React skips them when a recycled list row changes only the paint.
const SHADOW = <Path d={SHADOW_PATH} fill={COLORS.outline} />;
const WINDOWS = <Path d={WINDOWS_PATH} fill={COLORS.text} fillOpacity={0.72} />;
const WHEELS = (
  <Path d={WHEELS_PATH} fill={COLORS.borderStrong} stroke={COLORS.text} strokeWidth={5} />
);

/** Finds the colour word in a name such as "Deep Impact Blue". */
const getPaintColor = (colourName) => {
  const words = (colourName ?? '').toLowerCase().split(/[^a-z]+/);
  const colourWord = words.find((word) => Object.hasOwn(PAINT_COLORS, word));
  return colourWord ? PAINT_COLORS[colourWord] : COLORS.outline;
};

/** Fills its parent with a car painted in `colour`, a vehicle's colour field. */
const CarSilhouette = ({ colour }) => (
  <View aria-hidden style={styles.backdrop}>
    <View style={styles.ground} />
    <Svg viewBox="0 0 120 52" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {SHADOW}
      <Path d={BODY_PATH} fill={getPaintColor(colour)} />
      {WINDOWS}
      {WHEELS}
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: COLORS.photoBackground },
  ground: { height: '36%', backgroundColor: COLORS.photoGround },
});

export default memo(CarSilhouette);
