import { test as baseTest, expect } from '@playwright/test';

import { startTestServer } from '../../support/testServer.js';
import { createTeam } from '../../support/team.js';
import { createDeviceContext } from './devices.js';

export { expect };

const STACK_TRACE_PATTERN = /\n\s+at /;

const provideServer = async (options, provide) => {
  const server = await startTestServer(options);
  await provide(server);
  await server.stop();
};

export const test = baseTest.extend({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    ({}, provide) => provideServer({}, provide),
    { scope: 'worker' },
  ],

  /** The argument of startTestServer. With it, each test gets a server and a database of its own. */
  serverOptions: [null, { option: true }],

  /** The production server and web build. Tests that share it are isolated by their `team`. */
  server: ({ serverOptions, workerServer }, provide) =>
    serverOptions ? provideServer(serverOptions, provide) : provide(workerServer),

  /** `{workspace, admin, manager, sales, prep}`, each member with an API client. */
  team: async ({ server }, provide) => {
    await provide(await createTeam(server));
  },

  /**
   * `openDevice({user, path, viewport})` opens the app in a new browser context and returns its
   * page. An uncaught error in any page fails the test.
   */
  openDevice: async ({ browser, server }, provide) => {
    const contexts = [];
    const uncaughtErrors = [];
    await provide(async ({ path = '/', ...options } = {}) => {
      const context = await createDeviceContext(browser, server.url, options);
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
      // React logs the errors that an error boundary catches.
      context.on('console', (message) => {
        if (STACK_TRACE_PATTERN.test(message.text())) uncaughtErrors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
