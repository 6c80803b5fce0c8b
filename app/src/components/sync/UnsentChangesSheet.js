import { useAttentionItems, useWaitingGroups } from '../../hooks/useUnsentChanges.js';
import SectionHeading from '../display/SectionHeading.js';
import EmptyState from '../feedback/EmptyState.js';
import Sheet from '../overlays/Sheet.js';
import AttentionItem from './AttentionItem.js';
import UnsentGroup from './UnsentGroup.js';

const UnsentChangesSheet = ({ onClose }) => {
  const attentionItems = useAttentionItems();
  const waitingGroups = useWaitingGroups();
  const isEmpty = attentionItems.length + waitingGroups.length === 0;

  return (
    <Sheet
      title="Unsent changes"
      subtitle={isEmpty ? null : 'Kept on this device until the team has them.'}
      onClose={onClose}
    >
      {isEmpty && (
        <EmptyState
          icon="cloud-done"
          tone="green"
          title="Nothing is waiting"
          message="Carry on as usual. Anything you change without a connection is sent when it returns."
        />
      )}
      {attentionItems.length > 0 && <SectionHeading title="Needs attention" />}
      {attentionItems.map((item) => (
        <AttentionItem key={item.entry.command.id} item={item} onLeave={onClose} />
      ))}
      {waitingGroups.length > 0 && <SectionHeading title="Waiting to send" />}
      {waitingGroups.map((entries) => (
        <UnsentGroup key={entries[0].command.vehicleId} entries={entries} />
      ))}
    </Sheet>
  );
};

export default UnsentChangesSheet;
