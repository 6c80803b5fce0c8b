import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_HEIGHT } from '../buttons/FloatingButton.js';
import VehicleRow from './VehicleRow.js';
import { SPACING } from '../../constants/theme.js';
import { useAction } from '../../hooks/useAction.js';
import { useNow } from '../../hooks/useNow.js';
import { useSyncNow } from '../../hooks/useSyncStatus.js';

// By default FlashList keeps a visible row in view when the order changes, hiding the best match.
const SCROLL_ANCHORING = { disabled: true };

const getVehicleId = ({ id }) => id;

/** Scrolls to the top when `searchKey` changes, and to the row at `cursorIndex`. */
const VehicleList = ({
  vehicles,
  searchKey,
  cursorIndex = -1,
  getNote,
  selectedVehicleId,
  onOpen,
  emptyState,
  footer,
}) => {
  const listRef = useRef(null);
  const now = useNow();
  const insets = useSafeAreaInsets();
  const refresh = useAction(useSyncNow());
  const highlightedId = vehicles[cursorIndex]?.id ?? selectedVehicleId;

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  useEffect(() => {
    if (cursorIndex >= 0) listRef.current?.scrollToIndex({ index: cursorIndex, viewPosition: 0.5 });
  }, [cursorIndex]);

  const renderItem = useCallback(
    ({ item }) => (
      <VehicleRow
        vehicle={item}
        now={now}
        note={getNote?.(item)}
        highlighted={item.id === highlightedId}
        onOpen={onOpen}
      />
    ),
    [now, getNote, highlightedId, onOpen],
  );

  return (
    <FlashList
      ref={listRef}
      data={vehicles}
      keyExtractor={getVehicleId}
      renderItem={renderItem}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshing={refresh.isBusy}
      onRefresh={refresh.run}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingTop: SPACING.sm,
        paddingHorizontal: SPACING.gutter,
        paddingBottom: FLOATING_BUTTON_HEIGHT + SPACING.lg + insets.bottom,
      }}
    />
  );
};

export default VehicleList;
