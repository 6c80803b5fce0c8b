import sql from 'sql-template-tag';

// The epoch changes when PostgreSQL restarts or the table is recreated, as in any restore.
const LIST_CALLERS_QUERY = `
  SELECT
    s.token_hash AS "tokenHash",
    s.last_used_at AS "lastUsedAt",
    s.user_id AS "userId",
    m.workspace_id AS "workspaceId",
    m.role,
    m.state,
    json_build_object(
      'epoch', left(md5(concat(
        extract(epoch FROM pg_postmaster_start_time()), pg_relation_filepath('workspaces'), w.id
      )), 12),
      'revision', w.revision,
      'accessRevision', m.access_revision,
      'notifiedRevision', m.notified_revision,
      'settingsRevision', w.settings_revision,
      'membersRevision', (SELECT max(revision) FROM memberships WHERE workspace_id = w.id),
      'approvalsRevision',
        (SELECT coalesce(max(revision), 0) FROM approvals WHERE workspace_id = w.id)
    ) AS feed
  FROM sessions s
  LEFT JOIN memberships m ON m.id = s.user_id AND m.state <> 'removed'
  LEFT JOIN workspaces w ON w.id = m.workspace_id
  WHERE s.token_hash = ANY ((SELECT $1::text[])::text[])`;

/**
 * Each session's user and membership, and in `feed` the counters that tell a poll what changed.
 * The sub-select hides the array length from the planner, which then reuses one prepared plan.
 */
export const listCallers = async (db, tokenHashes) => {
  const statement = { name: 'list-callers', text: LIST_CALLERS_QUERY, values: [tokenHashes] };
  const { rows } = await db.query(statement);
  return rows;
};

export const insertSession = (db, { tokenHash, userId, now }) =>
  db.query(sql`
    INSERT INTO sessions (token_hash, user_id, created_at, last_used_at)
    VALUES (${tokenHash}, ${userId}, ${now}, ${now})`);

export const updateSessionLastUse = (db, tokenHash, now) =>
  db.query(sql`UPDATE sessions SET last_used_at = ${now} WHERE token_hash = ${tokenHash}`);

export const deleteSession = (db, tokenHash) =>
  db.query(sql`DELETE FROM sessions WHERE token_hash = ${tokenHash}`);

export const deleteUserSessions = (db, userId) =>
  db.query(sql`DELETE FROM sessions WHERE user_id = ${userId}`);

export const deleteSessionsUnusedSince = (db, time) =>
  db.query(sql`DELETE FROM sessions WHERE last_used_at <= ${time}`);

export const updateFeedTokenHash = (db, tokenHash, feedTokenHash) =>
  db.query(sql`
    UPDATE sessions SET feed_token_hash = ${feedTokenHash} WHERE token_hash = ${tokenHash}`);

/** The token hash of the session that a feed token belongs to, or null. */
export const findFeedSessionHash = async (db, feedTokenHash) => {
  const { rows } = await db.query(sql`
    SELECT token_hash FROM sessions WHERE feed_token_hash = ${feedTokenHash}`);
  return rows[0]?.token_hash ?? null;
};
