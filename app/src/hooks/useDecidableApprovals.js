import { useApprovals, usePermission } from './useTeam.js';

/** The pending approvals, oldest first, without the membership requests that only admins decide. */
export const useDecidableApprovals = () => {
  const { isAllowed: canManagePeople } = usePermission('managePeople');
  return useApprovals().filter(({ kind }) => canManagePeople || kind !== 'membership');
};
