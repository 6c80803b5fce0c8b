import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme.js';
import Icon from '../base/Icon.js';
import Text from '../base/Text.js';
import Touchable from '../base/Touchable.js';
import IconTile from './IconTile.js';

/**
 * With `onPress` the row is one button, and ends in a chevron unless `trailing` is given.
 * A `disabledReason` disables the row and replaces `subtitle`.
 */
const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  disabled,
  disabledReason,
  style,
  ...containerProps
}) => {
  const isPressable = Boolean(containerProps.onPress);
  const isDisabled = Boolean(disabled || disabledReason);
  const Container = isPressable ? Touchable : View;
  const detail = disabledReason || subtitle;

  return (
    <Container disabled={isDisabled} style={[styles.row, style]} {...containerProps}>
      {icon ? <IconTile icon={icon} tone={isDisabled ? 'grey' : tone} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDisabled && COLORS.textMuted} numberOfLines={4}>
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {trailing}
      {trailing === undefined && isPressable && (
        <Icon name={isDisabled ? 'lock-outline' : 'chevron-right'} color={COLORS.textMuted} />
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  // The negative margin lets the highlight extend past the text, which stays aligned with its card.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    minHeight: 52,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
  },
  text: { flex: 1 },
});

export default ListRow;
