import sharp from 'sharp';

import { createImage } from '../support/photos.js';
import { checkIn, listVehicles, readHistory, updateVehicle } from '../support/stock.js';
import { fillFields, getButton, getField } from './support/controls.js';
import { attachImages } from './support/fileChooser.js';
import { expect, test } from './support/fixtures.js';
import { getVehicleRows } from './support/stockBoard.js';
import { waitForOnlyVehicle } from './support/storedStock.js';

/** A 4000×3000 image whose EXIF orientation turns its white left half into the top half. */
const createSidewaysImage = () =>
  createImage(2000, 3000)
    .extend({ left: 2000, background: 'white' })
    .withMetadata({ orientation: 6 });

test('acceptance check 4: a new car arrives with 0/4 prep, no key and a history event', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.sales });

  await getButton(page, '+ Check in').click();
  await page.getByRole('radio', { name: 'New car (last six)' }).click();
  await fillFields(page, { 'Last six': 'K47291', Model: 'Sportage', Mileage: '12' });
  await attachImages(page, 'Take photo');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Checked in at 12 miles')).toBeVisible();
  await getButton(page, 'Back').click();
  for (const text of ['K47291', 'Sportage', 'Arrived', '0/4', 'No key']) {
    await expect(getVehicleRows(page)).toContainText(text);
  }
  const vehicle = await waitForOnlyVehicle(team.sales, { isNew: true, vrm: null, photoCount: 1 });
  const events = await readHistory(team.sales, vehicle);
  expect(events.map(({ type }) => type)).toEqual(['photo_added', 'checked_in']);
});

test('acceptance check 9: an offline check-in survives a reload and reaches another device', async ({
  team,
  openDevice,
}) => {
  const otherPage = await openDevice({ user: team.manager });
  const page = await openDevice({ user: team.sales, path: '/check-in', serviceWorkers: 'allow' });
  await expect(getButton(page, 'Use 1')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);

  await fillFields(page, { Registration: 'AB12 CDE', Mileage: '42,310' });
  await attachImages(page, 'Choose photos', [createImage(), createImage()]);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Queued', { exact: true })).toHaveCount(2);
  await page.reload();
  await expect(page.getByText('Offline – changes will sync').last()).toBeVisible();
  await expect(page.getByText('Queued', { exact: true })).toHaveCount(2);

  await page.context().setOffline(false);
  await waitForOnlyVehicle(team.sales, { vrm: 'AB12CDE', photoCount: 2 });
  await getVehicleRows(otherPage).filter({ hasText: 'AB12 CDE' }).click();
  await expect(otherPage.getByRole('button', { name: /^Photo \d of 2$/ })).toHaveCount(2);
});

test('two cars checked in by keyboard alone appear in another browser with no reload', async ({
  team,
  openDevice,
}) => {
  const otherPage = await openDevice({ user: team.prep });
  const page = await openDevice({ user: team.sales, path: '/check-in', viewport: 'desk' });
  await expect(otherPage.getByText('No vehicles yet')).toBeVisible();

  await expect(getField(page, 'Registration')).toBeFocused();
  await page.keyboard.type('ab12cde\nford\nfiesta\nblue\n2019\npetrol\n42 310\n14\nTwo keys');
  await getButton(page, 'Save and check in another').press('Enter');
  await expect(getField(page, 'Registration')).toBeFocused();
  await page.keyboard.type('yk71rzt\n\n\n\n\n\n28904');
  await page.keyboard.press('Control+Enter');

  const rows = getVehicleRows(otherPage);
  await expect(rows.filter({ hasText: 'AB12 CDE' })).toContainText('Ford Fiesta');
  await expect(rows.filter({ hasText: 'YK71 RZT' })).toContainText('28,904 mi');
});

test('a 4000×3000 photo with EXIF orientation 6 arrives upright at 1200×1600', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.sales, path: '/check-in' });

  await fillFields(page, { Registration: 'AB12CDE', Mileage: '1' });
  await attachImages(page, 'Take photo', [createSidewaysImage()]);
  await getButton(page, 'Save').click();

  const { photos } = await waitForOnlyVehicle(team.sales, { photoCount: 1 });
  const image = sharp((await team.sales.get(`/photos/${photos[0].id}`)).body);
  expect(await image.metadata()).toMatchObject({ width: 1200, height: 1600 });
  const topRightCorner = { left: 1199, top: 0, width: 1, height: 1 };
  const [redLevel] = await image.extract(topRightCorner).raw().toBuffer();
  expect(redLevel).toBeGreaterThan(240);
});

test('a draft with photos survives a reload and can then be saved', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.sales, path: '/check-in' });
  await fillFields(page, { Registration: 'AB12CDE', Mileage: '1', 'Condition notes': 'Scuff' });
  await attachImages(page, 'Choose photos', [createImage(), createImage()]);
  await expect(page.getByText('2 of 20')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Unfinished check-in restored')).toBeVisible();
  await getButton(page, 'Save').click();
  await waitForOnlyVehicle(team.sales, { conditionNotes: 'Scuff', photoCount: 2 });
});

test('a sold car that blocks a registration is archived from the form', async ({
  team,
  openDevice,
}) => {
  const soldVehicle = await checkIn(team.sales, { vrm: 'AB12CDE' });
  await updateVehicle(team.sales, soldVehicle, { stage: 'sold' });
  const page = await openDevice({ user: team.sales, path: '/check-in' });

  await fillFields(page, { Registration: 'ab12 cde', Mileage: '60000' });
  await expect(page.getByText('Already in stock – open it?')).toBeVisible();
  await getButton(page, 'Archive it').click();
  await expect(page.getByText('AB12 CDE archived')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => listVehicles(team.sales, { q: 'AB12CDE' }))
    .toMatchObject([
      { stage: 'arrived', mileage: 60_000 },
      { id: soldVehicle.id, stage: 'archived' },
    ]);
});

test('an error is scrolled into view beside its field, and the form keeps its text', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.sales, path: '/check-in' });
  await page.setViewportSize({ width: 360, height: 400 });
  await fillFields(page, { Registration: 'AB12-CDE', Mileage: '1', 'Condition notes': 'Scuff' });

  await getButton(page, 'Save').click();

  await expect(page.getByText('A registration is 2 to 8 letters and digits.')).toBeInViewport();
  await expect(getField(page, 'Condition notes')).toHaveValue('Scuff');
});
