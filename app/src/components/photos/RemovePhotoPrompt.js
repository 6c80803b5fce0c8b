import { StyleSheet } from 'react-native';

import { COLORS } from '../../constants/theme.js';
import { useAction } from '../../hooks/useAction.js';
import { showErrorToast } from '../../utils/toast.js';
import Text from '../base/Text.js';
import Button from '../buttons/Button.js';
import Row from '../layout/Row.js';

/** Asks in the viewer's footer, so that the photo stays in view. */
const RemovePhotoPrompt = ({ onConfirm, onCancel }) => {
  const removal = useAction(onConfirm, { onError: showErrorToast });

  return (
    <Row wrap style={styles.prompt}>
      <Text role="alert" variant="label" color={COLORS.textOnDark}>
        Remove this photo?
      </Text>
      <Button label="Keep" variant="outline" size="small" onPress={onCancel} />
      <Button label="Remove" size="small" busy={removal.isBusy} onPress={removal.run} />
    </Row>
  );
};

const styles = StyleSheet.create({
  prompt: { justifyContent: 'center' },
});

export default RemovePhotoPrompt;
