import { createConflictError, createNotFoundError } from '@keyrail/domain/errors';
import { assertPermission } from '@keyrail/domain/permissions';
import { eraseMembership, findMembership, updateMembership } from '../models/memberships.js';
import { listAssignedOpenTasks } from '../models/tasks.js';
import { executeCommands } from './executeCommands.js';
import { withdrawJoinRequest } from './joinRequests.js';

const isActiveAdmin = ({ role, state }) => role === 'admin' && state === 'active';

const assertNotLastAdmin = (write, member) => {
  const hasOtherAdmin = write.members.some(
    (other) => other.id !== member.id && isActiveAdmin(other),
  );
  if (isActiveAdmin(member) && !hasOtherAdmin) {
    const message = 'The dealership needs at least one admin. Make someone else an admin first.';
    throw createConflictError('last_admin', message);
  }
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
  if (member.state === 'pending' || member.state === 'rejected') {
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
