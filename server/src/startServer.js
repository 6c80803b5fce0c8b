import { createApp } from './createApp.js';
import { createDatabase } from './database/createDatabase.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { startHttpServer } from './httpServer.js';
import { JOBS } from './jobs/jobs.js';
import { createScheduler } from './jobs/scheduler.js';
import { createServices } from './services/createServices.js';
import { createRateLimiter } from './services/rateLimiter.js';
import { createAuthenticator } from './services/sessions.js';
import { createChangeListener } from './sync/changeListener.js';
import { createVehiclePageCache } from './sync/vehiclePageCache.js';

/** Everything that handlers and jobs depend on. Handlers receive it as `request.context`. */
const createContext = (settings, serviceOverrides) => {
  const services = createServices(settings, serviceOverrides);
  const database = createDatabase(settings, services.logger);
  return {
    ...services,
    settings,
    database,
    authenticator: createAuthenticator(database, services.clock),
    rateLimiter: createRateLimiter(database),
    changeListener: createChangeListener(database, services.logger),
    vehiclePageCache: createVehiclePageCache(database),
  };
};

/**
 * Migrates the database, then serves HTTP and runs the jobs until `stop` is called.
 * Each entry of `services` replaces the service of that name from `createServices`.
 */
export const startServer = async ({ settings, services = {} }) => {
  await migrateDatabase(settings.databaseUrl);
  const context = createContext(settings, services);
  const scheduler = createScheduler(JOBS, context);
  let httpServer;
  let stopPromise;

  const releaseResources = async () => {
    // The listener stops first: that ends the held polls, which the HTTP server waits for.
    await context.changeListener.stop();
    await Promise.all([httpServer?.stop(), scheduler.stop()]);
    await Promise.all([
      context.ocr?.close(),
      context.spreadsheets.close(),
      context.database.close(),
    ]);
  };
  const stop = () => (stopPromise ??= releaseResources());

  try {
    await context.changeListener.start();
    httpServer = await startHttpServer(createApp(context), settings);
  } catch (error) {
    await stop();
    throw error;
  }
  scheduler.start();
  context.logger.info(`Keyrail is listening on ${httpServer.url}`);

  return { url: httpServer.url, port: httpServer.port, context, runJobs: scheduler.runAll, stop };
};
