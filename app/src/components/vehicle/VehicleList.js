import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_HEIGHT } from '../buttons/FloatingButton.js';
import PageList from '../layout/PageList.js';
import VehicleRow from './VehicleRow.js';
import { SPACING } from '../../constants/theme.js';
import { useNow } from '../../hooks/useNow.js';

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
  const highlightedId = vehicles[cursorIndex]?.id ?? selectedVehicleId;

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  // scrollToIndex works over several renders, and throws if the list gets shorter meanwhile.
  useEffect(() => {
    const list = listRef.current;
    const row = cursorIndex >= 0 && list?.getLayout(cursorIndex);
    if (!row) return;
    const centredOffset = row.y - (list.getWindowSize().height - row.height) / 2;
    list.scrollToOffset({ offset: Math.max(0, centredOffset), animated: false });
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
    <PageList
      ref={listRef}
      data={vehicles}
      renderItem={renderItem}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      contentContainerStyle={{
        paddingTop: SPACING.sm,
        paddingHorizontal: SPACING.gutter,
        paddingBottom: FLOATING_BUTTON_HEIGHT + SPACING.lg + insets.bottom,
      }}
    />
  );
};

export default VehicleList;
