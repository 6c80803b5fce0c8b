import { useIsOffline } from '../../hooks/useSyncStatus.js';
import Notice from './Notice.js';

/** Shows `message` while the app is offline, on a screen whose writes are never queued. */
const ConnectionNotice = ({ message }) =>
  useIsOffline() ? <Notice type="warning" icon="cloud-off" message={message} /> : null;

export default ConnectionNotice;
