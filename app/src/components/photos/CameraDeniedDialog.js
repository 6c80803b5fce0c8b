import { COLORS } from '../../constants/theme.js';
import { CAN_OPEN_SETTINGS, openSettings } from '../../utils/systemSettings.js';
import Text from '../base/Text.js';
import Button from '../buttons/Button.js';
import Sheet from '../overlays/Sheet.js';

const CameraDeniedDialog = ({ onPickPhotos, onClose }) => {
  const handleOpenSettings = () => {
    onClose();
    openSettings();
  };

  return (
    <Sheet
      title="Keyrail can’t use the camera"
      onClose={onClose}
      footer={
        <>
          {CAN_OPEN_SETTINGS && (
            <Button label="Open Settings" icon="settings" onPress={handleOpenSettings} />
          )}
          <Button
            label="Choose from library"
            icon="photo-library"
            variant="outline"
            onPress={onPickPhotos}
          />
        </>
      }
    >
      <Text color={COLORS.textSecondary}>
        Camera access is turned off. Allow it in Settings to photograph cars and plates, or choose
        photos that you’ve already taken.
      </Text>
    </Sheet>
  );
};

export default CameraDeniedDialog;
