import { StyleSheet, useWindowDimensions, View } from 'react-native';

import CountTile from '../../components/display/CountTile.js';
import { SPACING } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import { MEMBER_FILTERS } from './memberFilters.js';

const MIN_TILE_WIDTH = 92;

const FilterTiles = ({ members, value, onChange }) => {
  const { isPhone } = useBreakpoint();
  const { fontScale } = useWindowDimensions();

  return (
    <View
      role="group"
      aria-label="Filter the team"
      style={[styles.tiles, isPhone && styles.phoneTiles]}
    >
      {Object.entries(MEMBER_FILTERS).map(([filterName, { label, isMatch }]) => (
        <CountTile
          key={filterName}
          label={label}
          value={members.filter(isMatch).length}
          tone={filterName === value ? 'red' : 'slate'}
          selected={filterName === value}
          onPress={() => onChange(filterName)}
          style={[isPhone && styles.phoneTile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gutter },
  phoneTiles: { gap: SPACING.sm },
  phoneTile: { flexBasis: '30%', paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
});

export default FilterTiles;
