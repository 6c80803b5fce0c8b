import { ARCHIVE_REASON_LABELS } from '@keyrail/domain/labels';
import { formatUkDate } from '@keyrail/domain/time';
import { getPrepStage } from '@keyrail/domain/vehicle';

import Button from '../../../components/buttons/Button.js';
import Notice from '../../../components/feedback/Notice.js';
import BlockingVehicleNotice from '../../../components/vehicleForm/BlockingVehicleNotice.js';
import { useAction } from '../../../hooks/useAction.js';
import { useCommands } from '../../../hooks/useCommands.js';
import { usePermission } from '../../../hooks/useTeam.js';
import { showErrorToast, showToast } from '../../../utils/toast.js';

const formatTitle = ({ archiveReason, archivedAt }) =>
  archiveReason
    ? `${ARCHIVE_REASON_LABELS[archiveReason]}, and archived on ${formatUkDate(archivedAt)}`
    : `Archived on ${formatUkDate(archivedAt)}`;

/** A duplicate is shown by BlockingVehicleNotice, with its own actions. */
const showRestoreError = (error) => {
  if (error.code !== 'duplicate_vehicle') showErrorToast(error);
};

const ArchivedNotice = ({ vehicle }) => {
  const { submitCommand } = useCommands();
  const { isAllowed, denialReason } = usePermission('restoreVehicle');

  const restoreVehicle = async () => {
    const restored = await submitCommand('moveStage', vehicle.id, { stage: getPrepStage(vehicle) });
    showToast(
      restored.keyNumber === vehicle.keyNumber
        ? 'Back in stock'
        : `Back in stock. Key ${vehicle.keyNumber} is now on another car, so give it a new one.`,
    );
  };
  const restore = useAction(restoreVehicle, { onError: showRestoreError });

  return (
    <>
      <Notice
        type="warning"
        icon="archive"
        title={formatTitle(vehicle)}
        message={`This car is read-only. ${denialReason ?? 'Restore it to make changes.'}`}
      >
        <Button
          label="Restore"
          icon="unarchive"
          variant="outline"
          size="small"
          disabled={!isAllowed}
          busy={restore.isBusy}
          onPress={restore.run}
        />
      </Notice>
      <BlockingVehicleNotice error={restore.error} onArchived={restore.run} />
    </>
  );
};

export default ArchivedNotice;
