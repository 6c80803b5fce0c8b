import { getDenialReason } from '@keyrail/domain/permissions';
import { canRemovePhoto } from '@keyrail/domain/photos';
import { isLive } from '@keyrail/domain/vehicle';

import { useCommands } from '../../hooks/useCommands.js';
import { useCurrentMember } from '../../hooks/useTeam.js';
import PhotoStrip from './PhotoStrip.js';
import { useVehiclePhotoInput } from './useVehiclePhotoInput.js';

/** `photos` of `vehicle`, with adding and removing. New photos go to its task of type `taskType`. */
const VehiclePhotos = ({ vehicle, taskType, ...stripProps }) => {
  const member = useCurrentMember();
  const { removePhoto } = useCommands();
  const photoInput = useVehiclePhotoInput(vehicle, taskType);
  if (!isLive(vehicle)) return <PhotoStrip {...stripProps} />;

  const getRemovalDenialReason = (photo) =>
    canRemovePhoto(member, photo) ? null : getDenialReason(member.role, 'removeAnyPhoto');

  return (
    <PhotoStrip
      photoInput={photoInput}
      onRemove={removePhoto}
      getRemovalDenialReason={getRemovalDenialReason}
      {...stripProps}
    />
  );
};

export default VehiclePhotos;
