import { DEFAULT_LOCATIONS, DEFAULT_TARGET_DAYS_TO_READY } from '@keyrail/domain/constants';
import { createNotFoundError } from '@keyrail/domain/errors';
import { ROLE_LABELS } from '@keyrail/domain/labels';

import { NetworkError } from '../../../app/src/services/apiClient.js';
import { ACTORS, buildTime } from '../../support/vehicleCommands.js';

export const WORKSPACE = {
  id: 'north-motors',
  name: 'North Motors',
  logoUrl: null,
  inviteCode: 'ABCD2345',
  locations: DEFAULT_LOCATIONS,
  targetDaysToReady: DEFAULT_TARGET_DAYS_TO_READY,
  createdAt: buildTime('07:00'),
};

/** The active member who has `role`, with the id of the matching actor in ACTORS. */
export const buildMember = (role, fields = {}) => ({
  ...ACTORS[role],
  workspaceId: WORKSPACE.id,
  email: `${role}@example.com`,
  displayName: `${ROLE_LABELS[role]} One`,
  state: 'active',
  trades: [],
  rejectionReason: null,
  createdAt: buildTime('07:00'),
  ...fields,
});

const buildProfile = (membership) => ({
  user: { id: membership.id, email: membership.email },
  membership,
  workspace: WORKSPACE,
  canCreateWorkspace: false,
  canJoinWorkspace: false,
  capabilities: { vrmLookup: true, vinLookup: true },
});

const addRevisions = (rows) => rows.map((row) => ({ ...row, revision: row.revision || 1 }));

const holdUntilAborted = (signal) =>
  new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new NetworkError('unreachable')));
  });

/** The first page carries `firstPageRows`. Nothing changes after it. */
const createFeedHandler =
  (firstPageRows) =>
  ({ params: { cursor, wait }, signal }) => {
    if (cursor && wait > 0) return holdUntilAborted(signal);
    const rows = cursor
      ? { vehicles: [], members: [], approvals: [], workspace: null }
      : firstPageRows;
    return {
      ...rows,
      cursor: '1',
      more: false,
      reset: !cursor,
      serverTime: new Date().toISOString(),
    };
  };

const listVehicleHandlers = (vehicle) => [
  [`GET /vehicles/${vehicle.id}`, () => ({ photos: [], ...vehicle })],
  [`GET /vehicles/${vehicle.id}/history`, () => ({ events: [], next: null })],
];

/** A `handler` whose request stays pending until `respond(body)` is called. */
export const createDeferredHandler = () => {
  let respond;
  const response = new Promise((resolve) => {
    respond = resolve;
  });
  return { handler: jest.fn(() => response), respond };
};

/**
 * An API client that answers from `handlers`, keyed like "POST /auth/request". A read without a
 * handler gets a 404. A write without one fails as unreachable, so it stays in the outbox.
 */
export const createFakeApi = ({
  role = 'admin',
  profile = {},
  vehicles = [],
  members = Object.keys(ACTORS).map((memberRole) => buildMember(memberRole)),
  approvals = [],
  handlers = {},
}) => {
  const allHandlers = {
    'GET /me': () => ({ ...buildProfile(buildMember(role)), ...profile }),
    'GET /sync': createFeedHandler({
      vehicles: addRevisions(vehicles),
      members: addRevisions(members),
      approvals: addRevisions(approvals),
      workspace: WORKSPACE,
    }),
    'GET /vehicles': () => ({ vehicles: [], next: null }),
    'GET /history': () => ({ events: [], next: null }),
    'GET /notifications': () => ({ notifications: [], cursor: null }),
    ...Object.fromEntries(addRevisions(vehicles).flatMap(listVehicleHandlers)),
    ...handlers,
  };

  const request = jest.fn(async (config) => {
    const method = (config.method ?? 'get').toUpperCase();
    const route = `${method} ${config.url}`;
    if (allHandlers[route]) return allHandlers[route](config);
    throw method === 'GET'
      ? createNotFoundError(`No handler for ${route}.`)
      : new NetworkError('unreachable');
  });

  return { request, resolveUrl: (path) => `https://keyrail.example${path}` };
};
