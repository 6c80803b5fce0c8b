import { FORMER_MEMBER_NAME } from '@keyrail/domain/labels';
import { createSelector } from '@reduxjs/toolkit';

import { selectProfile, selectUserId } from './sessionSlice.js';
import { selectApprovalsById, selectMembersById, selectStock } from './stockSlice.js';

// The feed is more recent than the profile, but only an active member receives it.

export const selectCurrentMember = (state) =>
  selectMembersById(state)[selectUserId(state)] ?? selectProfile(state)?.membership ?? null;

export const selectWorkspace = (state) =>
  selectStock(state).workspace ?? selectProfile(state)?.workspace ?? null;

export const selectRole = (state) => selectCurrentMember(state)?.role ?? null;

export const selectMembers = createSelector([selectMembersById], (membersById) =>
  Object.values(membersById).sort((first, second) =>
    first.displayName.localeCompare(second.displayName),
  ),
);

export const selectActiveMembers = createSelector([selectMembers], (members) =>
  members.filter(({ state }) => state === 'active'),
);

export const selectMemberNameGetter = createSelector(
  [selectMembersById],
  (membersById) => (memberId) => membersById[memberId]?.displayName ?? FORMER_MEMBER_NAME,
);

export const selectApprovals = createSelector([selectApprovalsById], (approvalsById) =>
  Object.values(approvalsById).sort((first, second) =>
    first.createdAt.localeCompare(second.createdAt),
  ),
);

/** The part of `applyCommand`'s context that is the same for every command. */
export const selectCommandContext = createSelector(
  [selectUserId, selectRole, selectActiveMembers, selectWorkspace],
  (userId, role, activeMembers, workspace) => ({
    actor: { id: userId, role },
    activeMemberIds: [userId, ...activeMembers.map(({ id }) => id)],
    locations: workspace?.locations ?? [],
  }),
);
