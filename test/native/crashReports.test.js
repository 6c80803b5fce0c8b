import { KeyrailError } from '@keyrail/domain/errors';
import * as Sentry from '@sentry/react-native';
import { screen, waitFor } from '@testing-library/react-native';

import { createCrashReporter } from '../../app/src/services/crashReporter.js';
import { ACTORS } from '../support/vehicleCommands.js';
import { fillFields, pressButton } from './support/controls.js';
import { renderApp } from './support/renderApp.js';

const DSN = 'http://public@127.0.0.1/1';
const TOKEN = '9f86d081884c7d659a2feaa0c55ad015';
const VIN = 'WF0AXXGCHAKK47291';
const EMAIL = 'admin@example.com';

// With no native module, the real Sentry client sends its envelopes through fetch.
const sendEnvelope = jest.fn(async () => ({ status: 200, headers: new Map() }));
global.fetch = sendEnvelope;

// Except on Hermes, Sentry replaces Promise with a polyfill whose callbacks outlive the test.
global.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: () => {} };

beforeEach(() => {
  sendEnvelope.mockClear();
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

const waitForEnvelope = async () => {
  await waitFor(() => expect(sendEnvelope).toHaveBeenCalled());
  const [, { body }] = sendEnvelope.mock.lastCall;
  return { text: body, event: JSON.parse(body.split('\n').at(-1)) };
};

test('without a DSN, Sentry is not started', async () => {
  const { reportError } = await renderApp();
  reportError(new Error('Unexpected'));
  expect(Sentry.getClient()).toBeUndefined();
});

test('a report after a failed lookup has the user id, and no e-mail, token, mark or VIN', async () => {
  const message = `No answer for AB12 CDE (${VIN}) as ${EMAIL}`;
  const cause = new Error(`GET /api/lookup/vrm/AB12CDE with Bearer ${TOKEN}`);
  const lookupError = new KeyrailError(502, 'lookup_failed', message, { vin: VIN }, { cause });
  const failLookup = ({ url }) => {
    // What Sentry records by itself for an XMLHttpRequest, which the fake API does not make.
    Sentry.addBreadcrumb({ type: 'http', category: 'xhr', data: { url, status_code: 502 } });
    throw lookupError;
  };
  const { reportError } = await renderApp({
    path: '/check-in',
    token: TOKEN,
    services: createCrashReporter(DSN),
    handlers: { 'GET /lookup/vrm/AB12CDE': failLookup },
  });
  await fillFields({ Registration: 'AB12 CDE' });
  await pressButton('Look up');
  await screen.findAllByText(message);

  reportError(lookupError);
  const { text, event } = await waitForEnvelope();

  expect(event.user).toEqual({ id: ACTORS.admin.id });
  expect(text).toContain('No answer for [redacted] [redacted] as [redacted]');
  for (const secret of ['AB12', 'CDE', VIN, EMAIL, TOKEN]) expect(text).not.toContain(secret);
});

test('the error boundary reports a crash and offers a way back', async () => {
  const SignInExtras = jest.fn(() => {
    throw new TypeError('Render failed');
  });
  await renderApp({ token: null, SignInExtras, services: createCrashReporter(DSN) });
  const { event } = await waitForEnvelope();
  expect(event.exception.values).toMatchObject([{ type: 'TypeError', value: 'Render failed' }]);

  SignInExtras.mockImplementation(() => null);
  await pressButton('Try again');

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});
