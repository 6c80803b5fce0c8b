import { assertPermission } from '@keyrail/domain/permissions';
import { createInactiveMemberError } from '../services/accessErrors.js';

const getBearerToken = (request) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;

/** Sets `request.caller`: `{ userId, workspaceId, role, state }`, the last three possibly null. */
const authenticateRequest = async (request) => {
  request.caller = await request.context.authenticator.authenticateToken(getBearerToken(request));
};

const assertAccess = ({ state, role }, permission) => {
  if (state !== 'active') throw createInactiveMemberError();
  assertPermission(role, permission);
};

/** Like `authenticateRequest`, and throws unless the caller is active and has `permission`. */
export const authorizeRequest = async (request, permission) => {
  await authenticateRequest(request);
  assertAccess(request.caller, permission);
};

export const requireSignIn = async (request, _response, next) => {
  await authenticateRequest(request);
  next();
};

export const requirePermission = (permission) => async (request, _response, next) => {
  await authorizeRequest(request, permission);
  next();
};

/** For command routes. The domain checks the role later, so a replay survives a role change. */
export const requireActiveMember = requirePermission('viewStock');

/** Like `requireActiveMember`, and also accepts a session's feed token. */
export const requireFeedAccess = async (request, _response, next) => {
  const { authenticator } = request.context;
  request.caller = await authenticator.authenticateFeedReader(getBearerToken(request));
  assertAccess(request.caller, 'viewStock');
  next();
};
