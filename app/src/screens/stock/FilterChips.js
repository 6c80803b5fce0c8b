import { STAGE_LABELS } from '@keyrail/domain/labels';
import { STOCK_FILTERS } from '@keyrail/domain/stockFilters';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Chip from '../../components/inputs/Chip.js';
import ChipRow from '../../components/inputs/ChipRow.js';
import { SPACING } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import { ARCHIVED_FILTER } from './boardFilter.js';

const FilterChips = ({ vehicles, filter, onChange }) => {
  const { isDesk } = useBreakpoint();

  const getChipProps = (chipFilter) => ({
    selected: chipFilter === filter,
    onPress: () => onChange(chipFilter === filter ? 'all' : chipFilter),
  });

  // A mouse cannot easily scroll sideways, so the chips wrap at a desk.
  return (
    <ChipRow label="Filters" overflow={isDesk ? 'wrap' : 'scroll'} style={styles.chips}>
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
  );
};

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACING.gutter },
});

export default memo(FilterChips);
