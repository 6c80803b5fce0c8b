import Notice from '../../components/feedback/Notice.js';
import { useSession } from '../../hooks/useSession.js';
import OnboardingLayout from './OnboardingLayout.js';

const SuspendedScreen = () => {
  const { workspace } = useSession();

  return (
    <OnboardingLayout
      icon="lock-outline"
      tone="rose"
      title="Access suspended"
      subtitle={`An admin at ${workspace.name} has paused your access to its stock.`}
    >
      <Notice
        type="neutral"
        message="Speak to your admin. If they reinstate you, the stock board will open here by itself."
      />
    </OnboardingLayout>
  );
};

export default SuspendedScreen;
