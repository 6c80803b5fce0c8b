import Button from '../../components/buttons/Button.js';
import Notice from '../../components/feedback/Notice.js';
import { ROUTES } from '../../constants/routes.js';
import { useSession } from '../../hooks/useSession.js';
import OnboardingLayout from './OnboardingLayout.js';

const RejectedScreen = ({ navigation }) => {
  const { membership, workspace } = useSession();

  return (
    <OnboardingLayout
      icon="person-off"
      tone="rose"
      title="Request rejected"
      subtitle={`An admin at ${workspace.name} turned down your request to join.`}
    >
      <Notice
        type="neutral"
        icon="chat-bubble-outline"
        title="Their reason"
        message={membership.rejectionReason}
      />
      <Button label="Ask again" onPress={() => navigation.navigate(ROUTES.join)} />
    </OnboardingLayout>
  );
};

export default RejectedScreen;
