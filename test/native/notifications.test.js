import { KeyrailError } from '@keyrail/domain/errors';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Switch } from 'react-native';

import { defineBackgroundAlerts } from '../../app/src/alerts/backgroundAlerts.js';
import { ARRIVAL_BANNER, ARRIVED_VEHICLE, readArrivalFeed } from './support/arrival.js';
import { findButton, pressButton } from './support/controls.js';
import { createFakeApi } from './support/fakeApi.js';
import { notificationCenter } from './support/notificationCenter.js';
import { renderApp } from './support/renderApp.js';

const TOPIC_TITLES = ['Arrivals', 'Task assigned', 'Key reminders', 'Approvals', 'Mentions'];

beforeEach(notificationCenter.reset);

const launchWithArrival = (options) =>
  renderApp({
    vehicles: [ARRIVED_VEHICLE],
    handlers: { 'GET /notifications': readArrivalFeed },
    ...options,
  });

const findVehiclePage = () => screen.findByText(ARRIVED_VEHICLE.conditionNotes);

test('an arrival shows a banner, and a tap opens the vehicle', async () => {
  await launchWithArrival();
  await waitFor(() => expect(notificationCenter.banners).toEqual([ARRIVAL_BANNER]));

  await act(async () => notificationCenter.tapBanner(notificationCenter.banners[0]));

  expect(await findVehiclePage()).toBeOnTheScreen();
});

test.each(['phone', 'tablet'])(
  'a tap opens the vehicle from a cold start on a %s',
  async (viewport) => {
    notificationCenter.tapBanner(ARRIVAL_BANNER);
    await launchWithArrival({ viewport });
    expect(await findVehiclePage()).toBeOnTheScreen();
  },
);

test('denied permission disables the toggles, with a hint', async () => {
  notificationCenter.permission = 'denied';
  await renderApp({ path: '/settings' });

  expect(await screen.findByText('Notifications are blocked')).toBeOnTheScreen();
  // Testing Library's role and state queries do not recognise Android's native switch.
  const disabledSwitches = screen.UNSAFE_getAllByType(Switch).filter(({ props }) => props.disabled);
  expect(disabledSwitches.map(({ props }) => props['aria-label'])).toEqual(TOPIC_TITLES);
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('with permission denied, an alert reaches the inbox and shows no banner', async () => {
  notificationCenter.permission = 'denied';
  await launchWithArrival();

  await pressButton('Inbox, 1 unread');

  expect(await screen.findByText(ARRIVAL_BANNER.title)).toBeOnTheScreen();
  expect(notificationCenter.banners).toEqual([]);
});

test('permission is requested only after the explanation is accepted', async () => {
  notificationCenter.permission = 'undetermined';
  await renderApp();
  const acceptButton = await findButton('Turn on notifications');
  expect(notificationCenter.permission).toBe('undetermined');

  await fireEventAsync.press(acceptButton);

  expect(notificationCenter.permission).toBe('granted');
});

describe('the background task', () => {
  /** Signs in and closes the app. Returns a function that runs the task as the system would. */
  const closeAppWithFeed = async (readFeed) => {
    BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTask.BackgroundTaskStatus.Available);
    BackgroundTask.registerTaskAsync.mockClear();
    const handlers = { 'POST /notifications/token': () => ({ token: 'feed_token' }) };
    const services = await renderApp({ handlers });
    await waitFor(() => expect(BackgroundTask.registerTaskAsync).toHaveBeenCalled());
    await screen.unmountAsync();

    const api = createFakeApi({ handlers: { 'GET /notifications': readFeed } });
    defineBackgroundAlerts({ ...services, api });
    return TaskManager.defineTask.mock.lastCall[1];
  };

  test('shows a new alert once, using the feed token', async () => {
    const readFeed = jest.fn(readArrivalFeed);
    const runTask = await closeAppWithFeed(readFeed);

    await runTask();
    await runTask();

    expect(notificationCenter.banners).toEqual([ARRIVAL_BANNER]);
    expect(readFeed.mock.calls.map(([{ token }]) => token)).toEqual(['feed_token', 'feed_token']);
  });

  test('stops reading once its session has ended', async () => {
    const readFeed = jest.fn().mockRejectedValue(new KeyrailError(401, 'signed_out', 'Sign in.'));
    const runTask = await closeAppWithFeed(readFeed);

    await runTask();
    await runTask();

    expect(readFeed).toHaveBeenCalledTimes(1);
    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
  });
});

test('signing out dismisses the banners', async () => {
  await launchWithArrival({ path: '/settings' });
  await waitFor(() => expect(notificationCenter.banners).toHaveLength(1));

  await pressButton('Sign out');

  await waitFor(() => expect(notificationCenter.banners).toEqual([]));
});
