import { getLastAdminBlocker } from '@keyrail/domain/members';
import { useState } from 'react';

import Button from '../../components/buttons/Button.js';
import ConnectionNotice from '../../components/feedback/ConnectionNotice.js';
import FormErrorNotice from '../../components/feedback/FormErrorNotice.js';
import Notice from '../../components/feedback/Notice.js';
import Sheet from '../../components/overlays/Sheet.js';
import RoleFields from '../../components/people/RoleFields.js';
import { useIsOffline } from '../../hooks/useSyncStatus.js';
import { useCurrentMember, useMembers } from '../../hooks/useTeam.js';
import SuspensionWarning from './SuspensionWarning.js';
import { useMemberUpdate } from './useMemberUpdate.js';

/** Suspension is confirmed in the same Sheet, because iOS presents one modal at a time. */
const MemberSheet = ({ member, onClose }) => {
  const [changes, setChanges] = useState({});
  const [isConfirming, setIsConfirming] = useState(false);
  const update = useMemberUpdate(member, { onSaved: onClose });
  const lastAdminBlocker = getLastAdminBlocker(member, useMembers());
  const isOwnMembership = useCurrentMember().id === member.id;
  const isOffline = useIsOffline();
  const editedMember = { ...member, ...changes };
  const isLosingAdminRole = isOwnMembership && (isConfirming || editedMember.role !== 'admin');

  const renderSubmitButton = (label, submittedChanges) => (
    <Button
      label={label}
      busy={update.isBusy}
      disabled={isOffline}
      onPress={() => update.run(submittedChanges)}
    />
  );

  const renderFooter = () => {
    if (isConfirming) {
      return (
        <>
          {renderSubmitButton('Suspend now', { state: 'suspended' })}
          <Button label="Cancel" variant="outline" onPress={() => setIsConfirming(false)} />
        </>
      );
    }
    if (member.state === 'suspended') {
      return renderSubmitButton('Reinstate', { ...changes, state: 'active' });
    }
    return (
      <>
        {renderSubmitButton('Save', changes)}
        <Button
          label="Suspend"
          variant="danger"
          disabled={isOffline || lastAdminBlocker !== null}
          onPress={() => setIsConfirming(true)}
        />
      </>
    );
  };

  return (
    <Sheet
      title={isConfirming ? `Suspend ${member.displayName}?` : member.displayName}
      subtitle={member.email}
      footer={renderFooter()}
      onClose={onClose}
    >
      {isConfirming ? (
        <SuspensionWarning member={member} />
      ) : (
        <RoleFields
          value={editedMember}
          roleDisabledReason={lastAdminBlocker}
          onChange={(change) => setChanges({ ...changes, ...change })}
        />
      )}
      {isLosingAdminRole && (
        <Notice
          type="warning"
          message="This is your own account. Only another admin can undo this."
        />
      )}
      <ConnectionNotice message="Team changes need a connection." />
      <FormErrorNotice action={update} />
    </Sheet>
  );
};

export default MemberSheet;
