import { isLive } from '@keyrail/domain/vehicle';

import GoToStockButton from '../../components/buttons/GoToStockButton.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import ErrorState from '../../components/feedback/ErrorState.js';
import LoadingState from '../../components/feedback/LoadingState.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import { useVehicleDetails } from '../../hooks/useVehicleDetails.js';
import { formatPlateText } from '../../utils/plateText.js';
import EditVehicleForm from './EditVehicleForm.js';

const ARCHIVED_STATE = {
  icon: 'archive',
  title: 'This car is archived',
  message: 'It can be edited once a manager restores it.',
};
const NOT_FOUND_STATE = {
  icon: 'search-off',
  title: 'Car not found',
  message: 'It is not in this dealership’s stock.',
};

const EditVehicleContent = ({ vehicle, error, retry }) => {
  if (vehicle && isLive(vehicle)) return <EditVehicleForm key={vehicle.id} vehicle={vehicle} />;
  if (vehicle || error?.status === 404) {
    return (
      <EmptyState {...(vehicle ? ARCHIVED_STATE : NOT_FOUND_STATE)}>
        <GoToStockButton />
      </EmptyState>
    );
  }
  if (!error) return <LoadingState message="Loading the car…" />;
  return (
    <ErrorState title="This car could not be loaded" message={error.message} onRetry={retry} />
  );
};

const EditVehicleScreen = ({ route }) => {
  const { vehicle, error, retry } = useVehicleDetails(route.params.vehicleId);

  return (
    <ScreenFrame title={vehicle ? `Edit ${formatPlateText(vehicle)}` : 'Edit'} leading="close">
      <EditVehicleContent vehicle={vehicle} error={error} retry={retry} />
    </ScreenFrame>
  );
};

export default EditVehicleScreen;
