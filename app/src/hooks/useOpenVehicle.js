import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { ROUTES } from '../constants/routes.js';
import { useBreakpoint } from './useBreakpoint.js';
import { useOpenSection } from './useOpenSection.js';

/** Returns `openVehicle(vehicleId)`: a screen of its own on a phone, else Stock's detail pane. */
export const useOpenVehicle = () => {
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const { isPhone } = useBreakpoint();

  return useCallback(
    (vehicleId) => {
      if (isPhone) navigation.navigate(ROUTES.vehicle, { vehicleId });
      else openSection(ROUTES.stock, { vehicleId });
    },
    [isPhone, navigation, openSection],
  );
};
