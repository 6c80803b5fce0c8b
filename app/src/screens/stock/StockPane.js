import { rankVehicles } from '@keyrail/domain/search';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import ExportSheet from '../../components/export/ExportSheet.js';
import SearchField from '../../components/inputs/SearchField.js';
import Row from '../../components/layout/Row.js';
import VehicleList from '../../components/vehicle/VehicleList.js';
import PlateScanButton from '../../components/vehicleForm/PlateScanButton.js';
import { ROUTES } from '../../constants/routes.js';
import { COLORS, SPACING } from '../../constants/theme.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import { ARCHIVED_FILTER, filterVehicles } from './boardFilter.js';
import CheckInButton from './CheckInButton.js';
import FilterChips from './FilterChips.js';
import ServerResults from './ServerResults.js';
import SpreadsheetMenu from './SpreadsheetMenu.js';
import StockEmptyState from './StockEmptyState.js';
import { useBestMatchFirst } from './useBestMatchFirst.js';
import { useBoardKeyboard } from './useBoardKeyboard.js';

/** The search field, filters and list. It owns the query, so that typing renders nothing else. */
const StockPane = ({
  vehicles,
  filter,
  selectedVehicleId,
  isExportOpen,
  onFilterChange,
  onExportOpen,
  onExportClose,
}) => {
  const navigation = useNavigation();
  const { isPhone, isDesk } = useBreakpoint();
  const searchRef = useRef(null);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => rankVehicles(vehicles, query), [vehicles, query]);
  const results = useMemo(() => filterVehicles(matches, filter), [matches, filter]);

  const openVehicle = useCallback(
    (vehicleId) =>
      isPhone
        ? navigation.navigate(ROUTES.vehicle, { vehicleId })
        : navigation.navigate(ROUTES.stock, { vehicleId }, { merge: true }),
    [isPhone, navigation],
  );

  const changeQuery = (text) => {
    // A new search covers all stock, so that a filter left on cannot hide the car.
    if (query === '' && filter !== 'all' && filter !== ARCHIVED_FILTER) onFilterChange('all');
    setQuery(text);
  };

  const searchScannedPlate = (text, candidates) =>
    changeQuery(candidates.find((mark) => vehicles.some(({ vrm }) => vrm === mark)) ?? text);

  const searchKey = `${filter}:${query}`;
  const rows = useBestMatchFirst(results, searchKey);
  const cursorIndex = useBoardKeyboard({
    searchRef,
    searchKey,
    results,
    selectedVehicleId,
    onOpen: openVehicle,
    onClear: () => setQuery(''),
  });

  return (
    <>
      <View
        role={Platform.select({ web: 'search' })}
        style={[styles.toolbar, isPhone && styles.phoneToolbar]}
      >
        <Row gap={0} style={[styles.searchRow, isDesk && styles.deskSearchRow]}>
          <SearchField
            ref={searchRef}
            label="Search stock"
            placeholder={
              isDesk ? 'Key, reg, last six, make or model' : 'Key, reg, last six or model'
            }
            maxLength={100}
            value={query}
            onChangeText={changeQuery}
            suffix={
              <PlateScanButton
                onRead={searchScannedPlate}
                onFailure={() => searchRef.current?.focus()}
              />
            }
            style={styles.searchField}
          />
          {!isDesk && <SpreadsheetMenu onExport={onExportOpen} />}
        </Row>
        <FilterChips vehicles={vehicles} filter={filter} onChange={onFilterChange} />
      </View>
      <VehicleList
        vehicles={rows}
        searchKey={searchKey}
        cursorIndex={cursorIndex}
        selectedVehicleId={selectedVehicleId}
        onOpen={openVehicle}
        emptyState={
          filter === ARCHIVED_FILTER ? null : (
            <StockEmptyState
              query={query.trim()}
              hiddenMatchCount={matches.length}
              onShowAll={() => onFilterChange('all')}
            />
          )
        }
        footer={
          <ServerResults
            query={query.trim()}
            filter={filter}
            selectedVehicleId={selectedVehicleId}
            onOpen={openVehicle}
          />
        }
      />
      {!isDesk && <CheckInButton />}
      {isExportOpen && <ExportSheet filter={filter} query={query} onClose={onExportClose} />}
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.xs, paddingTop: SPACING.gutter, paddingBottom: SPACING.xs },
  phoneToolbar: {
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  searchRow: { marginLeft: SPACING.gutter, marginRight: SPACING.xs },
  deskSearchRow: { marginRight: SPACING.gutter },
  searchField: { flex: 1 },
});

export default StockPane;
