import { randomUUID } from 'node:crypto';

import { readBody } from '../apiClient.js';
import { PNG_CONTENT, uploadLogo } from '../photos.js';
import { addPendingMember, createEmail, findApproval } from '../team.js';

const APPROVED_MEMBER_REFUSALS = { suspended: 409, active: 409, otherWorkspace: 409 };

const requestCode = async ({ anonymous, inbox }) => {
  const email = createEmail();
  await readBody(anonymous.post('/auth/request', { email }));
  return { email, code: inbox.listMessages(email)[0].code };
};

/** The rows of ROUTE_TABLE for accounts, the workspace, its people and their alerts. */
export const TEAM_ROUTES = [
  { route: 'GET /health', access: 'anyone' },
  {
    route: 'POST /auth/request',
    access: 'anyone',
    createInput: () => ({ body: { email: createEmail() } }),
  },
  {
    route: 'POST /auth/verify',
    access: 'anyone',
    createInput: async ({ server }) => ({ body: await requestCode(server) }),
  },
  { route: 'POST /auth/sign-out', access: 'signedIn', status: 204, needsOwnTeam: true },
  { route: 'POST /auth/sign-out-everywhere', access: 'signedIn', status: 204, needsOwnTeam: true },
  { route: 'GET /me', access: 'signedIn' },
  { route: 'PATCH /me', access: 'prep', createInput: () => ({ body: { displayName: 'Kim' } }) },
  { route: 'DELETE /me', access: 'signedIn', status: 204, needsOwnTeam: true },
  {
    route: 'POST /workspaces',
    access: 'signedIn',
    status: 201,
    refusals: { ...APPROVED_MEMBER_REFUSALS, pending: 409 },
    needsOwnTeam: true,
    createInput: () => ({ body: { name: 'West Motors', displayName: 'Kim' } }),
  },
  {
    route: 'POST /memberships',
    access: 'signedIn',
    status: 201,
    refusals: APPROVED_MEMBER_REFUSALS,
    needsOwnTeam: true,
    createInput: ({ team }) => ({
      body: { inviteCode: team.workspace.inviteCode, displayName: 'Kim' },
    }),
  },
  {
    route: 'DELETE /memberships/me',
    access: 'signedIn',
    status: 204,
    refusals: APPROVED_MEMBER_REFUSALS,
    needsOwnTeam: true,
  },
  {
    route: 'PATCH /workspace',
    access: 'admin',
    needsOwnTeam: true,
    createInput: () => ({
      body: { name: 'East Motors', locations: ['Forecourt'], targetDaysToReady: 4 },
    }),
  },
  {
    route: 'GET /workspace/logo',
    access: 'prep',
    refusals: { otherWorkspace: 404 },
    needsOwnTeam: true,
    createInput: async ({ team }) => {
      await uploadLogo(team.admin);
      return { query: { version: 'latest' } };
    },
  },
  {
    route: 'PUT /workspace/logo',
    access: 'admin',
    createInput: () => ({ files: { logo: PNG_CONTENT } }),
  },
  { route: 'DELETE /workspace/logo', access: 'admin' },
  { route: 'POST /workspace/invite-code', access: 'admin', needsOwnTeam: true },
  { route: 'GET /members', access: 'prep' },
  {
    route: 'PATCH /members/:id',
    access: 'admin',
    refusals: { otherWorkspace: 404 },
    createInput: ({ team }) => ({
      params: { id: team.prep.id },
      body: { role: 'prep', state: 'active', trades: ['valet'] },
    }),
  },
  {
    route: 'POST /approvals/:id/decision',
    variant: 'a request to join',
    access: 'admin',
    refusals: { otherWorkspace: 404 },
    createInput: async ({ server, team }) => {
      const joiner = await addPendingMember(server, team);
      const { id } = await findApproval(team.admin, joiner.id);
      return { params: { id }, body: { state: 'approved', role: 'prep', trades: ['valet'] } };
    },
  },
  { route: 'GET /notifications', access: 'prep', createInput: () => ({ query: { after: '' } }) },
  {
    route: 'POST /notifications/read',
    access: 'prep',
    status: 204,
    createInput: () => ({ body: { ids: [randomUUID()] } }),
  },
  { route: 'GET /notifications/preferences', access: 'prep' },
  {
    route: 'PATCH /notifications/preferences',
    access: 'prep',
    createInput: () => ({ body: { topics: ['arrivals'], isEmailEnabled: false } }),
  },
  { route: 'POST /notifications/token', access: 'prep', status: 201 },
];
