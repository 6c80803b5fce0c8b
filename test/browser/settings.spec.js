import { readBody } from '../support/apiClient.js';
import { checkIn } from '../support/stock.js';
import { signIn } from '../support/team.js';
import { listAccessibilityViolations } from './support/accessibility.js';
import { fillFields, getButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { buildVehiclePath, getHistoryEntries, getVehicleDetail } from './support/vehiclePage.js';

/** Presses the row `label`, and then the button of the same name in its dialog. */
const confirmAccountAction = async (page, label) => {
  await page.getByRole('button', { name: label }).click();
  await getButton(page.getByRole('dialog'), label).click();
};

test('notification toggles are saved on the server', async ({ team, openDevice }) => {
  const permissions = ['notifications'];
  const page = await openDevice({ user: team.prep, path: '/settings', permissions });

  await page.getByRole('switch', { name: 'Arrivals' }).click();
  await page.getByRole('switch', { name: 'Mentions' }).click();
  await page.getByRole('switch', { name: 'Email what I miss' }).click();

  await expect
    .poll(() => readBody(team.prep.get('/notifications/preferences')))
    .toEqual({ topics: ['task_assigned', 'key_reminders', 'approvals'], isEmailEnabled: false });
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('a member changes their name', async ({ team, openDevice }) => {
  const page = await openDevice({ user: team.prep, path: '/settings' });

  await getButton(page, 'Change my name').click();
  await fillFields(page, { 'Your name': 'Patricia Prep' });
  await getButton(page, 'Save').click();

  await expect(page.getByRole('main')).toContainText('Patricia Prep');
});

test('signing out with unsent work asks first', async ({ team, openDevice }) => {
  const page = await openDevice({ user: team.sales, path: '/check-in' });
  await page.route('**/api/vehicles', (route) => route.abort());
  await fillFields(page, { Registration: 'AB12 CDE', Mileage: '42310' });
  await getButton(page, 'Save').click();
  await expect(getVehicleDetail(page)).toBeVisible();
  await page.goto('/settings');

  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('You have 1 unsent change');
  await getButton(page, 'Sign out anyway').click();

  await expect(page.getByLabel('Work email')).toBeVisible();
});

test('signing out everywhere ends the session on another device', async ({
  server,
  team,
  openDevice,
}) => {
  const otherPage = await openDevice({ user: await signIn(server, team.sales.email) });
  await expect(getButton(otherPage, 'Open menu')).toBeVisible();
  const page = await openDevice({ user: team.sales, path: '/settings' });

  await confirmAccountAction(page, 'Sign out everywhere');

  await expect(page.getByLabel('Work email')).toBeVisible();
  await expect(otherPage.getByLabel('Work email')).toBeVisible();
});

test('history keeps a deleted account’s actions under "Former member"', async ({
  team,
  openDevice,
}) => {
  const vehicle = await checkIn(team.sales);
  const page = await openDevice({ user: team.sales, path: '/settings' });

  await confirmAccountAction(page, 'Delete my account');
  await expect(page.getByLabel('Work email')).toBeVisible();

  const adminPage = await openDevice({ user: team.admin, path: buildVehiclePath(vehicle) });
  await expect(getHistoryEntries(adminPage)).toContainText('Former member');
});

test('the last admin is told why their account cannot be deleted', async ({ team, openDevice }) => {
  const page = await openDevice({ user: team.admin, path: '/settings' });
  await confirmAccountAction(page, 'Delete my account');
  await expect(page.getByRole('dialog')).toContainText('Make someone else an admin first.');
});
