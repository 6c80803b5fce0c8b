import sql from 'sql-template-tag';

/** Returns the id of the user with `email`, who is created if needed. */
export const upsertUser = async (db, email, now) => {
  const { rows } = await db.query(sql`
    INSERT INTO users (email, created_at) VALUES (${email}, ${now})
    ON CONFLICT (email) DO UPDATE SET email = excluded.email
    RETURNING id`);
  return rows[0].id;
};

export const findUser = async (db, userId) => {
  const { rows } = await db.query(sql`SELECT id, email FROM users WHERE id = ${userId}`);
  return rows[0] ?? null;
};

/** Like `findUser`, and serialises the transactions that change which workspace the user is in. */
export const lockUser = async (db, userId) => {
  const { rows } = await db.query(sql`
    SELECT id, email FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
  return rows[0] ?? null;
};

export const deleteUser = (db, userId) => db.query(sql`DELETE FROM users WHERE id = ${userId}`);
