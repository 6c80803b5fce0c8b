import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectIsStockLoaded } from '../store/stockSlice.js';
import { selectVehicle, selectVehicles } from '../store/vehicleSelectors.js';

const isAlwaysEqual = () => true;

/**
 * Every live vehicle with this user's unsent changes applied, the latest arrival first. A covered
 * screen keeps its last list until it is shown again, so that a change renders only the visible one.
 */
export const useVehicles = () =>
  useSelector(selectVehicles, useIsFocused() ? Object.is : isAlwaysEqual);

/** One vehicle from the store, or null. It makes no request. */
export const useVehicle = (vehicleId) => useSelector((state) => selectVehicle(state, vehicleId));

export const useIsStockLoaded = () => useSelector(selectIsStockLoaded);
