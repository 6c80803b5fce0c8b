import { FORMER_MEMBER_NAME } from '@keyrail/domain/labels';
import sql from 'sql-template-tag';
import { assignFields, selectFields } from './columns.js';
import { reserveRevisions } from './workspaces.js';

const MUTABLE_FIELDS = [
  'email',
  'displayName',
  'role',
  'state',
  'trades',
  'rejectionReason',
  'approvedBy',
  'revision',
];
const UPDATE_FIELDS = [...MUTABLE_FIELDS, 'accessRevision', 'hasBeenActive'];
const MEMBER_COLUMNS = selectFields('m', ['id', 'workspaceId', ...MUTABLE_FIELDS, 'createdAt']);

/** The user's one current membership, in any state, or null. */
export const findMembership = async (db, userId) => {
  const { rows } = await db.query(sql`
    SELECT ${MEMBER_COLUMNS} FROM memberships m WHERE m.id = ${userId} AND m.state <> 'removed'`);
  return rows[0] ?? null;
};

/** The members that the policies show to the caller, changed after `sinceRevision`. */
export const listMembers = async (db, workspaceId, sinceRevision = 0) => {
  const { rows } = await db.query(sql`
    SELECT ${MEMBER_COLUMNS} FROM memberships m
    WHERE m.workspace_id = ${workspaceId} AND m.revision > ${sinceRevision} AND m.state <> 'removed'
    ORDER BY lower(m.display_name), m.id`);
  return rows;
};

export const listActiveMembers = async (db, workspaceId) => {
  const members = await listMembers(db, workspaceId);
  return members.filter(({ state }) => state === 'active');
};

/** `{ id, revision, state: 'removed' }` for each member that the caller's device must drop. */
export const listMemberTombstones = async (db, sinceRevision) => {
  const { rows } = await db.query(sql`
    SELECT id, revision, 'removed' AS state FROM list_hidden_members(${sinceRevision})`);
  return rows;
};

/** Creates the membership, or starts a rejected or removed one again. */
export const upsertMembership = async (db, member) => {
  const { workspaceId, id, email, displayName, role, state, createdAt } = member;
  const revision = await reserveRevisions(db, workspaceId);
  const { rows } = await db.query(sql`
    INSERT INTO memberships AS m
      (workspace_id, id, email, display_name, role, state, created_at, revision, has_been_active)
    VALUES (${workspaceId}, ${id}, ${email}, ${displayName}, ${role}, ${state}, ${createdAt},
      ${revision}, ${state === 'active'})
    ON CONFLICT (workspace_id, id) DO UPDATE
    SET email = excluded.email, display_name = excluded.display_name, role = excluded.role,
      state = excluded.state, created_at = excluded.created_at, revision = excluded.revision,
      trades = '{}', rejection_reason = NULL, approved_by = NULL
    RETURNING ${MEMBER_COLUMNS}`);
  return rows[0];
};

/** Applies the defined fields of `changes` to `member`, and returns the result. */
export const updateMembership = async (db, member, changes) => {
  const { role = member.role, state = member.state } = changes;
  const revision = await reserveRevisions(db, member.workspaceId);
  const values = { ...changes, revision };
  if (role !== member.role || state !== member.state) values.accessRevision = revision;
  if (changes.state === 'active') values.hasBeenActive = true;

  const { rows } = await db.query(sql`
    UPDATE memberships m SET ${assignFields(UPDATE_FIELDS, values)}
    WHERE m.workspace_id = ${member.workspaceId} AND m.id = ${member.id}
    RETURNING ${MEMBER_COLUMNS}`);
  return rows[0];
};

/** Ends the membership and erases its personal data. */
export const eraseMembership = (db, member) =>
  updateMembership(db, member, {
    state: 'removed',
    email: null,
    displayName: FORMER_MEMBER_NAME,
    trades: [],
    rejectionReason: null,
  });

/** Makes the next poll of each member in `memberIds` report `hasNotifications`. */
export const markMembersNotified = async (db, workspaceId, memberIds) => {
  await reserveRevisions(db, workspaceId);
  await db.query(sql`SELECT mark_members_notified(${memberIds})`);
};
