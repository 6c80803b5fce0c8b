import sql from 'sql-template-tag';

export const insertMediaFile = (db, { workspaceId, name, content }) =>
  db.query(sql`
    INSERT INTO media_files (workspace_id, name, content)
    VALUES (${workspaceId}, ${name}, ${content})`);

export const findMediaContent = async (db, { workspaceId, name }) => {
  const { rows } = await db.query(sql`
    SELECT content FROM media_files WHERE workspace_id = ${workspaceId} AND name = ${name}`);
  return rows[0]?.content ?? null;
};

export const deleteMediaFile = (db, { workspaceId, name }) =>
  db.query(sql`DELETE FROM media_files WHERE workspace_id = ${workspaceId} AND name = ${name}`);
