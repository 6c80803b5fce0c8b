import { isLive } from '@keyrail/domain/vehicle';

import GoToStockButton from '../../components/buttons/GoToStockButton.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import { useVehicleDetails } from '../../hooks/useVehicleDetails.js';
import { formatPlateText } from '../../utils/plateText.js';
import VehicleUnavailable from '../vehicle/VehicleUnavailable.js';
import EditVehicleForm from './EditVehicleForm.js';

const EditVehicleContent = ({ vehicle, error, onRetry }) => {
  if (!vehicle) return <VehicleUnavailable error={error} onRetry={onRetry} />;
  if (isLive(vehicle)) return <EditVehicleForm key={vehicle.id} vehicle={vehicle} />;

  return (
    <EmptyState
      icon="archive"
      title="This car is archived"
      message="It can be edited once a manager restores it."
    >
      <GoToStockButton />
    </EmptyState>
  );
};

const EditVehicleScreen = ({ route }) => {
  const { vehicle, error, retry } = useVehicleDetails(route.params.vehicleId);

  return (
    <ScreenFrame title={vehicle ? `Edit ${formatPlateText(vehicle)}` : 'Edit'} leading="close">
      <EditVehicleContent vehicle={vehicle} error={error} onRetry={retry} />
    </ScreenFrame>
  );
};

export default EditVehicleScreen;
