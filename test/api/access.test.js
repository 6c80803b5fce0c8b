import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import apiRoutes from '../../server/src/routes/api.js';
import { createApiClient } from '../support/apiClient.js';
import { ROUTE_TABLE, sendRequest, startRouteServer } from '../support/routes/routeTable.js';
import { checkIn } from '../support/stock.js';
import {
  addMember,
  addPendingMember,
  addRejectedMember,
  addSuspendedMember,
  createTeam,
  createWorkspace,
  signIn,
} from '../support/team.js';

const ROLES_LOWEST_FIRST = ['prep', 'sales', 'manager', 'admin'];

const server = await startRouteServer();
after(server.stop);

/** A team, and a caller of each kind. */
const createCallers = async () => {
  const team = await createTeam(server);
  await checkIn(team.admin, { make: 'Ford' });
  const otherAdmin = await addMember(server, await createWorkspace(server), { role: 'admin' });
  const callers = [
    { kind: 'signedOut', client: server.anonymous },
    { kind: 'unknownToken', client: createApiClient(server.url, 'unknown') },
    { kind: 'noWorkspace', client: await signIn(server) },
    { kind: 'pending', client: await addPendingMember(server, team) },
    { kind: 'rejected', client: await addRejectedMember(server, team) },
    { kind: 'otherWorkspace', role: 'admin', client: otherAdmin },
  ];
  for (const role of ROLES_LOWEST_FIRST) {
    callers.push(
      { kind: 'suspended', role, client: await addSuspendedMember(server, team, { role }) },
      { kind: 'active', role, client: await addMember(server, team, { role }) },
    );
  }
  return { team, callers };
};

const getExpectedStatus = ({ access, status, refusals }, { kind, role }) => {
  if (access === 'anyone') return status;
  if (kind === 'signedOut' || kind === 'unknownToken') return 401;
  if (access !== 'signedIn') {
    if (kind !== 'active' && kind !== 'otherWorkspace') return 403;
    if (ROLES_LOWEST_FIRST.indexOf(role) < ROLES_LOWEST_FIRST.indexOf(access)) return 403;
  }
  return refusals[kind] ?? status;
};

const readRevision = async ({ id }) =>
  (await server.query('SELECT revision FROM workspaces WHERE id = $1', [id])).rows[0].revision;

/** Sends the row's request as each caller. An input is reused until a request succeeds. */
const sendAsEachCaller = async (row, { team, callers }) => {
  const calls = [];
  let input = null;
  for (const caller of callers) {
    input ??= await row.createInput({ server, team });
    const revision = await readRevision(team.workspace);
    const { status, ok, text = '' } = await sendRequest(caller.client, row, input);
    calls.push({
      ...caller,
      name: [caller.kind, caller.role].join(' ').trim(),
      status,
      hasChangedTeam: (await readRevision(team.workspace)) !== revision,
      hasRevealedTeam: [team.workspace.id, team.admin.id].some((id) => text.includes(id)),
    });
    if (ok) input = null;
  }
  return calls;
};

const listRoutes = (router) =>
  router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRoutes(handle) : [];
    return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
  });

const sharedCallers = await createCallers();

test('the table has a row for every route, and for nothing else', () => {
  assert.deepEqual(new Set(ROUTE_TABLE.map(({ route }) => route)), new Set(listRoutes(apiRoutes)));
});

for (const row of ROUTE_TABLE) {
  test(row.title, async (context) => {
    const calls = await sendAsEachCaller(
      row,
      row.needsOwnTeam ? await createCallers() : sharedCallers,
    );

    await context.test('gives each caller the expected status', () => {
      assert.deepEqual(
        calls.map(({ name, status }) => `${name}: ${status}`),
        calls.map((call) => `${call.name}: ${getExpectedStatus(row, call)}`),
      );
    });

    await context.test('changes nothing when it refuses', () => {
      const refusedWrites = calls.filter((call) => call.status >= 400 && call.hasChangedTeam);
      assert.deepEqual(refusedWrites, []);
    });

    await context.test(
      'neither changes nor reveals the workspace for another workspace’s admin',
      () => {
        const { hasChangedTeam, hasRevealedTeam } = calls.find(
          ({ kind }) => kind === 'otherWorkspace',
        );
        assert.deepEqual([hasChangedTeam, hasRevealedTeam], [false, false]);
      },
    );
  });
}
