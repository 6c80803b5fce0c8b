import Button from '../../components/buttons/Button.js';
import Notice from '../../components/feedback/Notice.js';

const DraftNotice = ({ checkIn: { isRestored, isDraftStored }, onDiscard }) => {
  if (!isDraftStored) {
    return (
      <Notice
        type="warning"
        title="This device’s storage is full"
        message="Keep Keyrail open, free some space, then save. Nothing here is stored yet."
      />
    );
  }
  if (!isRestored) return null;

  return (
    <Notice icon="history" title="Unfinished check-in restored">
      <Button label="Start again" variant="outline" size="small" onPress={onDiscard} />
    </Notice>
  );
};

export default DraftNotice;
