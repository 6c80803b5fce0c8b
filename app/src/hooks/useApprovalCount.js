import { useApprovals, usePermission } from './useTeam.js';

/** The number of pending approvals, without the membership requests that only admins decide. */
export const useApprovalCount = () => {
  const { isAllowed: canManagePeople } = usePermission('managePeople');
  return useApprovals().filter(({ kind }) => canManagePeople || kind !== 'membership').length;
};
