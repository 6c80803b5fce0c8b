import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo } from 'react';
import { View } from 'react-native';

import { COLORS } from '../../constants/theme.js';

/** A decorative glyph. The fixed box prevents a layout shift when the icon font loads. */
const Icon = ({ name, size = 22, color = COLORS.textSecondary, style }) => (
  <View aria-hidden style={[{ width: size, height: size }, style]}>
    <MaterialIcons name={name} size={size} color={color} />
  </View>
);

export default memo(Icon);
