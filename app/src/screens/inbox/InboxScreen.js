import ErrorState from '../../components/feedback/ErrorState.js';
import LoadingState from '../../components/feedback/LoadingState.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import { useAlerts } from '../../context/AlertsProvider.js';
import { useAsyncResult } from '../../hooks/useAsyncResult.js';
import { useNotifications } from '../../hooks/useInbox.js';
import InboxList from './InboxList.js';

const InboxScreen = () => {
  const { refreshInbox } = useAlerts();
  const { error, retry } = useAsyncResult(refreshInbox);
  const notifications = useNotifications();

  const renderBody = () => {
    if (notifications) return <InboxList notifications={notifications} />;
    if (!error) return <LoadingState />;
    return <ErrorState title="Couldn’t load your inbox" message={error.message} onRetry={retry} />;
  };

  return (
    <ScreenFrame title="Inbox" leading="back">
      {renderBody()}
    </ScreenFrame>
  );
};

export default InboxScreen;
