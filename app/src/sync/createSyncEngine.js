import { DAY_MS } from '@keyrail/domain/time';
import { addListener } from '@reduxjs/toolkit';

import { SYNC_TIMING } from '../config/syncTiming.js';
import { pageReceived } from '../store/actions.js';
import { createAppStore } from '../store/createAppStore.js';
import { selectIsActive } from '../store/sessionSlice.js';
import { createCommands } from './commands.js';
import { entryRefused } from './delivery.js';
import { createDrafts } from './drafts.js';
import { createFixes } from './fixes.js';
import { createOutbox } from './outbox.js';
import { createPhotoCapture } from './photoCapture.js';
import { buildPhotoForm, deleteOrphanedPhotos } from './photoStorage.js';
import { createPoller } from './poller.js';
import { startSender } from './sender.js';
import { createServerClock } from './serverClock.js';
import { createSession } from './session.js';
import { createSessionActions } from './sessionActions.js';
import { createStockCache } from './stockCache.js';
import { createVehicleDetails } from './vehicleDetails.js';

/** Each part receives the parts that are created before it. */
const createContext = (services, timing, stopSignal) => {
  const store = createAppStore();
  const onAction = (matcher, listener) =>
    store.dispatch(addListener({ matcher, effect: ({ payload }) => listener(payload) }));

  const context = { services, timing, stopSignal, store, onAction };
  context.clock = createServerClock(context);
  context.cache = createStockCache(context);
  context.outbox = createOutbox(context);
  context.drafts = createDrafts(context);
  context.commands = createCommands(context);
  context.session = createSession(context);
  context.poller = createPoller(context);
  return context;
};

/** The app's data layer. It imports neither React nor React Native, and so also runs in Node. */
export const createSyncEngine = (services, timing = SYNC_TIMING) => {
  const stopController = new AbortController();
  const context = createContext(services, timing, stopController.signal);
  const { store, onAction, clock, outbox, drafts, commands, session, poller } = context;
  const sessionActions = createSessionActions(context);
  const photoCapture = createPhotoCapture(context);

  const subscribeToPlatform = () => {
    const unsubscribers = [
      services.visibility.onChange(poller.handleVisibilityChange),
      services.tabs.onStorageChange(outbox.handleStorageChange),
      services.tabs.onStorageChange(session.handleStorageChange),
    ];
    const unsubscribeAll = () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    stopController.signal.addEventListener('abort', unsubscribeAll);
  };

  const recoverPhotosOnceActive = () => {
    const unsubscribe = store.subscribe(() => {
      if (!selectIsActive(store.getState())) return;
      unsubscribe();
      photoCapture
        .recoverPendingPhotos()
        .then(() => deleteOrphanedPhotos(services, { minAgeMs: DAY_MS }))
        .catch(services.reportError);
    });
  };

  /** Resolves when the stored session, if there is one, is on screen. It waits for no request. */
  const start = async () => {
    subscribeToPlatform();
    recoverPhotosOnceActive();
    startSender(context);
    try {
      await clock.loadOffset();
      await sessionActions.startSession();
    } catch (error) {
      if (stopController.signal.aborted) return;
      services.reportError(error);
      session.closeSession();
    }
  };

  /** A request that is never queued. After a write, the store is up to date when it resolves. */
  const request = async (config) => {
    const body = await session.request(config);
    if ((config.method ?? 'get').toLowerCase() !== 'get') await poller.syncNow();
    return body;
  };

  /** Sends a captured photo at once, outside the outbox. */
  const uploadPhoto = async ({ photo, fields, ...config }) => {
    const data = await buildPhotoForm(services, photo, fields);
    return session.request({ method: 'post', timeout: timing.uploadTimeout, ...config, data });
  };

  return {
    services,
    store,
    start,
    stop: () => stopController.abort(),
    sessionActions,
    commands,
    drafts,
    photoCapture,
    fixes: createFixes(context),
    vehicleDetails: createVehicleDetails(context),
    request,
    uploadPhoto,
    syncNow: poller.syncNow,
    getImageSource: session.getImageSource,
    getServerTime: clock.getServerTime,
    /** Both return a function that unsubscribes `listener`. */
    onSyncPage: (listener) => onAction(pageReceived.match, ({ page }) => listener(page)),
    onRefusal: (listener) => onAction(entryRefused.match, listener),
  };
};
