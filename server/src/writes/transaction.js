import { createConflictError } from '@keyrail/domain/errors';
import { findIdempotencyRecord, insertIdempotencyRecord } from '../models/idempotencyKeys.js';
import { findMembership, listActiveMembers } from '../models/memberships.js';
import { lockUser } from '../models/users.js';
import { lockWorkspace } from '../models/workspaces.js';
import { createInactiveMemberError, createUnauthenticatedError } from '../services/accessErrors.js';

/**
 * A write is one transaction that holds its workspace's lock:
 * `{ context, db, workspace, members, actor, receivedAt }`. `members` are the active ones, and
 * `actor` is the caller's membership. All are read after the lock is taken, so none can be stale.
 */
const beginWrite = async (context, db, workspaceId) => {
  const workspace = await lockWorkspace(db, workspaceId);
  const members = await listActiveMembers(db, workspaceId);
  return { context, db, workspace, members, receivedAt: context.clock.now().toISOString() };
};

/** Runs `callback(write)` as an active member, under the policies and guards. */
export const writeAsMember = (context, { userId, workspaceId }, callback) =>
  context.database.enqueueWriter(workspaceId, () =>
    context.database.runAsUser(userId, async (db) => {
      const write = await beginWrite(context, db, workspaceId);
      const actor = write.members.find(({ id }) => id === userId);
      if (!write.workspace || !actor) throw createInactiveMemberError();
      return callback({ ...write, actor });
    }),
  );

/**
 * Runs `callback(write)` for a user who is joining or leaving, and so has no access under the
 * policies. The write also has `user`, and its `actor` is null for a user with no membership.
 */
export const writeAsAccountOwner = (context, { userId, workspaceId }, callback) =>
  context.database.enqueueWriter(workspaceId, () =>
    context.database.runAsSystem(async (db) => {
      const user = await lockUser(db, userId);
      if (!user) throw createUnauthenticatedError();
      const write = await beginWrite(context, db, workspaceId);
      return callback({ ...write, user, actor: await findMembership(db, userId) });
    }),
  );

/** Runs `callback(write)` for a job, outside the policies. The write has no `actor`. */
export const writeAsSystem = (context, workspaceId, callback) =>
  context.database.enqueueWriter(workspaceId, () =>
    context.database.runAsSystem(async (db) =>
      callback(await beginWrite(context, db, workspaceId)),
    ),
  );

/**
 * Runs `apply` and stores its result under `idempotency` (`{ userId, key, operation }`), or returns
 * the result stored there before. Results are kept for good, so they hold ids and not whole records.
 */
export const applyOnce = async (db, idempotency, apply) => {
  if (!idempotency.key) return apply();

  const record = await findIdempotencyRecord(db, idempotency);
  if (record?.operation === idempotency.operation) return record.result;
  if (record) {
    const message = 'That Idempotency-Key has already been used for a different change.';
    throw createConflictError('idempotency_key_reused', message);
  }
  const result = await apply();
  await insertIdempotencyRecord(db, { ...idempotency, result });
  return result;
};
