import { isLive } from '@keyrail/domain/vehicle';
import { useStore } from 'react-redux';

import { buildRefreshChanges, getRefreshQuery } from '../forms/registryFields.js';
import { selectVehicle, selectVehicles } from '../store/vehicleSelectors.js';
import { showErrorToast, showToast } from '../utils/toast.js';
import { useAction } from './useAction.js';
import { useCommands } from './useCommands.js';
import { useRegistryLookup } from './useRegistryLookup.js';
import { useSession } from './useSession.js';
import { usePermission } from './useTeam.js';

/** Looks `vehicle` up again, updates its tax, MOT and recall, and fills its empty details. */
export const useRegistryRefresh = (vehicle) => {
  const store = useStore();
  const { capabilities } = useSession();
  const { isAllowed } = usePermission('lookUpVehicle');
  const { submitCommand } = useCommands();
  const lookUpVehicle = useRegistryLookup();
  const query = getRefreshQuery(vehicle, capabilities);

  const refreshVehicle = async () => {
    const registryFields = await lookUpVehicle(query);
    // Read after the lookup, so that an edit made meanwhile is not overwritten.
    const state = store.getState();
    const currentVehicle = selectVehicle(state, vehicle.id) ?? vehicle;
    const changes = buildRefreshChanges(currentVehicle, registryFields, selectVehicles(state));
    await submitCommand('editVehicle', vehicle.id, changes);
    showToast('Details refreshed');
  };
  const { run, isBusy } = useAction(refreshVehicle, { onError: showErrorToast });

  const canRefresh = query !== null && isAllowed && isLive(vehicle);
  return { canRefresh, isRefreshing: isBusy, refresh: run };
};
