import { checkIn } from '../support/stock.js';
import { listAccessibilityViolations } from './support/accessibility.js';
import { getButton, getHeading } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { signInByEmail } from './support/signIn.js';

test('a link to a car survives sign-in', async ({ openDevice, server, team }) => {
  const vehicle = await checkIn(team.sales, { vrm: 'AB12CDE' });
  const page = await openDevice({ path: `/stock/${vehicle.id}` });

  await signInByEmail(page, server, team.sales.email);

  await expect(page).toHaveURL(`${server.url}/stock/${vehicle.id}`);
  await expect(page).toHaveTitle('AB12 CDE · Vehicle · Keyrail');
});

test('Sign-in has no serious accessibility violation', async ({ openDevice }) => {
  const page = await openDevice();
  await expect(page.getByLabel('Work email')).toBeVisible();

  expect(await listAccessibilityViolations(page)).toEqual([]);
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
