import Button from '../../components/buttons/Button.js';
import SectionHeading from '../../components/display/SectionHeading.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import ScrollPage from '../../components/layout/ScrollPage.js';
import { SIZES } from '../../constants/theme.js';
import { useAttentionItems, useWaitingGroups } from '../../hooks/useUnsentChanges.js';
import AttentionItem from './AttentionItem.js';
import UnsentGroup from './UnsentGroup.js';

const UnsentChangesScreen = ({ navigation }) => {
  const attentionItems = useAttentionItems();
  const waitingGroups = useWaitingGroups();

  return (
    <ScreenFrame title="Unsent changes" leading="back">
      <ScrollPage maxWidth={SIZES.form}>
        {attentionItems.length + waitingGroups.length === 0 && (
          <EmptyState
            icon="cloud-done"
            tone="green"
            title="Nothing is waiting"
            message="Anything you change without a connection is kept here until it has been sent."
          >
            <Button label="Done" variant="outline" onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
        {attentionItems.length > 0 && <SectionHeading title="Needs attention" />}
        {attentionItems.map((item) => (
          <AttentionItem key={item.entry.command.id} item={item} />
        ))}
        {waitingGroups.length > 0 && <SectionHeading title="Waiting to send" />}
        {waitingGroups.map((entries) => (
          <UnsentGroup key={entries[0].command.vehicleId} entries={entries} />
        ))}
      </ScrollPage>
    </ScreenFrame>
  );
};

export default UnsentChangesScreen;
