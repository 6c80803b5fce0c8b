import { Text as NativeText, StyleSheet } from 'react-native';

import { TEXT_STYLES } from '../../constants/theme.js';

/** `variant` is a key of TEXT_STYLES. `headingLevel` marks the text as a heading. */
const Text = ({ variant = 'body', color, headingLevel, style, ...textProps }) => (
  <NativeText
    role={headingLevel ? 'heading' : undefined}
    aria-level={headingLevel}
    maxFontSizeMultiplier={2}
    style={[styles.text, styles[variant], color && { color }, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  // A browser otherwise keeps a flex item as wide as its longest word.
  text: { minWidth: 0 },
});

export default Text;
