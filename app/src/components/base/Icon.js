import { memo } from 'react';
import { View } from 'react-native';

import { COLORS } from '../../constants/theme.js';
import Glyph from './Glyph';

/** A decorative glyph. The fixed box prevents a layout shift when the icon font loads. */
const Icon = ({ name, size = 22, color = COLORS.textSecondary }) => (
  <View aria-hidden style={{ width: size, height: size }}>
    <Glyph name={name} size={size} color={color} />
  </View>
);

export default memo(Icon);
