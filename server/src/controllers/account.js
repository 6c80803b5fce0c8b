import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { joinRequestSchema, profileUpdateSchema } from '@keyrail/domain/schemas/requests';
import { findMembership, updateMembership } from '../models/memberships.js';
import { findUser } from '../models/users.js';
import { findWorkspace, hasAnyWorkspace } from '../models/workspaces.js';
import { resolveInviteCode } from '../services/inviteCodes.js';
import {
  allowsNewWorkspace,
  eraseAccount,
  requestMembership,
  withdrawMembership,
} from '../writes/account.js';
import { getIdempotency, runRequestWrite } from './support/requestWrite.js';

/** A person who is not active learns only which dealership they are dealing with. */
const readOwnWorkspace = async (database, { id: userId, workspaceId, state }) => {
  if (state === 'active')
    return database.readAsUser(userId, (db) => findWorkspace(db, workspaceId));
  const { id, name } = await findWorkspace(database.system, workspaceId);
  return { id, name, logoUrl: null };
};

export const getAccount = async ({ context, caller }, response) => {
  const { database, settings, registry } = context;
  const membership = await findMembership(database.system, caller.userId);
  const isUnaffiliated = membership === null || membership.state === 'rejected';
  response.json({
    user: await findUser(database.system, caller.userId),
    membership,
    workspace: membership && (await readOwnWorkspace(database, membership)),
    canCreateWorkspace: isUnaffiliated && (await allowsNewWorkspace(database.system, settings)),
    canJoinWorkspace: isUnaffiliated && (await hasAnyWorkspace(database.system)),
    capabilities: registry.capabilities,
  });
};

export const updateProfile = async (request, response) => {
  const changes = parseInput(profileUpdateSchema, request.body);
  const membership = await runRequestWrite(request, {
    apply: async ({ db, actor }) => {
      await updateMembership(db, actor, changes);
    },
    readResponseBody: ({ db, actor }) => findMembership(db, actor.id),
  });
  response.json(membership);
};

export const deleteAccount = async ({ context, caller }, response) => {
  await eraseAccount(context, caller);
  response.status(204).end();
};

export const createMembership = async (request, response) => {
  const { context, caller } = request;
  const { inviteCode, displayName } = parseInput(joinRequestSchema, request.body);
  const idempotency = getIdempotency(request);
  const workspaceId = await resolveInviteCode(context, caller.userId, inviteCode);
  await requestMembership(context, caller, { workspaceId, displayName, idempotency });
  response.status(201).json(await findMembership(context.database.system, caller.userId));
};

export const deleteOwnMembership = async ({ context, caller }, response) => {
  await withdrawMembership(context, caller);
  response.status(204).end();
};
