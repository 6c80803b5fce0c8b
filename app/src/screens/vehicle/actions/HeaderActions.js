import { useState } from 'react';

import HeaderAction from '../../../components/layout/HeaderAction.js';
import OptionPicker from '../../../components/overlays/OptionPicker.js';
import { formatPlateText } from '../../../utils/plateText.js';
import { useVehicleActions } from './useVehicleActions.js';

const HeaderActions = ({ vehicle }) => {
  const { actions, dialogs } = useVehicleActions(vehicle);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { disabledReason: editDisabledReason, ...editProps } = actions[0];

  return (
    <>
      <HeaderAction {...editProps} disabled={editDisabledReason !== null} />
      <HeaderAction icon="more-vert" label="More actions" onPress={() => setIsMenuOpen(true)} />
      <OptionPicker
        visible={isMenuOpen}
        title={formatPlateText(vehicle)}
        options={actions.map(({ onPress, ...option }, index) => ({ ...option, value: index }))}
        onSelect={(index) => actions[index].onPress()}
        onClose={() => setIsMenuOpen(false)}
      />
      {dialogs}
    </>
  );
};

export default HeaderActions;
