import { useState } from 'react';

import { useCommands } from '../../hooks/useCommands.js';
import { useCurrentMember, useWorkspace } from '../../hooks/useTeam.js';
import { useVehicle } from '../../hooks/useVehicles.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import LocationPicker from '../vehicle/LocationPicker.js';

/** Takes and returns keys. The caller renders `dialog`, which asks for the location after a return. */
export const useKeyActions = () => {
  const { submitCommand } = useCommands();
  const currentMember = useCurrentMember();
  const hasLocations = useWorkspace()?.locations.length > 0;
  const [returnedVehicleId, setReturnedVehicleId] = useState(null);
  const returnedVehicle = useVehicle(returnedVehicleId);

  const setHolder = (vehicle, fields) => submitCommand('setKeyHolder', vehicle.id, fields);

  const takeKey = (vehicle) =>
    setHolder(vehicle, { holderId: currentMember.id }).then(
      () => showToast(`You have key ${vehicle.keyNumber}`),
      showErrorToast,
    );

  const setReason = (vehicle, reason) =>
    setHolder(vehicle, { holderId: currentMember.id, reason }).catch(showErrorToast);

  const returnKey = (vehicle) =>
    setHolder(vehicle, { holderId: null }).then(() => {
      showToast(`Key ${vehicle.keyNumber} returned`);
      setReturnedVehicleId(vehicle.id);
    }, showErrorToast);

  // The answer is sent as a second return, which must not take the key from its next holder.
  if (returnedVehicle?.keyHolderId) setReturnedVehicleId(null);

  const dialog = returnedVehicle && hasLocations && (
    <LocationPicker
      vehicle={returnedVehicle}
      title="Where did you leave the car?"
      subtitle={`Key ${returnedVehicle.keyNumber} is back in the cabinet.`}
      onSelect={(location) =>
        setHolder(returnedVehicle, { holderId: null, location }).catch(showErrorToast)
      }
      onClose={() => setReturnedVehicleId(null)}
    />
  );

  return { takeKey, setReason, returnKey, dialog };
};
