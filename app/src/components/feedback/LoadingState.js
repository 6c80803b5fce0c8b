import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme.js';
import Text from '../base/Text.js';

const LoadingState = ({ message = 'Loading…' }) => (
  <View role="status" style={styles.container}>
    <ActivityIndicator aria-hidden size="large" color={COLORS.primary} />
    <Text variant="detail">{message}</Text>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
    padding: SPACING.lg,
  },
});

export default LoadingState;
