import { issueSession } from '@keyrail/server/src/services/sessions.js';
import axios from 'axios';
import { drawLogo } from './drawings.js';
import { DEALERSHIP_NAME, TEAM } from './team.js';

const createClient = (server, { token }) =>
  axios.create({
    baseURL: `${server.url}/api`,
    headers: { Authorization: `Bearer ${token}` },
    proxy: false,
  });

const signIn = async (server, member) => {
  const token = await issueSession(server.context, member.email);
  const { data } = await createClient(server, { token }).get('/me');
  return { ...member, id: data.user.id, token };
};

const createWorkspace = async (adminClient) => {
  const { displayName } = TEAM.admin;
  await adminClient.post('/workspaces', { name: DEALERSHIP_NAME, displayName });
  const form = new FormData();
  form.append('logo', new Blob([await drawLogo()], { type: 'image/png' }), 'logo.png');
  const { data: workspace } = await adminClient.put('/workspace/logo', form);
  return workspace;
};

const approveMember = async (adminClient, { id, role, trades }) => {
  const { data } = await adminClient.get('/approvals');
  const approval = data.approvals.find(({ targetId }) => targetId === id);
  await adminClient.post(`/approvals/${approval.id}/decision`, { state: 'approved', role, trades });
};

/** Creates the workspace and its members over HTTP. `members` is TEAM with an `id` and a `token` each. */
export const loadTeam = async (server) => {
  const members = {};
  for (const [memberKey, member] of Object.entries(TEAM)) {
    members[memberKey] = await signIn(server, member);
  }

  const { admin, ...joiners } = members;
  const adminClient = createClient(server, admin);
  const workspace = await createWorkspace(adminClient);
  for (const joiner of Object.values(joiners)) {
    const { id, displayName, state } = joiner;
    const joinRequest = { inviteCode: workspace.inviteCode, displayName };
    await createClient(server, joiner).post('/memberships', joinRequest);
    if (state !== 'pending') await approveMember(adminClient, joiner);
    if (state === 'suspended') await adminClient.patch(`/members/${id}`, { state });
  }
  return { workspace, members };
};
