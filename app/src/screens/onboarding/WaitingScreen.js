import { useState } from 'react';

import Button from '../../components/buttons/Button.js';
import Notice from '../../components/feedback/Notice.js';
import ConfirmDialog from '../../components/overlays/ConfirmDialog.js';
import { useSession } from '../../hooks/useSession.js';
import OnboardingLayout from './OnboardingLayout.js';
import { useJoinWithdrawal } from './useOnboardingActions.js';

const WaitingScreen = () => {
  const { membership, workspace } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useJoinWithdrawal();

  return (
    <OnboardingLayout
      icon="hourglass-top"
      tone="amber"
      title="Awaiting approval"
      subtitle={`You’ve asked to join ${workspace.name} as ${membership.displayName}.`}
    >
      <Notice
        type="neutral"
        icon="sync"
        message="The stock board opens by itself when an admin lets you in."
      />
      <Button label="Withdraw request" variant="outline" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        visible={isConfirming}
        title="Withdraw your request?"
        message="To ask again, you’ll need the invite code."
        confirmLabel="Withdraw"
        cancelLabel="Keep waiting"
        busy={withdrawal.isBusy}
        onConfirm={withdrawal.run}
        onCancel={() => setIsConfirming(false)}
      />
    </OnboardingLayout>
  );
};

export default WaitingScreen;
