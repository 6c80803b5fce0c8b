import sql, { raw } from 'sql-template-tag';
import { assignFields, selectFields } from './columns.js';

const CHANGE_CHANNEL = 'keyrail_changes';
const SETTING_FIELDS = ['name', 'logoName', 'locations', 'targetDaysToReady', 'settingsRevision'];

/** The workspace as the API gives it. `inviteCode` is absent unless the policies reveal it. */
export const findWorkspace = async (db, workspaceId) => {
  const { rows } = await db.query(sql`
    SELECT ${selectFields('w', ['id', 'name', 'locations', 'targetDaysToReady', 'createdAt'])},
      '/api/workspace/logo?version=' || w.logo_name AS "logoUrl",
      w.settings_revision AS revision,
      i.code AS "inviteCode"
    FROM workspaces w LEFT JOIN invite_codes i ON i.workspace_id = w.id
    WHERE w.id = ${workspaceId}`);
  return rows[0] ? { ...rows[0], inviteCode: rows[0].inviteCode ?? undefined } : null;
};

export const findLogoName = async (db, workspaceId) => {
  const { rows } = await db.query(sql`SELECT logo_name FROM workspaces WHERE id = ${workspaceId}`);
  return rows[0]?.logo_name ?? null;
};

export const findWorkspaceIdByInviteCode = async (db, inviteCode) => {
  const { rows } = await db.query(sql`
    SELECT workspace_id FROM invite_codes WHERE code = ${inviteCode}`);
  return rows[0]?.workspace_id ?? null;
};

export const hasAnyWorkspace = async (db) => {
  const { rowCount } = await db.query('SELECT FROM workspaces LIMIT 1');
  return rowCount > 0;
};

/** Serialises workspace creation until the transaction ends, since there is no row to lock yet. */
export const lockWorkspaceCreation = (db) =>
  db.query("SELECT pg_advisory_xact_lock(hashtext('keyrail.workspace_creation'))");

/** Takes the lock that serialises all writes to the workspace. */
export const lockWorkspace = async (db, workspaceId) => {
  const { rows } = await db.query(sql`
    SELECT ${selectFields('w', ['id', 'name', 'locations', 'logoName'])}
    FROM workspaces w WHERE w.id = ${workspaceId} FOR NO KEY UPDATE`);
  return rows[0] ?? null;
};

/** Advances the counter by `count`, returns the first new revision, and wakes polls on commit. */
export const reserveRevisions = async (db, workspaceId, count = 1) => {
  const { rows } = await db.query(sql`
    UPDATE workspaces SET revision = revision + ${count} WHERE id = ${workspaceId}
    RETURNING revision, pg_notify(${CHANGE_CHANNEL}, id::text)`);
  return rows[0].revision - count + 1;
};

/** The payload of each notification is the id of the workspace that changed. */
export const listenForWorkspaceChanges = (client) =>
  client.query(sql`LISTEN ${raw(CHANGE_CHANNEL)}`);

export const insertWorkspace = async (db, { name, locations, targetDaysToReady, createdAt }) => {
  const { rows } = await db.query(sql`
    INSERT INTO workspaces (name, locations, target_days_to_ready, created_at)
    VALUES (${name}, ${locations}, ${targetDaysToReady}, ${createdAt})
    RETURNING id`);
  return rows[0].id;
};

export const updateWorkspaceSettings = async (db, workspaceId, changes) => {
  const settingsRevision = await reserveRevisions(db, workspaceId);
  await db.query(sql`
    UPDATE workspaces SET ${assignFields(SETTING_FIELDS, { ...changes, settingsRevision })}
    WHERE id = ${workspaceId}`);
};

export const replaceInviteCode = async (db, workspaceId, inviteCode) => {
  await db.query(sql`
    INSERT INTO invite_codes (workspace_id, code) VALUES (${workspaceId}, ${inviteCode})
    ON CONFLICT (workspace_id) DO UPDATE SET code = excluded.code`);
  // The code reaches admins' devices with the workspace's settings.
  await updateWorkspaceSettings(db, workspaceId, {});
};
