import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';

/** `overflow` is 'scroll' (one line) or 'wrap'. `style` applies to the row of chips. */
const ChipRow = ({ label, overflow = 'scroll', scrollViewRef, style, children }) => {
  const row = (
    <View
      role="group"
      aria-label={label}
      style={[styles.row, overflow === 'wrap' && styles.wrap, style]}
    >
      {children}
    </View>
  );
  if (overflow === 'wrap') return row;

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {row}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  wrap: { flexWrap: 'wrap' },
});

export default ChipRow;
