import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme.js';

const Divider = ({ style }) => <View style={[styles.divider, style]} />;

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: COLORS.border },
});

export default Divider;
