import { addPhoto } from '../support/photos.js';
import { checkIn } from '../support/stock.js';
import { getButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { buildVehiclePath, getGallery } from './support/vehiclePage.js';

// Every script except the three that index.html loads.
const LAZY_CHUNK_URL = /\/_expo\/static\/js\/web\/(?!index-|__)/;

/** Opens `path` with no service worker, as on plain HTTP, while every chunk request fails. */
const openWithoutChunks = async (openDevice, user, path) => {
  const page = await openDevice({ user, path: 'about:blank', serviceWorkers: 'block' });
  await page.route(LAZY_CHUNK_URL, (route) => route.abort());
  await page.goto(path);
  return page;
};

test('Check-in opens when no chunk has loaded', async ({ team, openDevice }) => {
  const page = await openWithoutChunks(openDevice, team.sales, '/check-in');

  await expect(getButton(page, 'Save')).toBeVisible();
});

test('the photo viewer pages when no chunk has loaded', async ({ team, openDevice }) => {
  const vehicle = await checkIn(team.sales);
  await addPhoto(team.sales, vehicle);
  await addPhoto(team.sales, vehicle);
  const page = await openWithoutChunks(openDevice, team.sales, buildVehiclePath(vehicle));

  await getButton(getGallery(page), 'Photo 1 of 2').click();
  await getButton(page, 'Next photo').click();

  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible();
});

test('Try again loads a screen whose chunk failed', async ({ team, openDevice }) => {
  const page = await openWithoutChunks(openDevice, team.sales, '/keys');
  await expect(getButton(page, 'Try again')).toBeVisible();

  await page.unroute(LAZY_CHUNK_URL);
  await getButton(page, 'Try again').click();

  await expect(page.getByRole('tab', { name: 'Cabinet' })).toBeVisible();
});

test('a screen never opened before opens offline, with no service worker', async ({
  team,
  openDevice,
}) => {
  const options = { path: 'about:blank', viewport: 'desk', serviceWorkers: 'block' };
  const page = await openDevice({ user: team.sales, ...options });
  const chunkResponse = page.waitForResponse(/secondaryScreens/);
  await page.goto('/');
  await (await chunkResponse).finished();
  await expect(page.getByText('No vehicles yet')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('link', { name: 'Keys' }).click();

  await expect(page.getByText('The cabinet is empty')).toBeVisible();
});
