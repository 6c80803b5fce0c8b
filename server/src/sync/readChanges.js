import { hasPermission } from '@keyrail/domain/permissions';
import { listChangedApprovals, listPendingApprovals } from '../models/approvals.js';
import { listMemberTombstones, listMembers } from '../models/memberships.js';
import { findWorkspace } from '../models/workspaces.js';
import { formatCursor, parseCursor } from './cursor.js';

// Members, approvals and the workspace depend on the caller's role, so their reads are not shared.

const NO_TEAM_CHANGES = { members: [], approvals: [], workspace: null };

const readWholeTeam = (database, { userId, workspaceId, role }) =>
  database.readAsUser(userId, async (db) => ({
    members: await listMembers(db, workspaceId),
    approvals: hasPermission(role, 'viewApprovals')
      ? await listPendingApprovals(db, workspaceId)
      : [],
    workspace: await findWorkspace(db, workspaceId),
  }));

const listChangedMembers = async (db, workspaceId, sinceRevision) => [
  ...(await listMembers(db, workspaceId, sinceRevision)),
  ...(await listMemberTombstones(db, sinceRevision)),
];

const readTeamChanges = (database, { userId, workspaceId, role, feed }, sinceRevision) => {
  const hasMembers = feed.membersRevision > sinceRevision;
  const hasApprovals =
    feed.approvalsRevision > sinceRevision && hasPermission(role, 'viewApprovals');
  const hasWorkspace = feed.settingsRevision > sinceRevision;
  if (!hasMembers && !hasApprovals && !hasWorkspace) return NO_TEAM_CHANGES;

  return database.readAsUser(userId, async (db) => ({
    members: hasMembers ? await listChangedMembers(db, workspaceId, sinceRevision) : [],
    approvals: hasApprovals ? await listChangedApprovals(db, workspaceId, sinceRevision) : [],
    workspace: hasWorkspace ? await findWorkspace(db, workspaceId) : null,
  }));
};

const getNextPosition = (position, page, counter) =>
  page.hasMore
    ? { vehicleRevision: page.lastRevision, baseRevision: position.baseRevision }
    : { vehicleRevision: Math.max(page.lastRevision, counter), baseRevision: counter };

const readChangesAfter = async ({ database, vehiclePageCache }, caller, knownPosition) => {
  const { feed } = caller;
  const isReset = knownPosition === null;
  const position = knownPosition ?? { vehicleRevision: 0, baseRevision: feed.revision };

  const page = await vehiclePageCache.getPage(caller, position);
  const team = isReset
    ? await readWholeTeam(database, caller)
    : await readTeamChanges(database, caller, position.baseRevision);
  const hasNotifications = feed.notifiedRevision > (isReset ? 0 : position.baseRevision);
  const rowCount = page.vehicleCount + team.members.length + team.approvals.length;

  return {
    isEmpty: rowCount === 0 && team.workspace === null && !hasNotifications && !isReset,
    prefix: page.prefix,
    fields: {
      cursor: formatCursor(feed.epoch, getNextPosition(position, page, feed.revision)),
      more: page.hasMore,
      reset: isReset,
      hasNotifications,
      ...team,
    },
  };
};

/**
 * What changed for `caller` after `cursor`: the shared `prefix` of the response, and its other
 * `fields`. The counter in `caller.feed` was read before any row, so no change is skipped.
 */
export const readChanges = (context, caller, cursor) => {
  const position = parseCursor(cursor, caller.feed);
  if (position) return readChangesAfter(context, caller, position);
  return context.database.enqueueReload(() => readChangesAfter(context, caller, null));
};
