import sql from 'sql-template-tag';

export const deleteExpiredRateLimits = (db, now) =>
  db.query(sql`DELETE FROM rate_limits WHERE expire <= ${now.getTime()}`);
