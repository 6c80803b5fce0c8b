import { StyleSheet, View } from 'react-native';

import Text from '../../components/base/Text.js';
import Touchable from '../../components/base/Touchable.js';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme.js';

const VALUE_WIDTH = 52;

const formatShare = (part, total) => `${total === 0 ? 0 : (part / total) * 100}%`;

/** Horizontal bars on one scale: `[{key, label, waiting, working, valueText, description, onPress}]`. */
const StackedBars = ({ rows }) => {
  const maxTotal = Math.max(...rows.map(({ waiting, working }) => waiting + working));

  const renderRow = ({ key, label, waiting, working, valueText, description, onPress }) => (
    <Touchable key={key} aria-label={description} onPress={onPress} style={styles.row}>
      <Text variant="detail" color={COLORS.text} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: formatShare(waiting + working, maxTotal) }]}>
          <View style={[styles.working, { width: formatShare(working, waiting + working) }]} />
        </View>
        <Text variant="label" color={COLORS.text} maxFontSizeMultiplier={1.2} style={styles.value}>
          {valueText}
        </Text>
      </View>
    </Touchable>
  );

  return <View>{rows.map(renderRow)}</View>;
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.md,
  },
  label: { width: 104 },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', marginRight: VALUE_WIDTH },
  bar: {
    alignItems: 'flex-end',
    height: 26,
    overflow: 'hidden',
    borderRadius: RADII.sm,
    backgroundColor: COLORS.borderStrong,
  },
  working: { flex: 1, backgroundColor: COLORS.charcoal },
  value: { flexShrink: 0, width: VALUE_WIDTH, paddingLeft: SPACING.sm },
});

export default StackedBars;
