import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SHADOWS, SPACING } from '../../constants/theme.js';
import Text from '../base/Text.js';
import Touchable from '../base/Touchable.js';

/** `accessory` sits beside `title`. With `onPress` the card is one button: nest no control in it. */
const Card = ({ title, accessory, style, children, ...containerProps }) => {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={[styles.card, style]} {...containerProps}>
      {title ? (
        <View style={styles.header}>
          <Text variant="section" headingLevel={2} style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      ) : null}
      {children}
    </Container>
  );
};

const styles = StyleSheet.create({
  card: {
    ...SHADOWS.card,
    gap: SPACING.gutter,
    padding: SPACING.md,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  title: { flexShrink: 1 },
});

export default Card;
