import { StyleSheet } from 'react-native';

import { COLORS, TONES } from '../../constants/theme.js';
import Text from '../base/Text.js';
import Card from './Card.js';

const PALETTES = {
  red: { ...TONES.red, highlight: COLORS.primaryDark },
  slate: { ...TONES.slate, highlight: COLORS.charcoal },
  white: { fill: COLORS.surface, text: COLORS.text, highlight: COLORS.surfaceMuted },
};

/** A large figure. `tone` is 'red', 'slate' or 'white'. Takes `onPress` and `selected`. */
const CountTile = ({ value, label, detail, tone = 'slate', style, ...cardProps }) => {
  const { fill, text, highlight } = PALETTES[tone];

  return (
    <Card
      highlightColor={highlight}
      style={[styles.tile, { backgroundColor: fill }, style]}
      {...cardProps}
    >
      <Text variant="display" color={text}>
        {value}
      </Text>
      <Text variant="label" color={text}>
        {label}
      </Text>
      {detail ? (
        <Text variant="detail" color={text}>
          {detail}
        </Text>
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 0 },
});

export default CountTile;
