import {
  addComment,
  checkIn,
  createVehicleBatch,
  updateTask,
  updateVehicle,
} from '../support/stock.js';
import { getButton } from './support/controls.js';
import { VIEWPORTS } from './support/devices.js';
import { expect, test } from './support/fixtures.js';
import { listPlatesFromTop } from './support/lists.js';
import { getVehicleRows } from './support/stockBoard.js';
import { getVehicleDetail, pickTaskStatus } from './support/vehiclePage.js';

const getSearchField = (page) => page.getByRole('searchbox', { name: 'Search stock' });

test('acceptance check 6: the car with key 14 is listed first for "14"', async ({
  team,
  openDevice,
}) => {
  await checkIn(team.sales, { vrm: 'AB12CDE', keyNumber: '14' });
  await checkIn(team.sales, { vrm: 'SN68KVO', keyNumber: '141' });
  await checkIn(team.sales, { vrm: 'YK14RZT', keyNumber: '7' });
  await checkIn(team.sales, { vrm: 'DG73WPA', keyNumber: '31' });
  const page = await openDevice({ user: team.sales });
  await expect(getVehicleRows(page)).toHaveCount(4);

  await getSearchField(page).pressSequentially('14');

  await expect
    .poll(() => listPlatesFromTop(getVehicleRows(page)))
    .toEqual(['AB12 CDE', 'SN68 KVO', 'YK14 RZT']);
});

test('a filter in the address scrolls its chip into view', async ({ team, openDevice }) => {
  const page = await openDevice({ user: team.sales, path: '/stock?filter=archived' });

  await expect(page.getByRole('button', { name: 'Archived' })).toBeInViewport();
});

test('the header total opens the cars that have no key', async ({ team, openDevice }) => {
  await checkIn(team.sales, { vrm: 'AB12CDE', keyNumber: '14' });
  await checkIn(team.sales, { vrm: 'SN68KVO' });
  const page = await openDevice({ user: team.prep });

  await page.getByRole('button', { name: '1 no key' }).click();

  await expect(getVehicleRows(page)).toHaveText([/SN68 KVO.*No key/]);
});

test('a new search finds a car that the selected chip was hiding', async ({ team, openDevice }) => {
  await checkIn(team.sales, { vrm: 'AB12CDE', keyNumber: '14' });
  const inPrep = await checkIn(team.sales, { vrm: 'SN68KVO' });
  await updateTask(team.prep, inPrep, 'mpc', { status: 'done' });
  const page = await openDevice({ user: team.sales });
  await getButton(page, 'In prep 1').click();
  await expect(getVehicleRows(page)).toHaveText([/SN68 KVO.*1\/4/]);

  await getSearchField(page).fill('14');

  await expect(getVehicleRows(page)).toHaveText([/AB12 CDE/]);
});

test('search lists archived cars and history below the live results', async ({
  team,
  openDevice,
}) => {
  const archived = await checkIn(team.sales, { vrm: 'AB12CDE', make: 'Ford' });
  await updateVehicle(team.sales, archived, { stage: 'archived' });
  const live = await checkIn(team.sales, { vrm: 'SN68KVO' });
  await addComment(team.sales, live, 'Parked by the Ford');
  const page = await openDevice({ user: team.sales });

  await getSearchField(page).fill('ford');

  await expect(page.getByRole('group', { name: 'Archived cars' })).toContainText('AB12 CDE');
  await expect(page.getByRole('group', { name: 'In history' })).toContainText('Parked by the Ford');
});

test('at a desk, "/", the arrow keys and Enter open a car', async ({ team, openDevice }) => {
  const fiesta = await checkIn(team.sales, { make: 'Ford', model: 'Fiesta' });
  await checkIn(team.sales, { make: 'Ford', model: 'Focus' });
  await checkIn(team.sales, { make: 'Kia', model: 'Ceed' });
  const page = await openDevice({ user: team.sales, viewport: 'desk' });
  await expect(getVehicleRows(page)).toHaveCount(3);

  await page.keyboard.type('/ford');
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);

  await expect(getVehicleDetail(page)).toContainText('Ford Fiesta');
  await expect(page).toHaveURL(`/stock/${fiesta.id}`);
});

test('resizing keeps the selected car and the typed search', async ({ team, openDevice }) => {
  await checkIn(team.sales, { make: 'Ford', model: 'Fiesta' });
  const page = await openDevice({ user: team.sales, viewport: 'tablet' });
  await getSearchField(page).fill('fie');
  await getVehicleRows(page).click();

  await page.setViewportSize(VIEWPORTS.phone);
  await expect(getSearchField(page)).toBeHidden();
  await page.setViewportSize(VIEWPORTS.desk);

  await expect(getVehicleDetail(page)).toContainText('Ford Fiesta');
  await expect(getSearchField(page)).toHaveValue('fie');
});

test('a covered board keeps its rows and its scroll position', async ({
  server,
  team,
  openDevice,
}) => {
  await createVehicleBatch(server, team, Array(200).fill({}));
  const page = await openDevice({ user: team.sales });
  const rows = getVehicleRows(page);
  await rows.first().hover();
  const [topPlate] = await listPlatesFromTop(rows);
  await page.mouse.wheel(0, 5000);
  await expect(page.getByText(topPlate)).toBeHidden();
  const plates = await listPlatesFromTop(rows);
  const middleRow = rows.filter({ hasText: plates[Math.floor(plates.length / 2)] });

  await middleRow.click();
  await pickTaskStatus(page, 'Valet', 'Done');
  expect(await rows.count()).toBeLessThan(40);
  await page.goBack();

  await expect(middleRow).toBeInViewport();
  await expect(middleRow).toContainText('1/4');
});

test('the arrow keys scroll the highlighted row into view', async ({
  server,
  team,
  openDevice,
}) => {
  await createVehicleBatch(server, team, Array(20).fill({}));
  const page = await openDevice({ user: team.sales, viewport: 'desk' });
  await expect(getVehicleRows(page).first()).toBeVisible();

  for (const key of Array(15).fill('ArrowDown')) await page.keyboard.press(key);

  await expect(getVehicleRows(page).and(page.locator('[aria-current]'))).toBeInViewport({
    ratio: 1,
  });
});
