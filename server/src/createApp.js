import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { handleError, rejectUnknownRoute } from './middleware/errors.js';
import { logRequest } from './middleware/logRequest.js';
import { setSecurityHeaders } from './middleware/securityHeaders.js';
import { serveWebApp } from './middleware/webApp.js';
import apiRoutes from './routes/api.js';

const API_COMPRESSION_OPTIONS = {
  // A poll that carries one or two vehicles costs more to compress than to send.
  threshold: 8192,
  // A 64 kB window, not the default 4 MB, since every device may reload its stock at once.
  brotli: { params: { [zlibConstants.BROTLI_PARAM_LGWIN]: 16 } },
};
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** The Express application: the API under /api, and the built web app everywhere else. */
export const createApp = (context) => {
  const { settings } = context;
  const app = express();
  app.request.context = context;
  app.set('trust proxy', settings.trustProxy);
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
  app.use('/api', logRequest, compression(API_COMPRESSION_OPTIONS), apiRoutes, rejectUnknownRoute);
  app.use(compression(), serveWebApp(settings.webDirectory));
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
};
