import {
  KeyrailError,
  createConflictError,
  createForbiddenError,
  createInvalidError,
} from '@keyrail/domain/errors';
import pg from 'pg';

// Connection exception, rollback, insufficient resources, operator intervention, read-only standby.
const TRANSIENT_SQL_STATE = /^(08|40|53|57|25006|25P03)/;
const DATA_EXCEPTION_CLASS = '22';
const UNIQUE_VIOLATION = '23505';
const INSUFFICIENT_PRIVILEGE = '42501';

export const createDatabaseUnavailableError = (cause) =>
  new KeyrailError(
    503,
    'database_unavailable',
    'Keyrail can’t reach its database. Try again in a moment.',
    {},
    { cause },
  );

/** pg reports a lost connection as a plain Error, and an invalid argument as a TypeError. */
export const isTransientFailure = (error) =>
  error instanceof pg.DatabaseError
    ? TRANSIENT_SQL_STATE.test(error.code)
    : !(error instanceof TypeError);

/** The 4xx error for a statement that PostgreSQL refused because of the request, or null. */
export const translateDatabaseError = (error) => {
  if (!(error instanceof pg.DatabaseError)) return null;
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return createForbiddenError('Your role doesn’t allow that.');
  }
  if (error.code === UNIQUE_VIOLATION) {
    return createConflictError('already_exists', 'That clashes with something already saved.');
  }
  if (error.code.startsWith(DATA_EXCEPTION_CLASS)) {
    return createInvalidError('That contains a character or value that can’t be saved.');
  }
  return null;
};
