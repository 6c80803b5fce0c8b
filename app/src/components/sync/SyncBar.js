import { formatCount, formatNumber } from '@keyrail/domain/formatting';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

import { ROUTES } from '../../constants/routes.js';
import { useSyncEngine } from '../../context/SyncProvider.js';
import { useIsOffline, useProblemCount, useUnsentCount } from '../../hooks/useSyncStatus.js';
import { showToast } from '../../utils/toast.js';
import SyncBarButton from './SyncBarButton.js';

/** The offline and "needs attention" bars, and the toast for a refusal. */
const SyncBar = () => {
  const { onRefusal } = useSyncEngine();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const unsentCount = useUnsentCount();
  const problemCount = useProblemCount();
  const navigation = useNavigation();
  const isListOpen = useRoute().name === ROUTES.unsent;
  const openList = useMemo(
    () => (isListOpen ? null : () => navigation.navigate(ROUTES.unsent)),
    [isListOpen, navigation],
  );

  useEffect(() => {
    if (!isFocused) return undefined;
    const action = openList && { label: 'Review', onPress: openList };
    return onRefusal(({ refusal }) => showToast(refusal.message, { type: 'error', action }));
  }, [isFocused, onRefusal, openList]);

  // Screens lower in the stack stay mounted, and would repeat the announcement.
  if (!isFocused) return null;
  return (
    <View role="status" aria-live="polite">
      {isOffline && (
        <SyncBarButton
          icon="cloud-off"
          tone="charcoal"
          label="Offline – changes will sync"
          detail={unsentCount > 0 ? `${formatNumber(unsentCount)} waiting` : null}
          onPress={openList}
        />
      )}
      {problemCount > 0 && !isListOpen && (
        <SyncBarButton
          icon="sync-problem"
          tone="amber"
          label={`${formatCount(problemCount, 'change needs', 'changes need')} attention`}
          onPress={openList}
        />
      )}
    </View>
  );
};

export default SyncBar;
