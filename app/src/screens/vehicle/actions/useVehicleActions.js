import { getPrepStage } from '@keyrail/domain/vehicle';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ROUTES } from '../../../constants/routes.js';
import { usePermission } from '../../../hooks/useTeam.js';
import ArchiveDialog from './ArchiveDialog.js';
import StagePicker from './StagePicker.js';
import { useStageMove } from './useStageMove.js';

/**
 * The actions on a live vehicle, each `{ label, icon, disabledReason, onPress }`, with Edit first.
 * The caller renders `dialogs`.
 */
export const useVehicleActions = (vehicle) => {
  const navigation = useNavigation();
  const editPermission = usePermission('editVehicle');
  const stagePermission = usePermission('moveStage');
  const moveToStage = useStageMove(vehicle);
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  const editAction = {
    label: 'Edit',
    icon: 'edit',
    disabledReason: editPermission.denialReason,
    onPress: () => navigation.navigate(ROUTES.editVehicle, { vehicleId: vehicle.id }),
  };
  const stageActions = [
    vehicle.stage === 'sold'
      ? {
          label: 'Sale fell through',
          icon: 'undo',
          onPress: () => moveToStage(getPrepStage(vehicle)),
        }
      : { label: 'Move stage', icon: 'swap-horiz', onPress: () => setDialogName('stage') },
    { label: 'Archive', icon: 'archive', onPress: () => setDialogName('archive') },
  ].map((action) => ({ ...action, disabledReason: stagePermission.denialReason }));

  const handleStageSelect = (stage) => {
    if (stage === 'archived') setDialogName('archive');
    else if (stage !== vehicle.stage) moveToStage(stage);
  };

  const dialogs = (
    <>
      {dialogName === 'stage' && (
        <StagePicker vehicle={vehicle} onSelect={handleStageSelect} onClose={closeDialog} />
      )}
      {dialogName === 'archive' && <ArchiveDialog vehicle={vehicle} onClose={closeDialog} />}
    </>
  );

  return { actions: [editAction, ...stageActions], dialogs };
};
