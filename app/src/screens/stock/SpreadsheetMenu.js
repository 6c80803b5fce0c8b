import { useState } from 'react';

import IconButton from '../../components/buttons/IconButton.js';
import OptionPicker from '../../components/overlays/OptionPicker.js';
import { useSpreadsheetActions } from './useSpreadsheetActions.js';

/** Import and Export below desk width, where the header has no room for their labels. */
const SpreadsheetMenu = ({ onExport }) => {
  const [isOpen, setIsOpen] = useState(false);
  const actions = useSpreadsheetActions(onExport);

  return (
    <>
      <IconButton icon="more-vert" label="Spreadsheets" onPress={() => setIsOpen(true)} />
      <OptionPicker
        visible={isOpen}
        title="Spreadsheets"
        options={actions.map(({ label, icon }, index) => ({ value: index, label, icon }))}
        onSelect={(index) => actions[index].onPress()}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default SpreadsheetMenu;
