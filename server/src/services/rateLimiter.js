import { KeyrailError } from '@keyrail/domain/errors';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashSecret } from './hashing.js';

/** `points` attempts are allowed in each window of `duration` seconds. */
export const RATE_LIMITS = {
  codesPerEmail: { points: 5, duration: 15 * secondsInMinute },
  // A whole dealership shares one IP address.
  codesPerIp: { points: 200, duration: secondsInHour },
  verificationsPerIp: { points: 1000, duration: secondsInHour },
  wrongCodesPerEmail: { points: 20, duration: secondsInDay },
  wrongInvitesPerUser: { points: 10, duration: secondsInHour },
  lookup: { points: 120, duration: secondsInMinute },
  ocr: { points: 120, duration: secondsInMinute },
  import: { points: 120, duration: secondsInMinute },
};

const createRateLimitError = ({ msBeforeNext }) => {
  const delay = formatDistanceStrict(0, msBeforeNext, { roundingMethod: 'ceil' });
  return new KeyrailError(429, 'rate_limited', `Too many tries. Try again in ${delay}.`, {
    retryAfterSeconds: Math.ceil(msBeforeNext / 1000),
  });
};

/** Counts attempts in PostgreSQL, so each limit holds across server processes. */
export const createRateLimiter = (database) => {
  const createLimiter = (name) =>
    new RateLimiterPostgres({
      ...RATE_LIMITS[name],
      keyPrefix: name,
      storeClient: database.system,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  const limiters = new Map(Object.keys(RATE_LIMITS).map((name) => [name, createLimiter(name)]));

  return {
    /** Counts one attempt by `subject`, and throws a 429 error past the limit `name`. */
    consumeAttempt: async (name, subject) => {
      try {
        await limiters.get(name).consume(hashSecret(subject));
      } catch (rejection) {
        throw rejection instanceof RateLimiterRes ? createRateLimitError(rejection) : rejection;
      }
    },
    /** Reverses `consumeAttempt`. Counting first keeps concurrent guesses within the limit. */
    refundAttempt: (name, subject) => limiters.get(name).reward(hashSecret(subject)),
  };
};
