import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import Text from '../../components/base/Text.js';
import Touchable from '../../components/base/Touchable.js';
import { COLORS, RADII, SPACING } from '../../constants/theme.js';

const PLOT_HEIGHT = 180;
const LABEL_HEIGHT = 32;
const MIN_COLUMN_WIDTH = 38;
const BAR_GAP = SPACING.sm;
/** Leaves room above the tallest bar for its value. */
const AXIS_MAX_RATIO = 1.12;

/**
 * `columns` is `[{label, value, valueText, color, description, onPress}]`. Each column is a button
 * laid over the chart, whose own bars have no accessible name and are too short to press at zero.
 */
const ColumnChart = ({ columns, referenceValue }) => {
  const scrollRef = useRef(null);
  const [availableWidth, setAvailableWidth] = useState(0);
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, Math.floor(availableWidth / columns.length));
  const chartWidth = columnWidth * columns.length;
  const maxValue = Math.max(1, referenceValue ?? 0, ...columns.map(({ value }) => value));

  const bars = columns.map(({ value, valueText, color }) => ({
    value,
    frontColor: color,
    topLabelComponent: () => (
      <Text variant="captionStrong" maxFontSizeMultiplier={1.2} style={styles.valueText}>
        {valueText}
      </Text>
    ),
  }));

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      <View style={[styles.frame, { width: chartWidth }]}>
        <View aria-hidden inert style={styles.plot}>
          <BarChart
            data={bars}
            width={chartWidth}
            height={PLOT_HEIGHT}
            maxValue={maxValue * AXIS_MAX_RATIO}
            barWidth={columnWidth - BAR_GAP}
            spacing={BAR_GAP}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={RADII.sm}
            barBorderTopRightRadius={RADII.sm}
            disablePress
            disableScroll
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisColor={COLORS.border}
            showReferenceLine1={referenceValue !== undefined}
            referenceLine1Position={referenceValue}
            referenceLine1Config={{ color: COLORS.textMuted, dashWidth: 4, dashGap: 3 }}
            referenceLinesOverChartContent={false}
          />
        </View>
        {columns.map(({ label, description, onPress }) => (
          <Touchable
            key={description}
            aria-label={description}
            highlightColor="transparent"
            onPress={onPress}
            style={styles.column}
          >
            <Text variant="caption" maxFontSizeMultiplier={1} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    height: PLOT_HEIGHT + SPACING.md + LABEL_HEIGHT,
    overflow: 'hidden',
  },
  plot: { position: 'absolute', pointerEvents: 'none' },
  valueText: { paddingHorizontal: 2, backgroundColor: COLORS.surface },
  label: { height: LABEL_HEIGHT, textAlign: 'center' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', borderRadius: RADII.sm },
});

export default ColumnChart;
