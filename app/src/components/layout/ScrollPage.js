import { ScrollView, StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme.js';
import { usePagePadding } from '../../hooks/usePagePadding.js';

/** A scrolling, centred column of cards. Other props go to the ScrollView. */
const ScrollPage = ({ maxWidth = SIZES.page, children, ...scrollViewProps }) => {
  const padding = usePagePadding();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding]}
      {...scrollViewProps}
    >
      <View style={[styles.column, { maxWidth }]}>{children}</View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center' },
  column: { flexGrow: 1, width: '100%', gap: SPACING.gutter },
});

export default ScrollPage;
