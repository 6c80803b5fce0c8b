import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme.js';

const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: COLORS.border },
});

export default Divider;
