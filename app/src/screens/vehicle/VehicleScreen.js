import { isLive } from '@keyrail/domain/vehicle';

import ScreenFrame from '../../components/layout/ScreenFrame.js';
import { useVehicle } from '../../hooks/useVehicles.js';
import { formatPlateText } from '../../utils/plateText.js';
import HeaderActions from './actions/HeaderActions.js';
import VehiclePage from './VehiclePage.js';

const VehicleScreen = ({ route }) => {
  const { vehicleId } = route.params;
  const vehicle = useVehicle(vehicleId);

  return (
    <ScreenFrame
      title={vehicle ? formatPlateText(vehicle) : 'Vehicle'}
      leading="back"
      actions={vehicle && isLive(vehicle) && <HeaderActions key={vehicleId} vehicle={vehicle} />}
    >
      <VehiclePage vehicleId={vehicleId} />
    </ScreenFrame>
  );
};

export default VehicleScreen;
