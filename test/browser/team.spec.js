import { readBody } from '../support/apiClient.js';
import { checkIn } from '../support/stock.js';
import { listAccessibilityViolations } from './support/accessibility.js';
import { fillFields, getButton, getField, getHeading } from './support/controls.js';
import { attachTransparentLogo } from './support/fileChooser.js';
import { expect, test } from './support/fixtures.js';
import { getVehicleRows } from './support/stockBoard.js';

const readStoredText = (page) => page.evaluate(() => Object.values(localStorage).join());

const readWorkspace = async (user) => (await readBody(user.get('/me'))).workspace;

test('a suspended member’s open device has no stock until they are reinstated', async ({
  team,
  openDevice,
}) => {
  await checkIn(team.sales, { vrm: 'AB12CDE' });
  const salesPage = await openDevice({ user: team.sales });
  const adminPage = await openDevice({ user: team.admin, path: '/team' });
  const memberCard = adminPage.getByRole('button', { name: 'Sam Sales' });
  await expect.poll(() => readStoredText(salesPage)).toContain('AB12CDE');

  await memberCard.click();
  await getButton(adminPage, 'Suspend').click();
  await getButton(adminPage, 'Suspend now').click();
  await expect(getHeading(salesPage, 'Access suspended')).toBeVisible();
  await expect.poll(() => readStoredText(salesPage)).not.toContain('AB12CDE');

  await expect(adminPage.getByRole('dialog')).toBeHidden();
  await memberCard.click();
  await getButton(adminPage, 'Reinstate').click();
  await expect(getVehicleRows(salesPage)).toContainText('AB12 CDE');
});

test('the invite code is copied without the Clipboard API, as on plain HTTP', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.admin, path: '/team' });
  await page.evaluate(() => delete Object.getPrototypeOf(navigator).clipboard);

  await getButton(page, 'Copy').click();

  await getButton(page, 'Dealership settings').click();
  await getField(page, 'New location').press('ControlOrMeta+V');
  await expect(getField(page, 'New location')).toHaveValue(team.workspace.inviteCode);
});

test('regenerating replaces the invite code on screen', async ({ team, openDevice }) => {
  const page = await openDevice({ user: team.admin, path: '/team' });

  await getButton(page, 'Regenerate invite code').click();
  await getButton(page, 'Regenerate').click();

  await expect(page.getByText(team.workspace.inviteCode)).toBeHidden();
  const { inviteCode } = await readWorkspace(team.admin);
  await expect(page.getByText(inviteCode)).toBeVisible();
});

test('the admin changes the dealership’s name, logo, target and locations', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.admin, path: '/settings', viewport: 'desk' });
  await page.getByRole('button', { name: 'Dealership settings' }).click();
  await expect(getField(page, 'Dealership name')).toHaveValue('North Motors');
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await attachTransparentLogo(page, 'Add logo');
  await expect(getButton(page, 'Remove logo')).toBeVisible();
  await getButton(page, 'Remove Compound').click();
  await getButton(page, 'Move Showroom up').click();
  await fillFields(page, {
    'Dealership name': 'North Motors Leeds',
    'Days from arrival to ready': '3',
    'New location': 'Back row',
  });
  await getButton(page, 'Save').click();

  await expect(page.getByRole('img', { name: 'North Motors Leeds logo' })).toBeVisible();
  expect(await readWorkspace(team.admin)).toMatchObject({
    targetDaysToReady: 3,
    locations: ['Showroom', 'Forecourt', 'Workshop', 'Valet bay', 'Off site', 'Back row'],
  });
});
