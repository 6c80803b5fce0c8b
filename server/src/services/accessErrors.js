import { KeyrailError } from '@keyrail/domain/errors';

export const createUnauthenticatedError = () =>
  new KeyrailError(401, 'unauthenticated', 'Sign in to continue.');

export const createInactiveMemberError = () =>
  new KeyrailError(403, 'not_active', 'You aren’t an active member of a dealership.');
