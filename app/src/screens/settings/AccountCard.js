import { useState } from 'react';

import Card from '../../components/display/Card.js';
import ListRow from '../../components/display/ListRow.js';
import { useAction } from '../../hooks/useAction.js';
import { useSessionActions } from '../../hooks/useSession.js';
import { useUnsentCount } from '../../hooks/useSyncStatus.js';
import { showErrorToast } from '../../utils/toast.js';
import AccountDialog from './AccountDialog.js';

const AccountCard = () => {
  const unsentCount = useUnsentCount();
  const signOut = useAction(useSessionActions().signOut, { onError: showErrorToast });
  const [actionToConfirm, setActionToConfirm] = useState(null);

  const handleSignOut = () => (unsentCount > 0 ? setActionToConfirm('signOut') : signOut.run());

  return (
    <Card title="Account">
      <ListRow icon="logout" title="Sign out" trailing={null} onPress={handleSignOut} />
      <ListRow
        icon="devices"
        title="Sign out everywhere"
        subtitle="For a lost phone or a shared computer"
        trailing={null}
        onPress={() => setActionToConfirm('signOutEverywhere')}
      />
      <ListRow
        icon="delete-outline"
        tone="rose"
        title="Delete my account"
        trailing={null}
        onPress={() => setActionToConfirm('deleteAccount')}
      />
      {actionToConfirm && (
        <AccountDialog actionName={actionToConfirm} onClose={() => setActionToConfirm(null)} />
      )}
    </Card>
  );
};

export default AccountCard;
