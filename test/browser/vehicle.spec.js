import { addComment, checkIn, finishTasks, readVehicle, updateVehicle } from '../support/stock.js';
import { decideApproval } from '../support/team.js';
import { getButton, getField } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import {
  buildVehiclePath,
  getHistoryEntries,
  getTask,
  getVehicleDetail,
  pickTaskStatus,
} from './support/vehiclePage.js';

const INSUFFICIENT_PRIVILEGE = '42501';

test('acceptance check 5: a duplicate key number is refused, naming the car that has it', async ({
  team,
  openDevice,
}) => {
  await checkIn(team.sales, { vrm: 'AB12CDE', keyNumber: '14' });
  const vehicle = await checkIn(team.sales);
  const page = await openDevice({ user: team.sales, path: buildVehiclePath(vehicle) });

  await getButton(page, 'No key. Edit key number').click();
  await getField(page, 'Key number').fill('14');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('dialog').getByText('Key 14 is on AB12CDE')).toBeVisible();
  expect((await readVehicle(team.sales, vehicle)).keyNumber).toBeNull();
});

test('acceptance check 10: prep staff cannot edit mileage in the app, by the API or by SQL', async ({
  server,
  team,
  openDevice,
}) => {
  const vehicle = await checkIn(team.sales, { mileage: 42310 });
  const page = await openDevice({ user: team.prep, path: buildVehiclePath(vehicle) });

  await expect(getButton(page, 'Edit')).toBeDisabled();
  await expect(page.getByText('Only sales and managers can edit a car’s details.')).toBeVisible();

  const response = await team.prep.patch(`/vehicles/${vehicle.id}`, { mileage: 50000 });
  expect(response.status).toBe(403);

  await expect(
    server.queryAs(team.prep, 'UPDATE vehicles SET mileage = 50000 WHERE id = $1', [vehicle.id]),
  ).rejects.toMatchObject({ code: INSUFFICIENT_PRIVILEGE });
  expect((await readVehicle(team.prep, vehicle)).mileage).toBe(42310);
});

test('finishing the last task shows a manager the way to its sign-off', async ({
  team,
  openDevice,
}) => {
  const vehicle = await checkIn(team.sales);
  await finishTasks(team.prep, vehicle, ['mpc', 'photos', 'valet']);
  const prepPage = await openDevice({ user: team.prep, path: buildVehiclePath(vehicle) });
  const managerPage = await openDevice({ user: team.manager, path: buildVehiclePath(vehicle) });
  await expect(getButton(managerPage, 'Request sign-off')).toBeDisabled();

  await pickTaskStatus(prepPage, 'Bodywork', 'Not needed');

  await expect(getButton(managerPage, 'Review sign-off')).toBeVisible();
  await expect(
    getHistoryEntries(managerPage).filter({ hasText: 'Bodywork changed from To do to Not needed' }),
  ).toContainText('Pat Prep');
});

test('a task is assigned and started from the pane at a desk', async ({ team, openDevice }) => {
  const vehicle = await checkIn(team.sales);
  const path = buildVehiclePath(vehicle);
  const page = await openDevice({ user: team.sales, path, viewport: 'desk' });
  const valet = getTask(page, 'Valet');

  await valet.getByRole('button', { name: 'Unassigned' }).click();
  await getButton(valet, 'Assign').click();
  await page.getByRole('radio', { name: 'Pat Prep' }).click();
  await valet.getByRole('radio', { name: 'In progress' }).click();

  await expect(valet).toContainText('Pat Prep · started');
  await expect
    .poll(async () => (await readVehicle(team.sales, vehicle)).tasks)
    .toContainEqual(
      expect.objectContaining({ type: 'valet', status: 'in_progress', assignee: team.prep.id }),
    );
});

test('a rejected sign-off shows its reason and can be requested again', async ({
  team,
  openDevice,
}) => {
  const vehicle = await checkIn(team.sales);
  await finishTasks(team.prep, vehicle);
  await decideApproval(team.manager, vehicle.id, { state: 'rejected', reason: 'Wheels are dirty' });
  const page = await openDevice({ user: team.prep, path: buildVehiclePath(vehicle) });
  await expect(page.getByRole('alert')).toContainText('Wheels are dirty');

  await getButton(page, 'Request sign-off').click();

  await expect(page.getByText('Waiting for a manager’s sign-off')).toBeVisible();
  await expect(page.getByText('Sign-off was rejected')).toBeHidden();
});

test('a sale that falls through returns the car to its prep stage', async ({
  team,
  openDevice,
}) => {
  const vehicle = await checkIn(team.sales);
  await finishTasks(team.prep, vehicle, ['mpc']);
  const page = await openDevice({ user: team.sales, path: buildVehiclePath(vehicle) });
  const readStage = async () => (await readVehicle(team.sales, vehicle)).stage;

  await getButton(page, 'More actions').click();
  await getButton(page, 'Move stage').click();
  await page.getByRole('radio', { name: 'Sold' }).click();
  await expect.poll(readStage).toBe('sold');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Sale fell through').click();

  await expect(getHistoryEntries(page).first()).toContainText('Moved from Sold to In prep');
  await expect.poll(readStage).toBe('in_prep');
});

test('an archived car is read-only, and is restored without a key that was reused', async ({
  team,
  openDevice,
}) => {
  const vehicle = await checkIn(team.sales, { keyNumber: '14' });
  const path = buildVehiclePath(vehicle);
  const page = await openDevice({ user: team.manager, path, viewport: 'tablet' });
  const detail = getVehicleDetail(page);
  const readSavedVehicle = () => readVehicle(team.manager, vehicle);

  await getButton(detail, 'Archive').click();
  await page.getByRole('radio', { name: 'Gone' }).click();
  await getButton(page, 'Archive as gone').click();
  await expect(detail.getByText('This car is read-only.')).toBeVisible();
  await expect(detail.getByRole('button', { name: 'Valet status' })).toBeHidden();
  await expect.poll(readSavedVehicle).toMatchObject({ stage: 'archived', archiveReason: 'gone' });

  await checkIn(team.sales, { keyNumber: '14' });
  await getButton(detail, 'Restore').click();

  await expect(getButton(detail, 'No key. Edit key number')).toBeVisible();
  await expect.poll(readSavedVehicle).toMatchObject({ stage: 'arrived', keyNumber: null });
});

test('a filtered timeline reaches changes on older pages', async ({ team, openDevice }) => {
  const vehicle = await checkIn(team.sales, { mileage: 42310 });
  await updateVehicle(team.manager, vehicle, { mileage: 42400 });
  for (let index = 0; index < 55; index += 1) {
    await addComment(team.sales, vehicle, `Call ${index}`);
  }
  const page = await openDevice({ user: team.sales, path: buildVehiclePath(vehicle) });

  await getButton(page, 'Edits').click();
  await expect(page.getByText('None in this car’s recent history.')).toBeVisible();
  await getButton(page, 'Show older').click();

  await expect(getHistoryEntries(page)).toHaveText([
    /Mileage changed from 42,310 to 42,400.*Morgan Manager/,
  ]);
});
