import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import ConfirmDialog from './ConfirmDialog.js';

/** While `hasChanges`, asks before its screen is closed by any button, gesture or link. */
const UnsavedChangesGuard = ({ hasChanges }) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  useUnloadWarning(hasChanges);

  const leaveScreen = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      title="Discard your changes?"
      message="What you typed hasn’t been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(null)}
    />
  );
};

export default UnsavedChangesGuard;
