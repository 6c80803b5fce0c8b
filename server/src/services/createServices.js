import { createLogger } from './logger.js';
import { createMailer } from './mailer.js';
import { createDatabaseMediaStore } from './mediaStore.js';
import { createOcr } from './ocr/createOcr.js';
import { createRegistry } from './registry/createRegistry.js';
import { createSpreadsheets } from './spreadsheets/createSpreadsheets.js';

const SYSTEM_CLOCK = { now: () => new Date() };

/**
 * The production services, each replaced by its entry in `overrides` if there is one.
 * None opens a connection or loads a model before its first use.
 */
export const createServices = (settings, overrides) => {
  const { clock = SYSTEM_CLOCK, logger = createLogger(settings.logLevel) } = overrides;
  return {
    clock,
    logger,
    mailer: createMailer(settings),
    mediaStore: createDatabaseMediaStore(),
    ocr: createOcr(),
    registry: createRegistry({ dvla: settings.dvla, dvsa: settings.dvsa, clock, logger }),
    spreadsheets: createSpreadsheets(),
    ...overrides,
  };
};
