/** Applies the entry `limitName` of RATE_LIMITS to the signed-in user. */
export const limitPerUser = (limitName) => async (request, _response, next) => {
  await request.context.rateLimiter.consumeAttempt(limitName, request.caller.userId);
  next();
};

/** Applies the entry `limitName` of RATE_LIMITS to the client's IP address. */
export const limitPerIp = (limitName) => async (request, _response, next) => {
  await request.context.rateLimiter.consumeAttempt(limitName, String(request.ip));
  next();
};
