import { fileURLToPath } from 'node:url';
import { parseSettings } from '@keyrail/server/src/settings.js';
import { startServer } from '@keyrail/server/src/startServer.js';
import { getDatabaseUrl } from '../database.js';
import { createDiskMediaStore } from './diskMediaStore.js';
import { startSmtpInbox } from './smtpInbox.js';
import { createStandInRegistry } from './standInRegistry.js';

export const getMediaDirectory = (databaseName) =>
  fileURLToPath(new URL(`../.data/${databaseName}`, import.meta.url));

/** The server's development entry point: the production server, with the stand-ins handed in. */
export const startDevApi = async ({ databaseName, mediaDirectory, environment, onMessage }) => {
  const inbox = await startSmtpInbox({ onMessage });
  const settings = parseSettings({
    DATABASE_URL: getDatabaseUrl(databaseName),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Keyrail <keyrail@harrowfield.example>',
    PUBLIC_URL: 'http://localhost',
    PORT: '0',
    ALLOW_NEW_WORKSPACES: 'true',
    LOG_LEVEL: 'warn',
    ...environment,
  });
  const services = {
    registry: createStandInRegistry(),
    mediaStore: createDiskMediaStore(mediaDirectory),
  };
  const server = await startServer({ settings, services });
  return { ...server, inbox, stop: () => server.stop().finally(inbox.stop) };
};
