import { RefreshControl } from 'react-native';

import PermissionNotice from '../../components/alerts/PermissionNotice.js';
import Button from '../../components/buttons/Button.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import ScrollPage from '../../components/layout/ScrollPage.js';
import { SIZES } from '../../constants/theme.js';
import { useAlerts } from '../../context/AlertsProvider.js';
import { useAction } from '../../hooks/useAction.js';
import { useBannerPermission } from '../../hooks/useBannerPermission.js';
import { useUnreadIds } from '../../hooks/useInbox.js';
import { useOpenAlert } from '../../hooks/useOpenAlert.js';
import { showErrorToast } from '../../utils/toast.js';
import InboxSection from './InboxSection.js';

const InboxList = ({ notifications }) => {
  const { refreshInbox, markRead } = useAlerts();
  const refresh = useAction(refreshInbox, { onError: showErrorToast });
  const unreadIds = useUnreadIds();
  const permission = useBannerPermission();
  const openAlert = useOpenAlert();

  const handleOpen = (notification) => {
    if (!notification.isRead) markRead([notification.id]);
    openAlert(notification);
  };

  return (
    <ScrollPage
      maxWidth={SIZES.form}
      refreshControl={<RefreshControl refreshing={refresh.isBusy} onRefresh={refresh.run} />}
    >
      {permission.status === 'undetermined' && <PermissionNotice {...permission} />}
      {notifications.length === 0 && (
        <EmptyState
          icon="notifications-none"
          title="Nothing for you yet"
          message="Arrivals, your tasks, key reminders, approvals and mentions stay here for 30 days."
        />
      )}
      <InboxSection
        title="New"
        action={
          <Button
            label="Mark all read"
            variant="text"
            size="small"
            onPress={() => markRead(unreadIds)}
          />
        }
        notifications={notifications.filter(({ isRead }) => !isRead)}
        onOpen={handleOpen}
      />
      <InboxSection
        title="Earlier"
        notifications={notifications.filter(({ isRead }) => isRead)}
        onOpen={handleOpen}
      />
    </ScrollPage>
  );
};

export default InboxList;
