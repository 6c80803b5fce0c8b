import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

import { ARRIVAL_BANNER, ARRIVED_VEHICLE } from './support/arrival.js';
import { pressButton } from './support/controls.js';
import { notificationCenter } from './support/notificationCenter.js';
import { renderApp } from './support/renderApp.js';

const PASSED = { success: true };
const CANCELLED = { success: false, error: 'user_cancel' };

beforeEach(() => {
  isEnrolledAsync.mockResolvedValue(true);
  authenticateAsync.mockResolvedValue(PASSED);
});

const findToggle = () => screen.findByLabelText('Biometric unlock');

const launchApp = (options) => renderApp({ vehicles: [ARRIVED_VEHICLE], ...options });

const enableBiometricsAndCloseApp = async () => {
  await launchApp();
  await pressButton(/^Use (Touch ID|fingerprint)$/);
  await screen.unmountAsync();
  jest.clearAllMocks();
};

/** Leaves the next prompt open. Returns a function that answers it. */
const holdPrompt = () => {
  let resolvePrompt;
  authenticateAsync.mockReturnValueOnce(
    new Promise((resolve) => {
      resolvePrompt = resolve;
    }),
  );
  return (result) => act(async () => resolvePrompt(result));
};

test('acceptance check 11: a relaunch prompts, and cancelling shows the email sign-in', async () => {
  await launchApp({ path: '/settings' });
  await pressButton('Not now');
  await fireEventAsync(await findToggle(), 'valueChange', true);
  await screen.unmountAsync();
  const answerPrompt = holdPrompt();

  await launchApp();
  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ promptMessage: 'Unlock Keyrail', cancelLabel: 'Use email instead' }),
  );
  await answerPrompt(CANCELLED);

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});

test('the token is not read and no stock shows until the prompt is passed', async () => {
  await enableBiometricsAndCloseApp();
  const answerPrompt = holdPrompt();

  await launchApp();
  expect(SecureStore.getItemAsync).not.toHaveBeenCalled();
  expect(screen.queryByText('AB12 CDE')).toBeNull();
  await answerPrompt(PASSED);

  expect(await screen.findByText('AB12 CDE')).toBeOnTheScreen();
});

test('"Use email instead" leads to sign-in, which offers the prompt again', async () => {
  await enableBiometricsAndCloseApp();
  holdPrompt();
  await launchApp();

  await pressButton('Use email instead');
  await pressButton(/^Unlock with/);

  expect(await screen.findByText('AB12 CDE')).toBeOnTheScreen();
});

test('a banner tapped behind the prompt opens its vehicle after the unlock', async () => {
  await enableBiometricsAndCloseApp();
  const answerPrompt = holdPrompt();
  notificationCenter.tapBanner(ARRIVAL_BANNER);
  await launchApp();

  await answerPrompt(PASSED);

  expect(await screen.findByText(ARRIVED_VEHICLE.conditionNotes)).toBeOnTheScreen();
});

test('a declined offer is not repeated', async () => {
  await launchApp();
  await pressButton('Not now');
  await screen.unmountAsync();

  await launchApp({ path: '/settings' });
  await findToggle();

  expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
});

test('the toggle is hidden where biometrics are unavailable', async () => {
  isEnrolledAsync.mockResolvedValue(false);
  await launchApp({ path: '/settings' });
  await screen.findByLabelText('Arrivals');
  expect(screen.queryByLabelText('Biometric unlock')).toBeNull();
});
