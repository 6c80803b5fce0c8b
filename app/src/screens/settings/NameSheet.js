import { useState } from 'react';

import Button from '../../components/buttons/Button.js';
import TextField from '../../components/inputs/TextField.js';
import Sheet from '../../components/overlays/Sheet.js';
import { useNameChange } from './useNameChange.js';

const NameSheet = ({ currentName, onClose }) => {
  const [name, setName] = useState(currentName);
  const nameChange = useNameChange({ onSaved: onClose });
  const saveName = () => nameChange.run(name);

  return (
    <Sheet
      title="Change my name"
      onClose={onClose}
      footer={<Button label="Save" busy={nameChange.isBusy} onPress={saveName} />}
    >
      <TextField
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        label="Your name"
        hint="Your team sees this on tasks, keys and history."
        value={name}
        error={nameChange.error?.message}
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
};

export default NameSheet;
