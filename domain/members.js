export const isActiveAdmin = ({ role, state }) => role === 'admin' && state === 'active';

/** False for a pending or rejected member, whose `role` is only the default. */
export const isApprovedMember = ({ state }) => state === 'active' || state === 'suspended';

/** The sentence that says why `member` must stay an active admin, or null when they need not. */
export const getLastAdminBlocker = (member, members) => {
  const hasOtherAdmin = members.some((other) => other.id !== member.id && isActiveAdmin(other));
  if (!isActiveAdmin(member) || hasOtherAdmin) return null;
  return 'The dealership needs at least one admin. Make someone else an admin first.';
};
