import { formatNumber } from '@keyrail/domain/formatting';
import { isOverTarget } from '@keyrail/domain/overview/stockFigures';
import { STOCK_FILTERS } from '@keyrail/domain/stockFilters';
import { formatAge, formatStockAge } from '@keyrail/domain/time';
import { StyleSheet, View } from 'react-native';

import CountTile from '../../components/display/CountTile.js';
import { ROUTES } from '../../constants/routes.js';
import { SPACING } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import { useDecidableApprovals } from '../../hooks/useDecidableApprovals.js';
import { useOpenSection } from '../../hooks/useOpenSection.js';

const OverviewTiles = ({ overview, onOpenGroup }) => {
  const { vehicles, report, period, targetDays, now } = overview;
  const { isPhone } = useBreakpoint();
  const openSection = useOpenSection();
  const approvals = useDecidableApprovals();
  const overTarget = vehicles.filter((vehicle) => isOverTarget(vehicle, targetDays, now));
  const readyCount = vehicles.filter(STOCK_FILTERS.ready.isMatch).length;
  const tileStyle = isPhone && styles.halfWidthTile;

  return (
    <View style={styles.tiles}>
      <CountTile
        tone="red"
        value={formatNumber(vehicles.length)}
        label="In stock"
        detail={`${formatNumber(readyCount)} ready to sell`}
        onPress={() => openSection(ROUTES.stock)}
        style={tileStyle}
      />
      <CountTile
        value={report?.medianDaysToReady?.toFixed(1) ?? '–'}
        label="Median days to ready"
        detail={`${period.label} · target ${targetDays}`}
        onPress={() => onOpenGroup({ group: 'ready', weeks: period.value })}
        style={tileStyle}
      />
      <CountTile
        tone={isPhone ? 'slate' : 'red'}
        value={formatNumber(overTarget.length)}
        label="Over target"
        detail={
          overTarget.length > 0 ? `Oldest ${formatStockAge(overTarget.at(-1), now)}` : 'All on time'
        }
        onPress={() => onOpenGroup({ group: 'over-target' })}
        style={tileStyle}
      />
      <CountTile
        tone={isPhone ? 'red' : 'slate'}
        value={formatNumber(approvals.length)}
        label="Waiting for approval"
        detail={
          approvals.length > 0 ? `Oldest ${formatAge(approvals[0].createdAt, now)}` : 'All decided'
        }
        onPress={() => openSection(ROUTES.approvals)}
        style={tileStyle}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gutter },
  halfWidthTile: { flexBasis: '40%' },
});

export default OverviewTiles;
