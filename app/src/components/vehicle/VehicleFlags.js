import { SPACING } from '../../constants/theme.js';
import Badge from '../display/Badge.js';
import Row from '../layout/Row.js';
import DueBadge from '../reservation/DueBadge.js';
import SyncBadge from '../sync/SyncBadge.js';

/** The deadline, the unsent marker and an optional `note`. Renders nothing without any of them. */
const VehicleFlags = ({ vehicle, now, note }) => {
  if (!vehicle.neededBy && !vehicle.syncState && !note) return null;

  return (
    <Row gap={SPACING.xs} wrap>
      <DueBadge vehicle={vehicle} now={now} />
      <SyncBadge vehicle={vehicle} />
      {note && <Badge label={note} />}
    </Row>
  );
};

export default VehicleFlags;
