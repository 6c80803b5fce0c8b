import sql from 'sql-template-tag';

/** An address has one code at a time, so a new code ends the previous one. */
export const replaceSignInCode = (db, { email, codeHash, expiresAt }) =>
  db.query(sql`
    INSERT INTO sign_in_codes (email, code_hash, expires_at)
    VALUES (${email}, ${codeHash}, ${expiresAt})
    ON CONFLICT (email) DO UPDATE
    SET code_hash = excluded.code_hash, expires_at = excluded.expires_at,
      attempt_count = 0, is_used = false`);

/** Counts one attempt and tells whether it matched. One statement, so attempts cannot race. */
export const redeemSignInCode = async (db, { email, codeHash, now, maxAttemptCount }) => {
  const { rows } = await db.query(sql`
    UPDATE sign_in_codes
    SET attempt_count = attempt_count + 1, is_used = (code_hash = ${codeHash})
    WHERE email = ${email} AND NOT is_used AND expires_at > ${now}
      AND attempt_count < ${maxAttemptCount}
    RETURNING is_used AS "isMatch"`);
  return rows[0]?.isMatch ?? false;
};

export const deleteExpiredSignInCodes = (db, now) =>
  db.query(sql`DELETE FROM sign_in_codes WHERE expires_at <= ${now}`);
