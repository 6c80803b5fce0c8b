import { formatDeadline, getDeadlineStatus } from '@keyrail/domain/deadlines';

import { DEADLINE_TONES } from '../../constants/appearance.js';
import Badge from '../display/Badge.js';

/** The deadline of a reserved vehicle. Renders nothing for any other. */
const DueBadge = ({ vehicle, now }) =>
  vehicle.neededBy && (
    <Badge
      label={formatDeadline(vehicle, now)}
      icon="event"
      tone={DEADLINE_TONES[getDeadlineStatus(vehicle, now)]}
    />
  );

export default DueBadge;
