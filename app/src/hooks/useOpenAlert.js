import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../constants/routes.js';
import { useOpenSection } from './useOpenSection.js';
import { useOpenVehicle } from './useOpenVehicle.js';

/** Returns `openAlert({ kind, vehicleId })`, which shows what the alert is about. */
export const useOpenAlert = () => {
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const openVehicle = useOpenVehicle();

  return ({ kind, vehicleId }) => {
    if (vehicleId) openVehicle(vehicleId);
    else if (kind === 'summary') navigation.navigate(ROUTES.inbox);
    else if (kind === 'join_requested') openSection(ROUTES.approvals, { tab: 'people' });
    else openSection(ROUTES.stock);
  };
};
