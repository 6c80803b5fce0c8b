import { isLive } from '@keyrail/domain/vehicle';

import Button from '../../../components/buttons/Button.js';
import CommentButton from '../../../components/comments/CommentButton.js';
import Card from '../../../components/display/Card.js';
import LoadingState from '../../../components/feedback/LoadingState.js';
import Notice from '../../../components/feedback/Notice.js';
import Timeline from './Timeline.js';

/** `details` is the result of useVehicleDetails. */
const HistoryCard = ({ details }) => {
  const { vehicle, events, hasOlderEvents, loadOlderEvents, isLoading, error, retry } = details;

  return (
    <Card title="History">
      {isLive(vehicle) && <CommentButton vehicle={vehicle} />}
      {events.length > 0 && (
        <Timeline events={events} hasOlderEvents={hasOlderEvents} onLoadOlder={loadOlderEvents} />
      )}
      {isLoading && <LoadingState message="Loading history…" />}
      {error && (
        <Notice type="neutral" icon="cloud-off" title="History didn’t load" message={error.message}>
          <Button label="Try again" variant="outline" size="small" onPress={() => retry()} />
        </Notice>
      )}
    </Card>
  );
};

export default HistoryCard;
