import { randomUUID } from 'node:crypto';
import { createApiClient, readBody } from './apiClient.js';

const DISPLAY_NAMES = {
  admin: 'Alex Admin',
  manager: 'Morgan Manager',
  sales: 'Sam Sales',
  prep: 'Pat Prep',
};

export const createEmail = () => `${randomUUID()}@example.test`;

/** A signed-in user: `{ id, email, token }` and the methods of createApiClient. */
export const signIn = async (server, email = createEmail()) => {
  const token = await server.createToken(email);
  const client = createApiClient(server.url, token);
  const { user } = await readBody(client.get('/me'));
  return { ...client, ...user, token };
};

/** A team of one: `{ workspace, admin }`. */
export const createWorkspace = async (server, { name = 'North Motors', email } = {}) => {
  const admin = await signIn(server, email);
  const displayName = DISPLAY_NAMES.admin;
  return { workspace: await readBody(admin.post('/workspaces', { name, displayName })), admin };
};

/** The pending approval whose target is the member or vehicle `targetId`. */
export const findApproval = async (approver, targetId) => {
  const { approvals } = await readBody(approver.get('/approvals'));
  return approvals.find((approval) => approval.targetId === targetId);
};

/** Decides the pending approval of `targetId`, and returns it. */
export const decideApproval = async (approver, targetId, decision = { state: 'approved' }) => {
  const { id } = await findApproval(approver, targetId);
  return readBody(approver.post(`/approvals/${id}/decision`, decision));
};

export const addPendingMember = async (server, team, { displayName = 'Jo Joiner', email } = {}) => {
  const user = await signIn(server, email);
  await readBody(user.post('/memberships', { inviteCode: team.workspace.inviteCode, displayName }));
  return user;
};

/** `options` are `role`, `trades`, `displayName` and `email`. */
export const addMember = async (server, team, options = {}) => {
  const { role = 'sales', trades, displayName = DISPLAY_NAMES[role], email } = options;
  const user = await addPendingMember(server, team, { displayName, email });
  await decideApproval(team.admin, user.id, { state: 'approved', role, trades });
  return user;
};

export const updateMember = (admin, member, changes) =>
  readBody(admin.patch(`/members/${member.id}`, changes));

export const addRejectedMember = async (server, team, { reason = 'Not known here' } = {}) => {
  const user = await addPendingMember(server, team);
  await decideApproval(team.admin, user.id, { state: 'rejected', reason });
  return user;
};

export const addSuspendedMember = async (server, team, options = {}) => {
  const user = await addMember(server, team, options);
  await updateMember(team.admin, user, { state: 'suspended' });
  return user;
};

/** A new workspace with a member of each role: `{ workspace, admin, manager, sales, prep }`. */
export const createTeam = async (server, options = {}) => {
  const team = await createWorkspace(server, options);
  const [manager, sales, prep] = await Promise.all(
    ['manager', 'sales', 'prep'].map((role) => addMember(server, team, { role })),
  );
  return { ...team, manager, sales, prep };
};
