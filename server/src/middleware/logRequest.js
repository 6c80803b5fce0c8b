/**
 * Logs the route pattern and never the URL, which can hold a mark or a search.
 * Successful reads, nearly all of them polls, are logged at debug level.
 */
export const logRequest = (request, response, next) => {
  const startTime = performance.now();
  response.on('finish', () => {
    const { method, route, caller, context } = request;
    const status = response.statusCode;
    const level = method === 'GET' && status < 400 ? 'debug' : 'info';
    const durationMs = Math.round(performance.now() - startTime);
    context.logger[level](
      { method, route: route?.path, status, durationMs, userId: caller?.userId },
      'Request completed',
    );
  });
  next();
};
