import sql from 'sql-template-tag';

export const findIdempotencyRecord = async (db, { userId, key }) => {
  const { rows } = await db.query(sql`
    SELECT operation, result FROM idempotency_keys WHERE user_id = ${userId} AND key = ${key}`);
  return rows[0] ?? null;
};

export const insertIdempotencyRecord = (db, { userId, key, operation, result = null }) =>
  db.query(sql`
    INSERT INTO idempotency_keys (user_id, key, operation, result)
    VALUES (${userId}, ${key}, ${operation}, ${JSON.stringify(result)})`);
