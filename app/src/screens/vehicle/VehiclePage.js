import { isLive } from '@keyrail/domain/vehicle';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import ScrollPage from '../../components/layout/ScrollPage.js';
import RegistryCard from '../../components/registry/RegistryCard.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import { useVehicleDetails } from '../../hooks/useVehicleDetails.js';
import RoleLimitNote from './actions/RoleLimitNote.js';
import HistoryCard from './history/HistoryCard.js';
import PrepCard from './prep/PrepCard.js';
import DetailsCard from './summary/DetailsCard.js';
import SummaryCard from './summary/SummaryCard.js';
import TrackingCard from './summary/TrackingCard.js';
import VehicleNotices from './summary/VehicleNotices.js';
import VehicleUnavailable from './VehicleUnavailable.js';

const MIN_WIDE_LAYOUT_WIDTH = 700;

/** The layout follows the width of the page, which in the split view is less than the window's. */
const usePageLayout = () => {
  const { isDesk } = useBreakpoint();
  const { fontScale } = useWindowDimensions();
  const [layout, setLayout] = useState(isDesk ? 'wide' : 'narrow');

  const handleLayout = ({ nativeEvent }) => {
    const { width } = nativeEvent.layout;
    // A screen that another one covers has no width.
    if (width > 0) setLayout(width >= MIN_WIDE_LAYOUT_WIDTH * fontScale ? 'wide' : 'narrow');
  };

  return { layout, handleLayout };
};

/** Everything about one vehicle. `renderActions(vehicle)` adds a row to its first card. */
const VehiclePage = ({ vehicleId, renderActions }) => {
  const details = useVehicleDetails(vehicleId);
  const { vehicle, photos } = details;
  const { layout, handleLayout } = usePageLayout();

  return (
    <View role="region" aria-label="Vehicle detail" onLayout={handleLayout} style={styles.page}>
      {vehicle ? (
        <ScrollPage key={vehicleId}>
          <VehicleNotices vehicle={vehicle} />
          <SummaryCard vehicle={vehicle} photos={photos} photoLoad={details}>
            {isLive(vehicle) && renderActions?.(vehicle)}
            {isLive(vehicle) && <RoleLimitNote permission="editVehicle" />}
          </SummaryCard>
          {isLive(vehicle) && <TrackingCard vehicle={vehicle} />}
          <PrepCard vehicle={vehicle} photos={photos} layout={layout} />
          <DetailsCard vehicle={vehicle} />
          <RegistryCard vehicle={vehicle} />
          <HistoryCard details={details} />
        </ScrollPage>
      ) : (
        <VehicleUnavailable error={details.error} onRetry={details.retry} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
});

export default VehiclePage;
