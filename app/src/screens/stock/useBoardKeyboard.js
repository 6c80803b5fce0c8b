import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useKeyDown } from '../../hooks/useKeyDown';

const ARROW_STEPS = { ArrowDown: 1, ArrowUp: -1 };

const isOtherControlEvent = ({ target }) =>
  target.closest('input, textarea, [role=dialog]') !== null;

/**
 * "/" focuses the search field, the arrow keys move a cursor through `results`, Enter opens the
 * vehicle under it, and Escape clears the search. Returns the cursor's index, or -1.
 */
export const useBoardKeyboard = ({
  searchRef,
  searchKey,
  results,
  selectedVehicleId,
  onOpen,
  onClear,
}) => {
  const isScreenFocused = useIsFocused();
  const [cursor, setCursor] = useState(null);

  // The cursor belongs to one search and one selection, and lapses when either changes.
  const cursorScope = `${searchKey}:${selectedVehicleId}`;
  const findResultIndex = (vehicleId) => results.findIndex(({ id }) => id === vehicleId);
  const cursorIndex = cursor?.scope === cursorScope ? findResultIndex(cursor.vehicleId) : -1;

  const moveCursor = (step) => {
    const startIndex = cursorIndex === -1 ? findResultIndex(selectedVehicleId) : cursorIndex;
    const vehicle = results[startIndex + step];
    if (vehicle) setCursor({ scope: cursorScope, vehicleId: vehicle.id });
    searchRef.current.focus();
  };

  const openCursorVehicle = () => {
    const vehicle = results[Math.max(cursorIndex, 0)];
    setCursor(null);
    if (vehicle) onOpen(vehicle.id);
  };

  const findKeyHandler = ({ key, target }) => {
    const isInSearchField = target === searchRef.current;
    if (key in ARROW_STEPS && !target.closest('[role=region]'))
      return () => moveCursor(ARROW_STEPS[key]);
    if (key === '/' && !isInSearchField) return () => searchRef.current.select();
    if (key === 'Enter' && isInSearchField) return openCursorVehicle;
    if (key === 'Escape' && isInSearchField) return onClear;
    return null;
  };

  useKeyDown((event) => {
    if (!isScreenFocused || event.ctrlKey || event.metaKey || event.altKey) return;
    if (event.target !== searchRef.current && isOtherControlEvent(event)) return;
    const handleKey = findKeyHandler(event);
    if (!handleKey) return;
    event.preventDefault();
    handleKey();
  });

  return cursorIndex;
};
