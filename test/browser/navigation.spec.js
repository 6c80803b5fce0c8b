import { checkIn } from '../support/stock.js';
import { fillFields, getButton, getHeading } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { signInByEmail } from './support/signIn.js';
import { buildVehiclePath } from './support/vehiclePage.js';

test('a link to a car survives sign-in', async ({ openDevice, server, team }) => {
  const vehicle = await checkIn(team.sales, { vrm: 'AB12CDE' });
  const page = await openDevice({ path: `/stock/${vehicle.id}` });

  await signInByEmail(page, server, team.sales.email);

  await expect(page).toHaveURL(`${server.url}/stock/${vehicle.id}`);
  await expect(page).toHaveTitle('AB12 CDE · Vehicle · Keyrail');
});

test('a screen that is opened by its address closes to Stock', async ({ openDevice, team }) => {
  const page = await openDevice({ user: team.sales, path: '/check-in' });

  await getButton(page, 'Close').click();

  await expect(page).toHaveTitle('Stock · Keyrail');
});

test('the browser’s Back returns from a menu item', async ({ openDevice, team }) => {
  const page = await openDevice({ user: team.sales, path: '/unknown-address' });
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('link', { name: 'Stock' }).click();
  await expect(page).toHaveURL(/\/stock$/);

  await page.goBack();

  await expect(getHeading(page, 'Page not found')).toBeVisible();
});

test('the menu stays open beside Check-in at a desk', async ({ openDevice, team }) => {
  const page = await openDevice({ user: team.sales, path: '/check-in', viewport: 'desk' });

  await expect(getHeading(page, 'Check in')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Stock' })).toBeInViewport();
});

test('a screen that the role may not use says why', async ({ openDevice, team }) => {
  const page = await openDevice({ user: team.prep, path: '/import' });

  await expect(page.getByText('Only managers can import stock.')).toBeVisible();
});

const openMenuItem = async (page, name) => {
  await page.getByRole('link', { name }).click();
  await expect(page).toHaveTitle(`${name} · Keyrail`);
};

test('Back at a desk returns from a car to the filtered list', async ({ openDevice, team }) => {
  await checkIn(team.sales, { vrm: 'AB12CDE' });
  const page = await openDevice({
    user: team.sales,
    path: '/stock?filter=no_key',
    viewport: 'desk',
  });
  await page.getByTestId('vehicle-row').click();
  await expect(page).toHaveURL(/\/stock\/[\w-]+\?filter=no_key$/);

  await page.goBack();

  await expect(page).toHaveURL(/\/stock\?filter=no_key$/);
  await expect(page.getByText('Choose a car')).toBeVisible();
});

test('reopening a car from Check-in keeps the history since its first visit', async ({
  openDevice,
  team,
}) => {
  const path = buildVehiclePath(await checkIn(team.sales, { vrm: 'AB12CDE' }));
  const page = await openDevice({ user: team.sales, path, viewport: 'desk' });
  await openMenuItem(page, 'Keys');
  await openMenuItem(page, 'Stock');
  await getButton(page, '+ Check in').click();
  await fillFields(page, { Registration: 'AB12CDE' });
  await getButton(page, 'Open it').click();
  await expect(page).toHaveURL(path);

  await page.evaluate(() => window.history.go(-2));

  await expect(page).toHaveTitle('Keys · Keyrail');
});

test('Back from a car opened in the Inbox returns to the section below it', async ({
  openDevice,
  team,
}) => {
  const vehicle = await checkIn(team.manager, { vrm: 'AB12CDE' });
  const page = await openDevice({ user: team.sales, path: '/tasks', viewport: 'desk' });
  await page.getByRole('button', { name: 'Inbox' }).click();
  await page.getByRole('button', { name: 'New arrival' }).click();
  await expect(page).toHaveURL(buildVehiclePath(vehicle));

  await page.goBack();

  await expect(page).toHaveTitle('My tasks · Keyrail');
});

test('Back leaves no sheet above the previous section', async ({ openDevice, team }) => {
  await checkIn(team.sales, { keyNumber: '14' });
  const page = await openDevice({ user: team.sales, path: '/tasks', viewport: 'desk' });
  await openMenuItem(page, 'Keys');
  await page.getByRole('button', { name: 'Key 14' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
});
