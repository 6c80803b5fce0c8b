import { formatCount, formatNumber } from '@keyrail/domain/formatting';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useSyncEngine } from '../../context/SyncProvider.js';
import { useIsOffline, useProblemCount, useUnsentCount } from '../../hooks/useSyncStatus.js';
import { showToast } from '../../utils/toast.js';
import SyncBarButton from './SyncBarButton.js';
import UnsentChangesSheet from './UnsentChangesSheet.js';

/** The offline and "needs attention" bars, the list that they open, and the toast for a refusal. */
const SyncBar = () => {
  const { onRefusal } = useSyncEngine();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const unsentCount = useUnsentCount();
  const problemCount = useProblemCount();
  const [isListOpen, setIsListOpen] = useState(false);

  useEffect(() => {
    if (!isFocused) return undefined;
    const action = { label: 'Review', onPress: () => setIsListOpen(true) };
    return onRefusal(({ refusal }) => showToast(refusal.message, { type: 'error', action }));
  }, [isFocused, onRefusal]);

  // Screens lower in the stack stay mounted, and would repeat the announcement.
  if (!isFocused) return null;
  return (
    <>
      <View role="status" aria-live="polite">
        {isOffline && (
          <SyncBarButton
            icon="cloud-off"
            tone="charcoal"
            label="Offline – changes will sync"
            detail={unsentCount > 0 ? `${formatNumber(unsentCount)} waiting` : null}
            onPress={() => setIsListOpen(true)}
          />
        )}
        {problemCount > 0 && (
          <SyncBarButton
            icon="sync-problem"
            tone="amber"
            label={`${formatCount(problemCount, 'change needs', 'changes need')} attention`}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </View>
      {isListOpen && <UnsentChangesSheet onClose={() => setIsListOpen(false)} />}
    </>
  );
};

export default SyncBar;
