import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@keyrail/domain/constants';
import { KeyrailError } from '@keyrail/domain/errors';
import { findWorkspaceIdByInviteCode } from '../models/workspaces.js';

const pickRandomCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];

export const generateInviteCode = () =>
  Array.from({ length: INVITE_CODE_LENGTH }, pickRandomCharacter).join('');

/** The id of the workspace with `inviteCode`. Wrong guesses count against `userId`. */
export const resolveInviteCode = async ({ database, rateLimiter }, userId, inviteCode) => {
  await rateLimiter.consumeAttempt('wrongInvitesPerUser', userId);
  const workspaceId = await findWorkspaceIdByInviteCode(database.system, inviteCode);
  if (workspaceId === null) {
    const message = 'That invite code isn’t recognised. Check it with your admin.';
    throw new KeyrailError(404, 'not_found', message, { fieldErrors: { inviteCode: message } });
  }
  await rateLimiter.refundAttempt('wrongInvitesPerUser', userId);
  return workspaceId;
};
