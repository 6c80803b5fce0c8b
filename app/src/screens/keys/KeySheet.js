import { formatMakeAndModel, joinCaption } from '@keyrail/domain/formatting';

import Button from '../../components/buttons/Button.js';
import KeyHolderControl from '../../components/keys/KeyHolderControl.js';
import { useKeyStatus } from '../../components/keys/useKeyStatus.js';
import Sheet from '../../components/overlays/Sheet.js';
import { useOpenVehicle } from '../../hooks/useOpenVehicle.js';
import { runAfterModalDismissal } from '../../utils/modalDismissal.js';
import { formatPlateText } from '../../utils/plateText.js';

const KeySheet = ({ vehicle, keyActions, onClose }) => {
  const openVehicle = useOpenVehicle();
  const { status } = useKeyStatus(vehicle);

  // A return opens the location picker, and iOS shows one modal at a time.
  const returnKey = () => {
    onClose();
    runAfterModalDismissal(() => keyActions.returnKey(vehicle));
  };

  const showVehicle = () => {
    onClose();
    openVehicle(vehicle.id);
  };

  return (
    <Sheet
      title={`Key ${vehicle.keyNumber}`}
      subtitle={joinCaption([
        formatPlateText(vehicle),
        formatMakeAndModel(vehicle),
        vehicle.location,
      ])}
      onClose={onClose}
      footer={
        <>
          <Button label="Open the car" variant="outline" onPress={showVehicle} />
          {status === 'out' && (
            <Button label="It’s back in the cabinet" variant="outline" onPress={returnKey} />
          )}
        </>
      }
    >
      <KeyHolderControl vehicle={vehicle} keyActions={{ ...keyActions, returnKey }} />
    </Sheet>
  );
};

export default KeySheet;
