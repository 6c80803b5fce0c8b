/** Reports errors to the console and, with a `dsn`, to Sentry. With none, Sentry is never loaded. */
export const createCrashReporter = (dsn) => {
  // In a browser this import is a chunk of its own, which may fail to load offline.
  const sentryPromise = dsn
    ? import('./sentry.js').then(({ startSentry }) => startSentry(dsn)).catch(console.error)
    : Promise.resolve(null);

  return {
    reportError: (error) => {
      console.error(error);
      sentryPromise.then((sentry) => sentry?.captureError(error));
    },
    setReportedUserId: (userId) => {
      sentryPromise.then((sentry) => sentry?.setUserId(userId));
    },
  };
};
