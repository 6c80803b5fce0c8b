import { joinCaption } from '@keyrail/domain/formatting';

import Badge from '../display/Badge.js';

export const describeKey = (keyNumber, holderName) => {
  if (!keyNumber) return 'No key';
  return holderName ? `Key ${keyNumber}, with ${holderName}` : `Key ${keyNumber}`;
};

/** A tag has room for a first name only. */
export const getFirstName = (name) => name.split(' ')[0];

export const getKeyAppearance = (keyNumber) =>
  keyNumber
    ? { label: keyNumber, icon: 'vpn-key', tone: 'charcoal' }
    : { label: 'No key', icon: 'key-off', tone: 'red' };

/** The key number of a list row: amber with `holderName` while it is out, or a red "No key". */
const KeyTag = ({ keyNumber, holderName, style }) => {
  const { label, icon, tone } = getKeyAppearance(keyNumber);

  return (
    <Badge
      accessible
      role="img"
      aria-label={describeKey(keyNumber, holderName)}
      label={joinCaption([label, holderName && getFirstName(holderName)])}
      icon={icon}
      tone={holderName ? 'amber' : tone}
      style={style}
    />
  );
};

export default KeyTag;
