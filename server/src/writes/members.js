import { createConflictError, createNotFoundError } from '@keyrail/domain/errors';
import { getLastAdminBlocker, isActiveAdmin, isApprovedMember } from '@keyrail/domain/members';
import { assertPermission } from '@keyrail/domain/permissions';
import { eraseMembership, findMembership, updateMembership } from '../models/memberships.js';
import { listAssignedOpenTasks } from '../models/tasks.js';
import { executeCommands } from './executeCommands.js';
import { withdrawJoinRequest } from './joinRequests.js';

const assertNotLastAdmin = (write, member) => {
  const blocker = getLastAdminBlocker(member, write.members);
  if (blocker) throw createConflictError('last_admin', blocker);
};

const unassignOpenTasks = async (write, member) => {
  const tasks = await listAssignedOpenTasks(write.db, member);
  const commands = tasks.map(({ vehicleId, type }) => ({
    type: 'updateTask',
    vehicleId,
    fields: { taskType: type, assignee: null },
  }));
  await executeCommands(write, commands);
};

/** Applies an admin's change of `role`, `state` or `trades` to an active or suspended member. */
export const changeMember = async (write, memberId, changes) => {
  assertPermission(write.actor.role, 'managePeople');
  const member = await findMembership(write.db, memberId);
  if (!member) throw createNotFoundError('That person could not be found.');
  if (!isApprovedMember(member)) {
    throw createConflictError('not_approved', 'This person hasn’t been approved to join.');
  }

  if (!isActiveAdmin({ ...member, ...changes })) assertNotLastAdmin(write, member);
  if (changes.state === 'suspended') await unassignOpenTasks(write, member);
  // Last, because admins who suspend themselves lose access with this statement.
  await updateMembership(write.db, member, changes);
};

/** Ends the actor's own membership, whatever its state. */
export const leaveWorkspace = async (write) => {
  const { db, actor } = write;
  assertNotLastAdmin(write, actor);
  if (actor.state === 'pending') await withdrawJoinRequest(write);
  if (actor.state === 'active') await unassignOpenTasks(write, actor);
  await eraseMembership(db, actor);
};
