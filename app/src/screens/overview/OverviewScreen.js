import { StyleSheet, View } from 'react-native';

import EmptyState from '../../components/feedback/EmptyState.js';
import LoadingState from '../../components/feedback/LoadingState.js';
import GoToStockButton from '../../components/buttons/GoToStockButton.js';
import SegmentedControl from '../../components/inputs/SegmentedControl.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import ScrollPage from '../../components/layout/ScrollPage.js';
import { ROUTES } from '../../constants/routes.js';
import { SPACING } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import { useIsStockLoaded } from '../../hooks/useVehicles.js';
import DaysToReadyCard from './DaysToReadyCard.js';
import OpenTasksCard from './OpenTasksCard.js';
import OverviewTiles from './OverviewTiles.js';
import { PERIODS, findPeriod } from './periods.js';
import StockAgeCard from './StockAgeCard.js';
import TaskTimesCard from './TaskTimesCard.js';
import UrgentVehiclesCard from './UrgentVehiclesCard.js';
import { useOverview } from './useOverview.js';

const MAX_PAGE_WIDTH = 1400;

const OverviewScreen = ({ navigation, route }) => {
  const { isPhone, isDesk } = useBreakpoint();
  const isStockLoaded = useIsStockLoaded();
  const period = findPeriod(route.params?.weeks);
  const overview = useOverview(period);
  const isEmpty = overview.vehicles.length === 0 && !overview.report?.readyCount;

  const cardProps = {
    overview,
    onOpenGroup: (params) => navigation.navigate(ROUTES.overviewVehicles, params),
    style: !isPhone && styles.pairedCard,
  };
  const periodControl = (
    <SegmentedControl
      label="Period"
      options={PERIODS}
      value={period.value}
      onChange={(weeks) => navigation.setParams({ weeks })}
    />
  );
  const urgentVehiclesCard = <UrgentVehiclesCard overview={overview} />;

  return (
    <ScreenFrame title="Overview" actions={isDesk && !isEmpty && periodControl}>
      {!isStockLoaded && <LoadingState message="Loading stock" />}
      {isStockLoaded && isEmpty && (
        <EmptyState
          icon="insights"
          title="Nothing to measure yet"
          message="Check in or import your stock. This page then shows how long prep takes, where the time goes, and which cars need a push."
        >
          <GoToStockButton />
        </EmptyState>
      )}
      {isStockLoaded && !isEmpty && (
        <ScrollPage maxWidth={MAX_PAGE_WIDTH}>
          <OverviewTiles overview={overview} onOpenGroup={cardProps.onOpenGroup} />
          {!isDesk && urgentVehiclesCard}
          {!isDesk && periodControl}
          <View style={[styles.cards, !isPhone && styles.pair]}>
            <DaysToReadyCard {...cardProps} />
            <TaskTimesCard {...cardProps} />
          </View>
          {isDesk && urgentVehiclesCard}
          <View style={[styles.cards, !isPhone && styles.pair]}>
            <StockAgeCard {...cardProps} />
            <OpenTasksCard {...cardProps} />
          </View>
        </ScrollPage>
      )}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  cards: { gap: SPACING.gutter },
  pair: { flexDirection: 'row' },
  pairedCard: { flex: 1 },
});

export default OverviewScreen;
