import { hash } from 'node:crypto';

/** The hexadecimal SHA-256 digest under which a token, code or rate-limit subject is stored. */
export const hashSecret = (secret) => hash('sha256', secret);
