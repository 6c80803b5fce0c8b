import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES } from '../../constants/theme.js';
import Icon from '../base/Icon.js';
import Text from '../base/Text.js';

/** `size` is 'regular' or 'large'. */
const Badge = ({
  label,
  tone = 'grey',
  size = 'regular',
  icon,
  trailingIcon,
  style,
  ...viewProps
}) => {
  const { fill, text } = TONES[tone];

  return (
    <View style={[styles.badge, styles[size], { backgroundColor: fill }, style]} {...viewProps}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text
        variant={size === 'large' ? 'label' : 'captionStrong'}
        color={text}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={text} />}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    borderRadius: RADII.pill,
  },
  regular: { minHeight: 22, paddingHorizontal: SPACING.sm },
  large: { minHeight: 32, paddingHorizontal: SPACING.gutter },
  label: { flexShrink: 1 },
});

export default Badge;
