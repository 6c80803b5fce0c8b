import { fileURLToPath } from 'node:url';

import { markRead, readNotifications } from '../support/notifications.js';
import { checkIn, updateTask } from '../support/stock.js';
import { listAccessibilityViolations } from './support/accessibility.js';
import { allowBanners, clickLatestBanner, listBannerTitles } from './support/banners.js';
import { fillFields, getButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { getVehicleDetail } from './support/vehiclePage.js';

/** The output of `node dev/buildWeb.js`. */
const DEV_WEB_DIRECTORY = fileURLToPath(new URL('../../dev/.build', import.meta.url));

const markAllRead = async (user) => markRead(user, (await readNotifications(user)).notifications);

const runArrivalCheck = async (team, openDevice) => {
  const firstDevice = await openDevice({ user: team.sales, path: '/check-in' });
  const secondDevice = await openDevice({ user: team.admin, path: '/settings' });
  await allowBanners(secondDevice);
  await expect(secondDevice.getByRole('switch', { name: 'Arrivals' })).toBeChecked();

  await fillFields(firstDevice, { Registration: 'AB12 CDE', Make: 'Ford', Mileage: '42310' });
  await getButton(firstDevice, 'Save').click();

  await expect.poll(() => listBannerTitles(secondDevice)).toEqual(['New arrival: AB12CDE Ford']);
  await clickLatestBanner(secondDevice);
  await expect(getVehicleDetail(secondDevice)).toContainText('AB12 CDE');
};

test('acceptance check 8: an arrival notifies a second device, on the production gateway', async ({
  team,
  openDevice,
}) => {
  await runArrivalCheck(team, openDevice);
});

test.describe('the development entry point', () => {
  test.use({ serverOptions: { environment: { WEB_DIRECTORY: DEV_WEB_DIRECTORY } } });

  test('acceptance check 8: an arrival notifies a second device, on the polling gateway', async ({
    team,
    openDevice,
  }) => {
    const openAndDeclineBiometrics = async (options) => {
      const page = await openDevice(options);
      await getButton(page, 'Not now').click();
      return page;
    };
    await runArrivalCheck(team, openAndDeclineBiometrics);
  });

  test('its biometric prompt guards a reload', async ({ team, openDevice }) => {
    const page = await openDevice({ user: team.admin });
    await getButton(page, 'Use fingerprint').click();
    await getButton(page, 'Touch the sensor').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await page.reload();
    await getButton(page.getByRole('dialog'), 'Use email instead').click();
    await expect(page.getByLabel('Work email')).toBeVisible();
    await getButton(page, 'Unlock with fingerprint').click();
    await getButton(page, 'Touch the sensor').click();

    await expect(getButton(page, 'Open menu')).toBeVisible();
  });
});

test('the bell counts unread alerts, and opening one reads it', async ({ team, openDevice }) => {
  await markAllRead(team.prep);
  const page = await openDevice({ user: team.prep, viewport: 'desk' });
  const vehicle = await checkIn(team.sales, { vrm: 'AB12CDE' });
  await updateTask(team.sales, vehicle, 'valet', { assignee: team.prep.id });

  await getButton(page, 'Inbox, 2 unread').click();
  const row = page.getByRole('button', { name: 'Valet assigned to you: AB12CDE' });
  await expect(row).toContainText('Assigned by Sam Sales');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await row.click();

  await expect(getVehicleDetail(page)).toContainText('AB12 CDE');
  await expect(getButton(page, 'Inbox, 1 unread')).toBeVisible();
});

test('a backlog’s summary opens the inbox, where all can be marked read', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.admin, path: '/api/health' });
  await allowBanners(page);
  await Promise.all(Array.from({ length: 4 }, () => checkIn(team.sales)));

  await page.goto('/');
  await expect.poll(() => listBannerTitles(page)).toEqual(['4 new alerts']);
  await clickLatestBanner(page);
  await getButton(page, 'Mark all read').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Inbox')).toBeVisible();
});
