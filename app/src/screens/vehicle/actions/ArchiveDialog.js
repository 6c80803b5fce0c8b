import { ARCHIVE_REASONS } from '@keyrail/domain/constants';
import { ARCHIVE_REASON_LABELS } from '@keyrail/domain/labels';
import { useState } from 'react';

import Text from '../../../components/base/Text.js';
import SegmentedControl from '../../../components/inputs/SegmentedControl.js';
import ConfirmDialog from '../../../components/overlays/ConfirmDialog.js';
import { useAction } from '../../../hooks/useAction.js';
import { useCommands } from '../../../hooks/useCommands.js';
import { formatPlateText } from '../../../utils/plateText.js';
import { showErrorToast, showToast } from '../../../utils/toast.js';

const REASON_OPTIONS = ARCHIVE_REASONS.map((value) => ({
  value,
  label: ARCHIVE_REASON_LABELS[value],
}));
const REASON_HINTS = {
  sold: 'Handed over to a customer.',
  gone: 'Sent to trade, auction or another site.',
};

const describeEffects = ({ keyNumber }) =>
  [
    keyNumber ? `It leaves the board and frees key ${keyNumber}.` : 'It leaves the board.',
    'Its history stays searchable, and a manager can restore it.',
  ].join(' ');

const ArchiveDialog = ({ vehicle, onClose }) => {
  const { submitCommand } = useCommands();
  const [archiveReason, setArchiveReason] = useState('sold');
  const plateText = formatPlateText(vehicle);

  const archiveVehicle = async () => {
    await submitCommand('moveStage', vehicle.id, { stage: 'archived', archiveReason });
    onClose();
    showToast(`${plateText} archived`);
  };
  const archive = useAction(archiveVehicle, { onError: showErrorToast });

  return (
    <ConfirmDialog
      title={`Archive ${plateText}?`}
      message={describeEffects(vehicle)}
      confirmLabel={`Archive as ${ARCHIVE_REASON_LABELS[archiveReason].toLowerCase()}`}
      busy={archive.isBusy}
      onConfirm={archive.run}
      onCancel={onClose}
    >
      <SegmentedControl
        label="Reason"
        options={REASON_OPTIONS}
        value={archiveReason}
        onChange={setArchiveReason}
      />
      <Text variant="detail">{REASON_HINTS[archiveReason]}</Text>
    </ConfirmDialog>
  );
};

export default ArchiveDialog;
