import { KEY_REASON_LABELS } from '@keyrail/domain/labels';

import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import ListRow from '../display/ListRow.js';
import Chip from '../inputs/Chip.js';
import ChipRow from '../inputs/ChipRow.js';
import KeyActionButton from './KeyActionButton.js';
import { useKeyStatus } from './useKeyStatus.js';

/** Who has the key, with its actions. `keyActions` is the result of useKeyActions. */
const KeyHolderControl = ({ vehicle, keyActions }) => {
  const { status, title, detail } = useKeyStatus(vehicle);
  const isNarrow = useIsNarrow();
  const actionButton = (
    <KeyActionButton vehicle={vehicle} status={status} keyActions={keyActions} />
  );

  return (
    <>
      <ListRow
        icon="vpn-key"
        tone={status === 'in' ? 'grey' : 'amber'}
        title={title}
        subtitle={detail ?? `Key ${vehicle.keyNumber}`}
        trailing={!isNarrow && actionButton}
      />
      {isNarrow && actionButton}
      {status === 'mine' && (
        <ChipRow label="Reason for taking the key" overflow="wrap">
          {Object.entries(KEY_REASON_LABELS).map(([reason, label]) => (
            <Chip
              key={reason}
              label={label}
              selected={reason === vehicle.keyReason}
              onPress={() =>
                keyActions.setReason(vehicle, reason === vehicle.keyReason ? null : reason)
              }
            />
          ))}
        </ChipRow>
      )}
    </>
  );
};

export default KeyHolderControl;
