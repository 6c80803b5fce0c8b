import { formatUkDate } from '@keyrail/domain/time';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/base/Text.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import ErrorState from '../../components/feedback/ErrorState.js';
import LoadingState from '../../components/feedback/LoadingState.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import VehicleList from '../../components/vehicle/VehicleList.js';
import { ROUTES } from '../../constants/routes.js';
import { SIZES } from '../../constants/theme.js';
import { useNow } from '../../hooks/useNow.js';
import { useServerQuery } from '../../hooks/useServerQuery.js';
import { useMemberNames, useWorkspace } from '../../hooks/useTeam.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { findPeriod } from './periods.js';
import { selectLiveGroup } from './vehicleGroups.js';

const formatDaysToReady = ({ daysToReady }) => `${daysToReady.toFixed(1)} days to ready`;

const describeReadyGroup = ({ week, weeks }) => {
  if (Date.parse(week))
    return {
      title: `Ready in the week of ${formatUkDate(week)}`,
      params: { weeks: 1, until: week },
    };
  const period = findPeriod(weeks);
  return { title: `Ready in the last ${period.label}`, params: { weeks: period.value } };
};

/** The vehicles behind one tile or bar. The 'ready' group includes archived ones, so it is fetched. */
const OverviewVehiclesScreen = ({ navigation, route }) => {
  const isReadyGroup = route.params.group === 'ready';
  const readyGroup = describeReadyGroup(route.params);
  const { data, error, isLoading, retry } = useServerQuery(
    isReadyGroup ? '/reports/ready-vehicles' : null,
    { params: readyGroup.params },
  );
  const liveGroup = selectLiveGroup(route.params, {
    vehicles: [...useVehicles()].reverse(),
    targetDays: useWorkspace()?.targetDaysToReady,
    now: useNow(),
    getMemberName: useMemberNames(),
  });
  const { title } = isReadyGroup ? readyGroup : liveGroup;

  useEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);

  const renderEmptyState = () => {
    if (isLoading) return <LoadingState message="Loading cars" />;
    if (error)
      return <ErrorState title="These cars didn’t load" message={error.message} onRetry={retry} />;
    return <EmptyState icon="directions-car" title="No cars in this group" />;
  };

  return (
    <ScreenFrame title={title} leading="back">
      <View style={styles.column}>
        <VehicleList
          vehicles={data?.vehicles ?? liveGroup.vehicles}
          getNote={isReadyGroup ? formatDaysToReady : undefined}
          onOpen={(vehicleId) => navigation.navigate(ROUTES.vehicle, { vehicleId })}
          emptyState={renderEmptyState()}
          footer={
            data?.more ? (
              <Text variant="detail">{`These are the ${data.vehicles.length} slowest.`}</Text>
            ) : null
          }
        />
      </View>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.form },
});

export default OverviewVehiclesScreen;
