import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING, TONES } from '../../constants/theme.js';
import Icon from '../base/Icon.js';
import Text from '../base/Text.js';
import Touchable from '../base/Touchable.js';
import { describeKey, getKeyAppearance } from './KeyTag.js';

/** The key number of a car's header. With `onPress` it is the button that edits the number. */
const LargeKeyTag = ({ keyNumber, onPress }) => {
  const { label, icon, tone } = getKeyAppearance(keyNumber);
  const description = describeKey(keyNumber);
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={onPress ? `${description}. Edit key number` : description}
      highlightColor={keyNumber ? COLORS.slate : COLORS.primaryDark}
      onPress={onPress}
      style={[styles.tag, { backgroundColor: TONES[tone].fill }]}
    >
      <Icon name={icon} size={20} color={COLORS.textOnDark} />
      <View style={styles.text}>
        <Text variant={keyNumber ? 'title' : 'bodyStrong'} color={COLORS.textOnDark}>
          {label}
        </Text>
      </View>
      {onPress && <Icon name="edit" size={16} color={COLORS.textOnDark} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  text: { flexShrink: 1 },
});

export default LargeKeyTag;
