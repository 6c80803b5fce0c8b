import { joinCaption } from '@keyrail/domain/formatting';
import { KEY_REASON_LABELS } from '@keyrail/domain/labels';
import { formatAge } from '@keyrail/domain/time';

import { useNow } from '../../hooks/useNow.js';
import { useCurrentMember, useMemberNames } from '../../hooks/useTeam.js';

/** Where the key of `vehicle` is, in words. `status` is 'in', 'mine' or 'out'. */
export const useKeyStatus = ({ keyHolderId, keyTakenAt, keyReason }) => {
  const now = useNow();
  const currentMember = useCurrentMember();
  const getMemberName = useMemberNames();
  if (keyHolderId === null) return { status: 'in', title: 'In the cabinet', detail: null };

  const isMine = keyHolderId === currentMember?.id;
  return {
    status: isMine ? 'mine' : 'out',
    title: `With ${isMine ? 'you' : getMemberName(keyHolderId)}`,
    detail: joinCaption([`Out ${formatAge(keyTakenAt, now)}`, KEY_REASON_LABELS[keyReason]]),
  };
};
