import { StyleSheet, View } from 'react-native';

import { RADII, TONES } from '../../constants/theme.js';
import { getInitials } from '../../utils/initials.js';
import Text from '../base/Text.js';

/** Decorative: show the name beside it. */
const Avatar = ({ name, size = 40, tone = 'charcoal', style }) => (
  <View
    aria-hidden
    style={[styles.avatar, { width: size, height: size, backgroundColor: TONES[tone].fill }, style]}
  >
    <Text
      variant="section"
      color={TONES[tone].text}
      allowFontScaling={false}
      style={{ fontSize: Math.round(size * 0.38), lineHeight: Math.round(size * 0.5) }}
    >
      {getInitials(name)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});

export default Avatar;
