import { Platform } from 'react-native';

import { CAN_OPEN_SETTINGS, openSettings } from '../../utils/systemSettings.js';
import Button from '../buttons/Button.js';
import Notice from '../feedback/Notice.js';

export const BANNER_BENEFIT = 'Hear when a car arrives, a task is yours or a key is missing.';

const SETTINGS_NAME = Platform.select({
  web: 'browser’s site settings',
  default: 'phone’s settings',
});

/** Says why no banner can show, and offers the way on. Takes the result of useBannerPermission. */
const PermissionNotice = ({ status, requestPermission }) => {
  if (status === 'undetermined') {
    return (
      <Notice icon="notifications-active" title="Don’t miss a handoff" message={BANNER_BENEFIT}>
        <Button
          label="Turn on notifications"
          variant="dark"
          size="small"
          onPress={requestPermission}
        />
      </Notice>
    );
  }
  if (status === 'unsupported') {
    const message = 'This browser can’t show notifications. Alerts still reach your inbox.';
    return <Notice type="neutral" icon="notifications-off" message={message} />;
  }
  if (status !== 'denied') return null;

  return (
    <Notice
      type="neutral"
      icon="notifications-off"
      title="Notifications are blocked"
      message={`Allow them in your ${SETTINGS_NAME} to use these switches. Alerts still reach your inbox.`}
    >
      {CAN_OPEN_SETTINGS && (
        <Button label="Open Settings" variant="outline" size="small" onPress={openSettings} />
      )}
    </Notice>
  );
};

export default PermissionNotice;
