import { parse as parseQueryString } from 'node:querystring';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { handleError, rejectUnknownRoute } from './middleware/errors.js';
import { logRequest } from './middleware/logRequest.js';
import { setSecurityHeaders } from './middleware/securityHeaders.js';
import { serveWebApp } from './middleware/webApp.js';
import apiRoutes from './routes/api.js';
import { MIN_COMPRESSED_BYTE_COUNT } from './sync/sharedPrefix.js';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** A blank parameter, as in `?limit=`, counts as absent. */
const parseQuery = (queryString) =>
  Object.fromEntries(
    Object.entries(parseQueryString(queryString)).filter(([, value]) => value !== ''),
  );

/** The Express application: the API under /api, and the built web app everywhere else. */
export const createApp = (context) => {
  const { settings } = context;
  const app = express();
  app.request.context = context;
  app.set('trust proxy', settings.trustProxy);
  app.set('query parser', parseQuery);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(setSecurityHeaders(settings));
  if (settings.corsOrigins.length > 0) {
    app.use(
      cors({
        origin: settings.corsOrigins,
        exposedHeaders: ['Content-Disposition', 'Retry-After'],
        maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      }),
    );
  }
  const compressApi = compression({ threshold: MIN_COMPRESSED_BYTE_COUNT });
  app.use('/api', logRequest, compressApi, apiRoutes, rejectUnknownRoute);
  app.use(compression(), serveWebApp(settings.webDirectory));
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
};
