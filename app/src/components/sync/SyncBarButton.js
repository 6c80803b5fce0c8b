import { StyleSheet } from 'react-native';

import { SIZES, SPACING, TONES } from '../../constants/theme.js';
import Icon from '../base/Icon.js';
import Text from '../base/Text.js';
import Touchable from '../base/Touchable.js';

const SyncBarButton = ({ icon, tone, label, detail, onPress }) => {
  const { fill, text } = TONES[tone];
  return (
    <Touchable
      accessibilityHint="Opens the list of unsent changes"
      disabled={!onPress}
      highlightColor={fill}
      onPress={onPress}
      style={[styles.bar, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={20} color={text} />
      <Text variant="label" color={text} style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" color={text}>
          {detail}
        </Text>
      ) : null}
      {onPress && <Icon name="chevron-right" size={20} color={text} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
});

export default SyncBarButton;
