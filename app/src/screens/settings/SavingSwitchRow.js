import { useState } from 'react';

import SwitchRow from '../../components/inputs/SwitchRow.js';
import { useAction } from '../../hooks/useAction.js';
import { showErrorToast } from '../../utils/toast.js';

/** Shows the new value while `onSave(value)` runs, and goes back to `value` if that fails. */
const SavingSwitchRow = ({ value, onSave, ...rowProps }) => {
  const [requestedValue, setRequestedValue] = useState(value);
  const save = useAction(
    (nextValue) => {
      setRequestedValue(nextValue);
      return onSave(nextValue);
    },
    { onError: showErrorToast },
  );

  return (
    <SwitchRow
      {...rowProps}
      value={save.isBusy ? requestedValue : value}
      onValueChange={save.run}
    />
  );
};

export default SavingSwitchRow;
