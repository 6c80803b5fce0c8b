import { ALERT_TOPICS } from '@keyrail/domain/alerts/topics';
import { useIsFocused } from '@react-navigation/native';

import PermissionNotice from '../../components/alerts/PermissionNotice.js';
import Card from '../../components/display/Card.js';
import Divider from '../../components/display/Divider.js';
import { TOPIC_APPEARANCES } from '../../constants/alertTopics.js';
import { useAlerts } from '../../context/AlertsProvider.js';
import { useAsyncResult } from '../../hooks/useAsyncResult.js';
import { useBannerPermission } from '../../hooks/useBannerPermission.js';
import { useAlertPreferences } from '../../hooks/useInbox.js';
import SavingSwitchRow from './SavingSwitchRow.js';

const NotificationsCard = () => {
  const { refreshPreferences, setTopicEnabled, setEmailEnabled } = useAlerts();
  const { topics, isEmailEnabled } = useAlertPreferences();
  const permission = useBannerPermission();
  // Another device may have changed them. Offline, the stored copy shows.
  useAsyncResult(useIsFocused() ? refreshPreferences : null);

  return (
    <Card title="Notifications">
      <PermissionNotice {...permission} />
      {ALERT_TOPICS.map((topic) => (
        <SavingSwitchRow
          key={topic}
          {...TOPIC_APPEARANCES[topic]}
          value={topics.includes(topic)}
          disabled={permission.status === 'denied'}
          onSave={(isEnabled) => setTopicEnabled(topic, isEnabled)}
        />
      ))}
      <Divider />
      <SavingSwitchRow
        icon="mail-outline"
        title="Email what I miss"
        subtitle="Tasks, approvals and keys, if unread after 10 minutes"
        value={isEmailEnabled}
        onSave={setEmailEnabled}
      />
    </Card>
  );
};

export default NotificationsCard;
