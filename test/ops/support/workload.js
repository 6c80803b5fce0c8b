import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { buildTaskId } from '@keyrail/domain/tasks';

import { readWholeFeed } from '../../support/feed.js';
import { JPEG_CONTENT, uploadPhoto } from '../../support/photos.js';
import { createVrm } from '../../support/stock.js';

const WRITERS_PER_USER = 4;
const RETRY_INTERVAL_MS = 25;
const RETRY_TIMEOUT_MS = 60_000;

/** Retries a network error or a 503, as a device does. Any other failure is thrown. */
const sendUntilAcknowledged = async (createRequest, onRetry = () => {}) => {
  const signal = AbortSignal.timeout(RETRY_TIMEOUT_MS);
  for (;;) {
    const response = await createRequest().catch(() => null);
    if (response?.ok) return response.body;
    if (response && response.status !== 503) throw response.error;
    onRetry();
    await delay(RETRY_INTERVAL_MS, undefined, { signal });
  }
};

/**
 * Writes as each of `users` without pause, and follows the feed as the first of them.
 * No request carries a record id, so only its Idempotency-Key can stop a retry from doubling it.
 */
export const startWorkload = (users) => {
  const progress = new EventEmitter();
  const acknowledgedEvents = [];
  const replica = new Map();
  let cursor = '';
  let isRunning = true;

  const sendWrite = async (eventType, createRequest) => {
    const commandId = randomUUID();
    const body = await sendUntilAcknowledged(
      () => createRequest().set('Idempotency-Key', commandId),
      () => progress.emit('retry'),
    );
    acknowledgedEvents.push(`${eventType} ${commandId}`);
    progress.emit('write');
    return body;
  };

  const runWriter = async (user) => {
    while (isRunning) {
      const fields = { vrm: createVrm(), mileage: 100 };
      const { id } = await sendWrite('checked_in', () => user.post('/vehicles', fields));
      const taskPath = `/tasks/${buildTaskId(id, 'valet')}`;
      await sendWrite('comment', () => user.post(`/vehicles/${id}/comments`, { text: 'Scuff' }));
      await sendWrite('task_changed', () => user.patch(taskPath, { status: 'done' }));
      await sendWrite('photo_added', () => uploadPhoto(user, { id }, JPEG_CONTENT));
    }
  };

  const applyChanges = (changes) => {
    for (const vehicle of changes.vehicles) replica.set(vehicle.id, vehicle);
    cursor = changes.cursor;
  };

  const runReader = async (user) => {
    const createPoll = () => user.get('/sync').query({ cursor, wait: 0.2 });
    while (isRunning) applyChanges(await sendUntilAcknowledged(createPoll));
  };

  const writers = users.flatMap((user) => Array(WRITERS_PER_USER).fill(user));
  const completion = Promise.all([runReader(users[0]), ...writers.map(runWriter)]).finally(() => {
    isRunning = false;
  });
  const waitForEvent = (eventName) => Promise.race([once(progress, eventName), completion]);

  return {
    waitForRetry: () => waitForEvent('retry'),

    waitForWrites: async (writeCount) => {
      const expectedCount = acknowledgedEvents.length + writeCount;
      while (acknowledgedEvents.length < expectedCount) await waitForEvent('write');
    },

    /** Lets each writer finish its car. Returns the argument of assertAppliedOnce. */
    stop: async () => {
      isRunning = false;
      await completion;
      applyChanges(await readWholeFeed(users[0], cursor));
      const { vehicles } = await readWholeFeed(users[0]);
      return { acknowledgedEvents, replica, vehicles };
    },
  };
};

/** Each acknowledged write is stored once, nothing else is stored, and the feed missed nothing. */
export const assertAppliedOnce = async (deployment, { acknowledgedEvents, replica, vehicles }) => {
  const { rows: events } = await deployment.query(
    "SELECT type || ' ' || command_id AS label FROM history_events WHERE type <> 'stage_changed'",
  );
  assert.deepEqual(events.map(({ label }) => label).sort(), acknowledgedEvents.toSorted());

  const checkIns = acknowledgedEvents.filter((label) => label.startsWith('checked_in'));
  assert.deepEqual(
    vehicles.map(({ prepDone, photoCount }) => ({ prepDone, photoCount })),
    checkIns.map(() => ({ prepDone: 1, photoCount: 1 })),
  );

  const { rowCount: fileCount } = await deployment.query('SELECT FROM media_files');
  assert.equal(fileCount, checkIns.length * 2, 'Expected a photo and a thumbnail for each car');

  assert.deepEqual(replica, new Map(vehicles.map((vehicle) => [vehicle.id, vehicle])));
};
