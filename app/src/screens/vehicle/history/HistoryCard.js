import Button from '../../../components/buttons/Button.js';
import Card from '../../../components/display/Card.js';
import LoadingState from '../../../components/feedback/LoadingState.js';
import Notice from '../../../components/feedback/Notice.js';
import Timeline from './Timeline.js';

/** `history` is the result of useVehicleDetails, without the vehicle and its photos. */
const HistoryCard = ({ history }) => (
  <Card title="History">
    {history.events.length > 0 && <Timeline history={history} />}
    {history.isLoading && <LoadingState message="Loading history…" />}
    {history.error && (
      <Notice
        type="neutral"
        icon="cloud-off"
        title="History didn’t load"
        message={history.error.message}
      >
        <Button label="Try again" variant="outline" size="small" onPress={() => history.retry()} />
      </Notice>
    )}
  </Card>
);

export default HistoryCard;
