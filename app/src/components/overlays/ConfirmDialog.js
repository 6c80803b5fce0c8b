import { COLORS } from '../../constants/theme.js';
import Text from '../base/Text.js';
import Button from '../buttons/Button.js';
import Sheet from './Sheet.js';

/** The caller closes the dialog in both `onConfirm` and `onCancel`. */
const ConfirmDialog = ({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  busy,
  onConfirm,
  onCancel,
  children,
  ...sheetProps
}) => (
  <Sheet
    onClose={onCancel}
    footer={
      <>
        <Button label={confirmLabel} busy={busy} onPress={() => onConfirm()} />
        <Button label={cancelLabel} variant="outline" onPress={() => onCancel()} />
      </>
    }
    {...sheetProps}
  >
    {message ? <Text color={COLORS.textSecondary}>{message}</Text> : null}
    {children}
  </Sheet>
);

export default ConfirmDialog;
