import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme.js';
import Icon from '../base/Icon.js';
import Text from '../base/Text.js';
import Touchable from '../base/Touchable.js';

const SettingButton = ({ label, value, ...touchableProps }) => (
  <Touchable aria-label={`${label}: ${value}`} style={styles.button} {...touchableProps}>
    <View style={styles.text}>
      <Text variant="caption" color={COLORS.textSecondary}>
        {label}
      </Text>
      <Text variant="bodyStrong" numberOfLines={2}>
        {value}
      </Text>
    </View>
    <Icon name="expand-more" size={20} color={COLORS.textMuted} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.control,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.control,
  },
  text: { flex: 1 },
});

export default SettingButton;
