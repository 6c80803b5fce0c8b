import { buildTaskId } from '@keyrail/domain/tasks';

import { addPhoto } from '../support/photos.js';
import { checkIn, readVehicle } from '../support/stock.js';
import { getButton } from './support/controls.js';
import { attachImages } from './support/fileChooser.js';
import { expect, test } from './support/fixtures.js';
import { buildVehiclePath, getGallery, getHistoryEntries, getTask } from './support/vehiclePage.js';

const SWIPE_Y = 420;

/** Opens the viewer as prep staff, on the first of a photo by sales and a photo of their own. */
const openViewer = async (team, openDevice) => {
  const vehicle = await checkIn(team.sales);
  await addPhoto(team.sales, vehicle);
  await addPhoto(team.prep, vehicle);
  const page = await openDevice({ user: team.prep, path: buildVehiclePath(vehicle) });
  await getGallery(page).getByRole('button', { name: 'Photo 1 of 2' }).click();
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });

  await expect(viewer.getByRole('img', { name: 'Photo 1 of 2' })).toBeVisible();
  return { vehicle, page, viewer };
};

test('prep staff remove their own photo in the viewer, and no other', async ({
  team,
  openDevice,
}) => {
  const { vehicle, page, viewer } = await openViewer(team, openDevice);
  await expect(viewer).toContainText('Only managers can remove someone else’s photo.');
  await expect(viewer.getByRole('button', { name: 'Remove photo' })).toBeDisabled();

  await page.keyboard.press('ArrowRight');
  await expect(viewer).toContainText('Pat Prep');
  await viewer.getByRole('button', { name: 'Remove photo' }).click();
  await getButton(viewer, 'Remove').click();
  await expect(viewer).toContainText('Photo 1 of 1');
  await page.keyboard.press('Escape');

  await expect(getHistoryEntries(page).first()).toContainText('Photo removed');
  await expect
    .poll(async () => (await readVehicle(team.prep, vehicle)).photos)
    .toMatchObject([{ takenBy: team.sales.id }]);
});

test('a swipe in the viewer shows the next photo', async ({ team, openDevice }) => {
  const { page, viewer } = await openViewer(team, openDevice);
  // The next photo is mounted once the gesture code has loaded.
  await expect(viewer.getByRole('img', { name: 'Photo 2 of 2' })).toBeAttached();

  await page.mouse.move(320, SWIPE_Y);
  await page.mouse.down();
  await page.mouse.move(10, SWIPE_Y, { steps: 20 });
  await page.mouse.up();

  await expect(viewer).toContainText('Photo 2 of 2');
  await expect(viewer.getByRole('img', { name: 'Photo 2 of 2' })).toBeInViewport();
});

test('a task photo whose upload failed is sent again from its tile', async ({
  team,
  openDevice,
}) => {
  const vehicle = await checkIn(team.sales);
  const path = buildVehiclePath(vehicle);
  const page = await openDevice({ user: team.prep, path });
  const refusal = { status: 400, json: { code: 'invalid', message: 'The upload was cut off.' } };
  await page.route('**/api/photos', (route) => route.fulfill(refusal), { times: 1 });
  const bodywork = getTask(page, 'Bodywork');

  await bodywork.getByRole('button', { name: 'Unassigned' }).click();
  await attachImages(bodywork, 'Choose photos');
  await getGallery(page).getByRole('button', { name: 'Retry upload' }).click();

  await expect(getButton(bodywork, 'Photo 1 of 1')).toBeVisible();
  const { photos } = await readVehicle(team.prep, vehicle);
  expect(photos).toMatchObject([{ taskId: buildTaskId(vehicle.id, 'bodywork') }]);
});
