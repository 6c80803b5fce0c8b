import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useSyncEngine } from '../context/SyncProvider.js';
import { selectDetails } from '../store/detailsSlice.js';
import { selectConfirmedVehiclesById } from '../store/stockSlice.js';
import { selectVehicleEvents, selectVehiclePhotos } from '../store/vehicleSelectors.js';
import { useAsyncResult } from './useAsyncResult.js';
import { useVehicle } from './useVehicles.js';

/**
 * One vehicle, live or archived, with its photos and history, unsent ones included. It shows what
 * is cached at once, and fetches again whenever the vehicle changes on the server.
 */
export const useVehicleDetails = (vehicleId) => {
  const { loadVehicleDetails, loadOlderEvents } = useSyncEngine().vehicleDetails;
  const vehicle = useVehicle(vehicleId);
  const revision = useSelector((state) => selectConfirmedVehiclesById(state)[vehicleId]?.revision);
  const details = useSelector((state) => selectDetails(state, vehicleId));
  const photos = useSelector((state) => selectVehiclePhotos(state, vehicleId));
  const events = useSelector((state) => selectVehicleEvents(state, vehicleId));

  const isKnown = vehicle !== null;
  const load = useMemo(() => {
    const isOnlyOnDevice = isKnown && revision === undefined;
    if (!vehicleId || isOnlyOnDevice) return null;
    return (signal) => loadVehicleDetails(vehicleId, signal);
  }, [loadVehicleDetails, vehicleId, isKnown, revision]);
  const { isLoading, error, retry } = useAsyncResult(load);

  const isComplete = details.fetchedAt !== null || events.at(-1)?.type === 'checked_in';
  const hasContent = isKnown && isComplete;
  return {
    vehicle,
    photos,
    events,
    isLoading: isLoading && !hasContent,
    error: hasContent ? null : error,
    retry,
    hasOlderEvents: details.nextCursor !== null,
    loadOlderEvents: () => loadOlderEvents(vehicleId),
  };
};
