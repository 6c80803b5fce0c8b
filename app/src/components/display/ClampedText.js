import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme.js';
import Text from '../base/Text.js';
import Touchable from '../base/Touchable.js';

const MAX_LINE_COUNT = 4;
const MAX_CHARACTER_COUNT = 180;

// Counts code points, so that the cut never splits a surrogate pair.
const truncateText = (text) =>
  Array.from(text.split('\n', MAX_LINE_COUNT).join('\n')).slice(0, MAX_CHARACTER_COUNT).join('');

/** Shows the start of a long `text`, with a button that shows the rest. */
const ClampedText = ({ text, ...textProps }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = truncateText(text);
  const isLong = excerpt !== text;

  return (
    <View>
      <Text selectable {...textProps}>
        {isLong && !isExpanded ? `${excerpt.trimEnd()}…` : text}
      </Text>
      {isLong && (
        <Touchable
          aria-expanded={isExpanded}
          highlightColor="transparent"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="label" color={COLORS.primaryDark}>
            {isExpanded ? 'Show less' : 'Show more'}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toggle: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    marginVertical: -SPACING.sm,
  },
});

export default ClampedText;
