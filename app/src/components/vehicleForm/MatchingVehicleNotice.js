import { formatMakeAndModel, joinCaption } from '@keyrail/domain/formatting';
import { STAGE_LABELS } from '@keyrail/domain/labels';

import { useOpenVehicle } from '../../hooks/useOpenVehicle.js';
import { formatPlateText } from '../../utils/plateText.js';
import Button from '../buttons/Button.js';
import Notice from '../feedback/Notice.js';

/** Describes another vehicle in stock and offers to open it. `children` are further buttons. */
const MatchingVehicleNotice = ({ vehicle, advice, onOpen, children, ...noticeProps }) => {
  const openVehicle = useOpenVehicle();
  const description = joinCaption([
    formatPlateText(vehicle),
    formatMakeAndModel(vehicle),
    STAGE_LABELS[vehicle.stage],
  ]);

  const handleOpen = () => {
    onOpen?.();
    openVehicle(vehicle.id);
  };

  return (
    <Notice message={advice ? `${description}\n${advice}` : description} {...noticeProps}>
      <Button label="Open it" variant="outline" size="small" onPress={handleOpen} />
      {children}
    </Notice>
  );
};

export default MatchingVehicleNotice;
