import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@keyrail/domain/constants';
import { KeyrailError } from '@keyrail/domain/errors';
import { addMinutes } from 'date-fns/addMinutes';
import { redeemSignInCode, replaceSignInCode } from '../models/signInCodes.js';
import { hashSecret } from './hashing.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const generateCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

const hashCode = (email, code) => hashSecret(`${email}:${code}`);

const buildCodeMessage = (email, code) => ({
  to: email,
  subject: `${code} is your Keyrail sign-in code`,
  text: [
    `Enter this code in Keyrail to sign in: ${code}`,
    `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
    'If you didn’t ask for it, you can ignore this email.',
  ].join('\n\n'),
});

export const sendSignInCode = async ({ database, clock, mailer, rateLimiter }, email) => {
  await rateLimiter.consumeAttempt('codesPerEmail', email);
  const code = generateCode();
  await replaceSignInCode(database.system, {
    email,
    codeHash: hashCode(email, code),
    expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
  });
  try {
    await mailer.sendMail(buildCodeMessage(email, code));
  } catch (error) {
    // Retries during an SMTP outage must not lock the address out afterwards.
    await rateLimiter.refundAttempt('codesPerEmail', email);
    throw error;
  }
};

/** Consumes `code`, or throws. Wrong, expired and used codes get the same error. */
export const verifySignInCode = async ({ database, clock, rateLimiter }, email, code) => {
  await rateLimiter.consumeAttempt('wrongCodesPerEmail', email);
  const isMatch = await redeemSignInCode(database.system, {
    email,
    codeHash: hashCode(email, code),
    now: clock.now(),
    maxAttemptCount: MAX_ATTEMPT_COUNT,
  });
  if (!isMatch) {
    const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
    throw new KeyrailError(400, 'invalid_code', message, { fieldErrors: { code: message } });
  }
  await rateLimiter.refundAttempt('wrongCodesPerEmail', email);
};
