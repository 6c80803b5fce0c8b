import { useReducer } from 'react';

import { ROUTES } from '../../constants/routes.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import { useOpenVehicle } from '../../hooks/useOpenVehicle.js';
import CheckInForm from './CheckInForm.js';

const CheckInScreen = ({ navigation }) => {
  const { isPhone } = useBreakpoint();
  const openVehicle = useOpenVehicle();
  // A new key also cancels the previous car's lookup and plate reading.
  const [formKey, restartForm] = useReducer((key) => key + 1, 0);

  const showVehicle = ({ id: vehicleId }) =>
    isPhone ? navigation.replace(ROUTES.vehicle, { vehicleId }) : openVehicle(vehicleId);

  return <CheckInForm key={formKey} onSaved={showVehicle} onRestart={restartForm} />;
};

export default CheckInScreen;
