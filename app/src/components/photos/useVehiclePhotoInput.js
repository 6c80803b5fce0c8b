import { LIMITS } from '@keyrail/domain/constants';
import { formatCount } from '@keyrail/domain/formatting';

import { useCommands } from '../../hooks/useCommands.js';
import { showToast } from '../../utils/toast.js';
import { usePhotoInput } from './usePhotoInput.js';

/** A photo input that queues its photos on `vehicle`, or on its task of type `taskType`. */
export const useVehiclePhotoInput = (vehicle, taskType) => {
  const { addPhotos } = useCommands();

  return usePhotoInput({
    destination: { vehicleId: vehicle.id, taskType },
    limit: LIMITS.photosPerVehicle - vehicle.photoCount,
    onPhotos: async (photos) => {
      await addPhotos(vehicle.id, photos, taskType);
      showToast(`${formatCount(photos.length, 'photo')} added`);
    },
  });
};
