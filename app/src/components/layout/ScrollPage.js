import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme.js';
import { usePagePadding } from '../../hooks/usePagePadding.js';
import InputScrollView from './InputScrollView';

/** A scrolling, centred column of cards. Other props go to the ScrollView. */
const ScrollPage = ({ maxWidth = SIZES.page, children, ...scrollViewProps }) => {
  const padding = usePagePadding();

  return (
    <InputScrollView contentContainerStyle={[styles.content, padding]} {...scrollViewProps}>
      <View style={[styles.column, { maxWidth }]}>{children}</View>
    </InputScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center' },
  column: { flexGrow: 1, width: '100%', gap: SPACING.gutter },
});

export default ScrollPage;
