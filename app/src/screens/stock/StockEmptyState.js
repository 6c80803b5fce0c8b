import { formatCount } from '@keyrail/domain/formatting';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Button from '../../components/buttons/Button.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import LoadingState from '../../components/feedback/LoadingState.js';
import { ROUTES } from '../../constants/routes.js';
import { useIsOffline } from '../../hooks/useSyncStatus.js';
import { usePermission } from '../../hooks/useTeam.js';
import { useIsStockLoaded } from '../../hooks/useVehicles.js';

/** `hiddenMatchCount` is the number of vehicles that match `query` but not the filter. */
const StockEmptyState = ({ query, hiddenMatchCount, onShowAll }) => {
  const navigation = useNavigation();
  const isStockLoaded = useIsStockLoaded();
  const isOffline = useIsOffline();
  const { isAllowed: canImport } = usePermission('importStock');

  if (!isStockLoaded && isOffline) {
    return (
      <EmptyState
        icon="cloud-off"
        title="Stock isn’t on this device yet"
        message="It will load as soon as there is a signal."
      />
    );
  }
  if (!isStockLoaded) return <LoadingState message="Loading stock" />;

  if (hiddenMatchCount > 0) {
    return (
      <EmptyState title="No cars match this filter" style={styles.compact}>
        <Button
          label={`Show ${formatCount(hiddenMatchCount, 'other car')}`}
          variant="outline"
          onPress={onShowAll}
        />
      </EmptyState>
    );
  }
  if (query) {
    return (
      <EmptyState
        title={`Nothing in stock matches “${query}”`}
        message="Try a key, part of a reg, or a make."
        style={styles.compact}
      />
    );
  }
  return (
    <EmptyState
      icon="directions-car"
      title="No vehicles yet – check in your first car."
      message={canImport && 'Already have a stock list? Bring the whole spreadsheet in at once.'}
    >
      {canImport && (
        <Button
          label="Import a spreadsheet"
          icon="file-upload"
          variant="outline"
          onPress={() => navigation.navigate(ROUTES.import)}
        />
      )}
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  // Keeps the archive and history results that follow above the keyboard.
  compact: { flexGrow: 0 },
});

export default StockEmptyState;
