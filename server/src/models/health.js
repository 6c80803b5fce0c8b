const PING_TIMEOUT_MS = 3000;

export const pingDatabase = (db) => db.query({ text: 'SELECT 1', query_timeout: PING_TIMEOUT_MS });
