import { isConflictError } from '../../forms/conflicts.js';
import { useAction } from '../../hooks/useAction.js';
import { useCommands } from '../../hooks/useCommands.js';
import { usePermission } from '../../hooks/useTeam.js';
import { useVehicle } from '../../hooks/useVehicles.js';
import { formatPlateText } from '../../utils/plateText.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import Button from '../buttons/Button.js';
import Notice from '../feedback/Notice.js';
import MatchingVehicleNotice from './MatchingVehicleNotice.js';

const SOLD_ADVICE = 'A sold car keeps its key, registration and VIN until it is archived.';

/**
 * For a duplicate VRM, VIN or key `error`, offers to open the vehicle that has it, and to archive
 * that vehicle if it is sold. Renders nothing for any other `error`.
 */
const BlockingVehicleNotice = ({ error, onArchived, onOpen }) => {
  const vehicle = useVehicle(error?.details?.vehicleId);
  const { isAllowed: canArchive } = usePermission('moveStage');
  const { submitCommand } = useCommands();

  const archiveVehicle = async () => {
    await submitCommand('moveStage', vehicle.id, { stage: 'archived', archiveReason: 'sold' });
    showToast(`${formatPlateText(vehicle)} archived`);
    onArchived?.();
  };
  const archive = useAction(archiveVehicle, { onError: showErrorToast });

  if (!isConflictError(error)) return null;
  if (!vehicle) return <Notice type="error" title={error.message} />;

  const isSold = vehicle.stage === 'sold';
  return (
    <MatchingVehicleNotice
      type="error"
      title={error.message}
      vehicle={vehicle}
      advice={isSold && SOLD_ADVICE}
      onOpen={onOpen}
    >
      {isSold && canArchive && (
        <Button
          label="Archive it"
          variant="dark"
          size="small"
          busy={archive.isBusy}
          onPress={archive.run}
        />
      )}
    </MatchingVehicleNotice>
  );
};

export default BlockingVehicleNotice;
