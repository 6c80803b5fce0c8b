import { startHttpServer } from '@keyrail/server/src/httpServer.js';
import { issueSession } from '@keyrail/server/src/services/sessions.js';
import cors from 'cors';
import express from 'express';
import { TEAM } from '../demo/team.js';
import { renderInboxPage } from './inboxPage.js';

/** Serves the inbox page and the demo logins on a port of their own, so the API has neither route. */
export const startToolsServer = ({ context, inbox }, port) => {
  const { corsOrigins, host } = context.settings;
  const app = express().use(cors({ origin: corsOrigins }));

  app.get('/', (_request, response) => response.send(renderInboxPage(inbox.listMessages())));
  for (const [memberKey, { email }] of Object.entries(TEAM)) {
    app.post(`/sessions/${memberKey}`, async (_request, response) =>
      response.json({ token: await issueSession(context, email) }),
    );
  }

  return startHttpServer(app, { host, port });
};
