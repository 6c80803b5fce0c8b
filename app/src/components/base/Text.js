import { Text as NativeText, StyleSheet } from 'react-native';

import { TEXT_STYLES } from '../../constants/theme.js';

/** `variant` is a key of TEXT_STYLES. `headingLevel` marks the text as a heading. */
const Text = ({ variant = 'body', color, headingLevel, style, ...textProps }) => (
  <NativeText
    role={headingLevel ? 'heading' : undefined}
    aria-level={headingLevel}
    maxFontSizeMultiplier={2}
    style={[styles[variant], color && { color }, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create(TEXT_STYLES);

export default Text;
