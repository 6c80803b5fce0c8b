import { Activity, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import WorkspaceLogo from '../../components/brand/WorkspaceLogo.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import { COLORS } from '../../constants/theme.js';
import { useAndroidBack } from '../../hooks/useAndroidBack.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import { useWorkspace } from '../../hooks/useTeam.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import VehicleDetail from '../vehicle/VehicleDetail.js';
import { parseBoardFilter } from './boardFilter.js';
import NoKeyTotal from './NoKeyTotal.js';
import StockHeaderActions from './StockHeaderActions.js';
import StockPane from './StockPane.js';

const StockScreen = ({ navigation, route }) => {
  const { isPhone, isDesk } = useBreakpoint();
  const workspace = useWorkspace();
  const vehicles = useVehicles();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const selectedVehicleId = route.params?.vehicleId;

  // A tablet that narrows to phone width keeps its selection, and shows that pane alone.
  const isDetailOnly = isPhone && Boolean(selectedVehicleId);
  const isSplit = !isPhone && (vehicles.length > 0 || Boolean(selectedVehicleId));

  const setFilter = (filter) =>
    navigation.setParams({ filter: filter === 'all' ? undefined : filter });
  const openExport = () => setIsExportOpen(true);
  const closeDetail = () => navigation.setParams({ vehicleId: undefined });
  useAndroidBack({ isEnabled: isDetailOnly, onBack: closeDetail });

  return (
    <ScreenFrame
      title={isDesk ? 'Stock' : workspace?.name}
      leading={isDetailOnly ? 'back' : 'menu'}
      onBack={closeDetail}
      logo={!isDesk && workspace && <WorkspaceLogo workspace={workspace} size={32} />}
      titleAccessory={<NoKeyTotal vehicles={vehicles} onPress={() => setFilter('no_key')} />}
      actions={isDesk && <StockHeaderActions onExport={openExport} />}
    >
      <View style={styles.panes}>
        <Activity mode={isDetailOnly ? 'hidden' : 'visible'}>
          <View style={isSplit ? styles.splitList : styles.fill}>
            <StockPane
              vehicles={vehicles}
              filter={parseBoardFilter(route.params?.filter)}
              selectedVehicleId={selectedVehicleId}
              isExportOpen={isExportOpen}
              onFilterChange={setFilter}
              onExportOpen={openExport}
              onExportClose={() => setIsExportOpen(false)}
            />
          </View>
        </Activity>
        {selectedVehicleId ? <VehicleDetail vehicleId={selectedVehicleId} /> : null}
        {isSplit && !selectedVehicleId && (
          <EmptyState
            icon="directions-car"
            title="Choose a car"
            message={
              isDesk
                ? 'Press / to search, then use the arrow keys and Enter to open one.'
                : 'Its key, photos, prep and history show here.'
            }
            style={styles.fill}
          />
        )}
      </View>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  splitList: {
    width: '38%',
    minWidth: 370,
    maxWidth: 440,
    borderRightWidth: 1,
    borderColor: COLORS.border,
  },
});

export default StockScreen;
