import { getDenialReason } from '@keyrail/domain/permissions';
import { useSelector } from 'react-redux';

import {
  selectActiveMembers,
  selectApprovals,
  selectCurrentMember,
  selectMemberNameGetter,
  selectMembers,
  selectRole,
  selectWorkspace,
} from '../store/teamSelectors.js';

export const useCurrentMember = () => useSelector(selectCurrentMember);

/** `denialReason` is the sentence to show beside a disabled control, or null. */
export const usePermission = (permission) => {
  const denialReason = getDenialReason(useSelector(selectRole), permission);
  return { isAllowed: denialReason === null, denialReason };
};

export const useWorkspace = () => useSelector(selectWorkspace);

export const useMembers = () => useSelector(selectMembers);

export const useActiveMembers = () => useSelector(selectActiveMembers);

/** Returns `getMemberName(memberId)`. */
export const useMemberNames = () => useSelector(selectMemberNameGetter);

/** The pending approvals, oldest first. */
export const useApprovals = () => useSelector(selectApprovals);
