import { useFixes } from '../../hooks/useUnsentChanges.js';
import { isCheckInEntry } from '../../store/outboxEntry.js';
import { showErrorToast } from '../../utils/toast.js';
import Text from '../../components/base/Text.js';
import Button from '../../components/buttons/Button.js';
import Row from '../../components/layout/Row.js';

const DiscardPrompt = ({ entry, onCancel }) => {
  const { discardEntry } = useFixes();
  return (
    <>
      <Text role="alert" variant="label">
        {isCheckInEntry(entry)
          ? 'Discard this check-in, with its photos and later changes? This cannot be undone.'
          : 'Discard this change? This cannot be undone.'}
      </Text>
      <Row wrap>
        <Button
          size="small"
          label="Yes, discard"
          onPress={() => discardEntry(entry).catch(showErrorToast)}
        />
        <Button size="small" variant="outline" label="Keep it" onPress={onCancel} />
      </Row>
    </>
  );
};

export default DiscardPrompt;
