import { DEFAULT_LOCATIONS, DEFAULT_TARGET_DAYS_TO_READY } from '@keyrail/domain/constants';
import { createConflictError, createForbiddenError } from '@keyrail/domain/errors';
import { findMembership, upsertMembership } from '../models/memberships.js';
import { deleteUser, lockUser } from '../models/users.js';
import {
  hasAnyWorkspace,
  insertWorkspace,
  lockWorkspaceCreation,
  replaceInviteCode,
} from '../models/workspaces.js';
import { createUnauthenticatedError } from '../services/accessErrors.js';
import { generateInviteCode } from '../services/inviteCodes.js';
import { openJoinRequest } from './joinRequests.js';
import { leaveWorkspace } from './members.js';
import { applyOnce, writeAsAccountOwner } from './transaction.js';

const createAlreadyMemberError = () =>
  createConflictError('already_member', 'You already belong to a dealership, or have asked to.');

export const allowsNewWorkspace = async (db, settings) =>
  settings.allowNewWorkspaces || !(await hasAnyWorkspace(db));

/** Ends the caller's pending or rejected membership. With no membership it changes nothing. */
export const withdrawMembership = async (context, caller) => {
  if (caller.workspaceId === null) return;
  await writeAsAccountOwner(context, caller, async (write) => {
    if (write.actor?.workspaceId !== write.workspace.id) return;
    if (write.actor.state === 'active' || write.actor.state === 'suspended') {
      throw createConflictError('already_decided', 'Your request has already been approved.');
    }
    await leaveWorkspace(write);
  });
};

/** Asks to join `workspaceId`. Asking again while the request is pending changes nothing. */
export const requestMembership = async (context, caller, input) => {
  const { workspaceId, displayName, idempotency } = input;
  if (caller.state === 'rejected' && caller.workspaceId !== workspaceId) {
    await withdrawMembership(context, caller);
  }
  await writeAsAccountOwner(context, { userId: caller.userId, workspaceId }, (write) =>
    applyOnce(write.db, idempotency, async () => {
      const membershipState = write.actor?.workspaceId === workspaceId ? write.actor.state : null;
      if (membershipState === 'pending') return;
      if (write.actor && membershipState !== 'rejected') throw createAlreadyMemberError();
      await openJoinRequest(write, displayName);
    }),
  );
};

const insertWorkspaceWithAdmin = async (db, { user, name, displayName, createdAt }) => {
  const workspaceId = await insertWorkspace(db, {
    name,
    locations: DEFAULT_LOCATIONS,
    targetDaysToReady: DEFAULT_TARGET_DAYS_TO_READY,
    createdAt,
  });
  await replaceInviteCode(db, workspaceId, generateInviteCode());
  const admin = { ...user, workspaceId, displayName, role: 'admin', state: 'active', createdAt };
  await upsertMembership(db, admin);
  return workspaceId;
};

/** Creates a workspace with the caller as its admin, and returns its id. */
export const setUpWorkspace = async (context, caller, { name, displayName, idempotency }) => {
  const { database, settings, clock } = context;
  if (caller.state === 'rejected' && settings.allowNewWorkspaces) {
    await withdrawMembership(context, caller);
  }
  return database.runAsSystem(async (db) => {
    const user = await lockUser(db, caller.userId);
    if (!user) throw createUnauthenticatedError();
    await lockWorkspaceCreation(db);

    return applyOnce(db, idempotency, async () => {
      if (await findMembership(db, user.id)) throw createAlreadyMemberError();
      if (!(await allowsNewWorkspace(db, settings))) {
        throw createForbiddenError('A dealership is already set up here. Ask for its invite code.');
      }
      return insertWorkspaceWithAdmin(db, { user, name, displayName, createdAt: clock.now() });
    });
  });
};

/** Deletes the user and their sessions. History keeps their id, which no longer has a name. */
export const eraseAccount = (context, caller) => {
  const deleteUnaffiliatedUser = async (db) => {
    await lockUser(db, caller.userId);
    // A concurrent request may have joined a workspace since the caller was authenticated.
    if (await findMembership(db, caller.userId)) throw createAlreadyMemberError();
    await deleteUser(db, caller.userId);
  };
  if (caller.workspaceId === null) return context.database.runAsSystem(deleteUnaffiliatedUser);

  return writeAsAccountOwner(context, caller, async (write) => {
    if (write.actor?.workspaceId === write.workspace.id) await leaveWorkspace(write);
    await deleteUnaffiliatedUser(write.db);
  });
};
