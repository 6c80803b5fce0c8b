import { joinCaption } from '@keyrail/domain/formatting';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { formatPlateText } from '../utils/plateText.js';
import { useVehicle } from './useVehicles.js';

/** Titles the browser tab with the screen's name, after the plate of the car that it shows. */
export const useDocumentTitle = (screenTitle, vehicleId) => {
  const navigation = useNavigation();
  const vehicle = useVehicle(vehicleId);
  const title = joinCaption([vehicle && formatPlateText(vehicle), screenTitle]);

  // A layout effect, so that a screen can set a more specific title in its own effect.
  useLayoutEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);
};
