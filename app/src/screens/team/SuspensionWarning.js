import { formatCount } from '@keyrail/domain/formatting';
import { listOpenTasks } from '@keyrail/domain/tasks';

import Text from '../../components/base/Text.js';
import Notice from '../../components/feedback/Notice.js';
import { COLORS } from '../../constants/theme.js';
import { useVehicles } from '../../hooks/useVehicles.js';

/** What suspending `member` does, with the tasks and keys that they have now. */
const SuspensionWarning = ({ member }) => {
  const vehicles = useVehicles();
  const openTasks = vehicles.flatMap(listOpenTasks).filter((task) => task.assignee === member.id);
  const heldKeyNumbers = vehicles
    .filter(({ keyHolderId }) => keyHolderId === member.id)
    .map(({ keyNumber }) => keyNumber);

  return (
    <>
      <Text color={COLORS.textSecondary}>
        They lose access straight away, and the stock is removed from their devices. An admin can
        reinstate them later.
      </Text>
      {openTasks.length > 0 && (
        <Notice
          icon="checklist"
          message={`${formatCount(openTasks.length, 'open task')} of theirs will become unassigned.`}
        />
      )}
      {heldKeyNumbers.length > 0 && (
        <Notice
          type="warning"
          icon="vpn-key"
          message={`They still have ${heldKeyNumbers.length === 1 ? 'key' : 'keys'} ${heldKeyNumbers.join(', ')}.`}
        />
      )}
    </>
  );
};

export default SuspensionWarning;
