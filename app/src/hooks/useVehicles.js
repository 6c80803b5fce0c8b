import { useSelector } from 'react-redux';

import { selectIsStockLoaded } from '../store/stockSlice.js';
import { selectVehicle, selectVehicles } from '../store/vehicleSelectors.js';

/** Every live vehicle with this user's unsent changes applied, the latest arrival first. */
export const useVehicles = () => useSelector(selectVehicles);

/** One vehicle from the store, or null. It makes no request. */
export const useVehicle = (vehicleId) => useSelector((state) => selectVehicle(state, vehicleId));

export const useIsStockLoaded = () => useSelector(selectIsStockLoaded);
