import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import markImage from '../../../assets/mark.png';
import { COLORS } from '../../constants/theme.js';

const BrandMark = ({ size = 72 }) => (
  <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: size / 4 }]}>
    <Image source={markImage} contentFit="contain" style={styles.mark} />
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.primary },
  mark: { width: '58%', height: '58%' },
});

export default BrandMark;
