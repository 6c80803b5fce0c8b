import { STAGE_LABELS } from '@keyrail/domain/labels';

import { STAGE_TONES } from '../../constants/appearance.js';
import Badge from '../display/Badge.js';

const StageBadge = ({ stage, ...badgeProps }) => (
  <Badge label={STAGE_LABELS[stage]} tone={STAGE_TONES[stage]} {...badgeProps} />
);

export default StageBadge;
