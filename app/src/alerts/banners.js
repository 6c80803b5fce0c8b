import { formatCount } from '@keyrail/domain/formatting';

import { createSerialQueue } from '../sync/scheduling.js';
import { readValue } from '../sync/storageAccess.js';
import { SHOWN_ALERTS_KEY } from '../sync/storageKeys.js';

const MAX_SEPARATE_BANNERS = 3;
const MAX_STORED_IDS = 300;

// A phone's background task and its open app share one JavaScript runtime, and so this queue.
const enqueue = createSerialQueue();

const buildSummary = ([latest, ...others]) => ({
  id: `summary-${latest.id}`,
  kind: 'summary',
  title: formatCount(others.length + 1, 'new alert'),
  body: `${latest.title}, and ${others.length} more`,
  vehicleId: null,
});

const showUnseen = async ({ storage, notifier }, notifications) => {
  const shownIds = (await readValue(storage, SHOWN_ALERTS_KEY)) ?? [];
  const unseen = notifications.filter(({ id }) => !shownIds.includes(id));
  if (unseen.length === 0) return;

  const storedIds = [...unseen.map(({ id }) => id), ...shownIds].slice(0, MAX_STORED_IDS);
  await storage.setItem(SHOWN_ALERTS_KEY, JSON.stringify(storedIds));
  if ((await notifier.getPermission()) !== 'granted') return;

  const banners = unseen.length > MAX_SEPARATE_BANNERS ? [buildSummary(unseen)] : unseen.reverse();
  for (const { id, kind, title, body, vehicleId } of banners) {
    await notifier.showBanner({ title, body, target: { id, kind, vehicleId } });
  }
};

/** Shows each of `notifications` (newest first) once on this device, or one summary of many. */
export const showBanners = (services, notifications) =>
  enqueue(() =>
    services.tabs.runExclusive('keyrail.banners', () => showUnseen(services, notifications)),
  );
