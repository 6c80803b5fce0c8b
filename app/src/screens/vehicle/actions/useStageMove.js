import { STAGE_LABELS } from '@keyrail/domain/labels';

import { useAction } from '../../../hooks/useAction.js';
import { useCommands } from '../../../hooks/useCommands.js';
import { showErrorToast, showToast } from '../../../utils/toast.js';

/** Returns `moveToStage(stage)`, which confirms the move in a toast with Undo. */
export const useStageMove = (vehicle) => {
  const { submitCommand } = useCommands();
  const submitStage = (stage) => submitCommand('moveStage', vehicle.id, { stage });

  const moveToStage = async (stage) => {
    await submitStage(stage);
    const undoMove = () => submitStage(vehicle.stage).catch(showErrorToast);
    showToast(`Moved to ${STAGE_LABELS[stage]}`, { action: { label: 'Undo', onPress: undoMove } });
  };

  return useAction(moveToStage, { onError: showErrorToast }).run;
};
