import { STAGE_LABELS } from '@keyrail/domain/labels';
import { STOCK_FILTERS } from '@keyrail/domain/stockFilters';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../components/buttons/IconButton.js';
import Chip from '../../components/inputs/Chip.js';
import ChipRow from '../../components/inputs/ChipRow.js';
import { COLORS, SPACING } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import { ARCHIVED_FILTER } from './boardFilter.js';

// Leaves the chip before the selected one in view, and the first two chips unscrolled.
const SELECTED_CHIP_INSET = 140;

const FilterChips = ({ vehicles, filter, onChange }) => {
  const { isPhone } = useBreakpoint();
  // A mouse cannot easily scroll sideways, so wider screens can wrap the chips instead.
  const [isExpanded, setIsExpanded] = useState(false);
  const scrollViewRef = useRef(null);
  const [chipOffsets, setChipOffsets] = useState({});
  const selectedOffset = chipOffsets[filter] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  const getChipProps = (chipFilter) => ({
    selected: chipFilter === filter,
    onPress: () => onChange(chipFilter === filter ? 'all' : chipFilter),
    onLayout: ({ nativeEvent: { layout } }) =>
      setChipOffsets((offsets) => ({ ...offsets, [chipFilter]: layout.x })),
  });

  return (
    <View style={styles.row}>
      <View style={[styles.chipArea, !isPhone && styles.divided]}>
        <ChipRow
          label="Filters"
          scrollViewRef={scrollViewRef}
          overflow={isExpanded && !isPhone ? 'wrap' : 'scroll'}
          style={styles.chips}
        >
          {Object.entries(STOCK_FILTERS).map(([chipFilter, { label, isMatch }]) => (
            <Chip
              key={chipFilter}
              label={label}
              count={vehicles.filter(isMatch).length}
              {...getChipProps(chipFilter)}
            />
          ))}
          <Chip label={STAGE_LABELS.archived} {...getChipProps(ARCHIVED_FILTER)} />
        </ChipRow>
      </View>
      {!isPhone && (
        <IconButton
          icon={isExpanded ? 'expand-less' : 'expand-more'}
          label="All filters"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  chipArea: { flex: 1 },
  divided: { borderRightWidth: 1, borderColor: COLORS.border },
  chips: { paddingHorizontal: SPACING.gutter },
});

export default memo(FilterChips);
