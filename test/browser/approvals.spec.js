import { addPhoto } from '../support/photos.js';
import { checkIn, checkInAndPrepare, readVehicle, updateTask } from '../support/stock.js';
import { decideApproval } from '../support/team.js';
import { listAccessibilityViolations } from './support/accessibility.js';
import { fillFields, getAlert, getButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { buildVehiclePath, getVehicleDetail, pickTaskStatus } from './support/vehiclePage.js';

test('acceptance check 7: a manager approves the sign-off, and the car is ready', async ({
  team,
  openDevice,
}) => {
  const vehicle = await checkIn(team.sales, { vrm: 'AB12CDE' });
  const prepPage = await openDevice({ user: team.prep, path: buildVehiclePath(vehicle) });
  const managerPage = await openDevice({ user: team.manager, path: '/approvals' });
  await expect(managerPage.getByText('Nothing to sign off')).toBeVisible();

  for (const task of ['MPC', 'Photos', 'Valet']) await pickTaskStatus(prepPage, task, 'Done');
  await pickTaskStatus(prepPage, 'Bodywork', 'Not needed');
  await expect(managerPage.getByRole('tab', { name: 'Sign-offs 1' })).toBeVisible();
  await getButton(managerPage, 'Approve').click();

  await expect(getVehicleDetail(prepPage).getByText('Ready', { exact: true })).toBeVisible();
  expect(await readVehicle(team.manager, vehicle)).toMatchObject({ stage: 'ready' });
});

test('a sign-off card shows the finished work and opens the car', async ({ team, openDevice }) => {
  const vehicle = await checkInAndPrepare(team, { vrm: 'AB12CDE' });
  await updateTask(team.prep, vehicle, 'mpc', { note: 'New wiper blades.' });
  await addPhoto(team.prep, vehicle, { taskId: vehicle.tasks[0].id });
  const page = await openDevice({ user: team.manager, path: '/approvals?tab=signoffs' });

  const outcome = page.getByRole('group', { name: 'MPC outcome' });
  await expect(outcome).toContainText(/Pat Prep.*Done.*New wiper blades\./);
  await expect(outcome.getByRole('group', { name: 'MPC gallery' })).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await page.getByRole('button', { name: 'AB12 CDE' }).click();
  await expect(getVehicleDetail(page)).toBeVisible();
});

test('a rejected sign-off records the reason and reopens the chosen task', async ({
  team,
  openDevice,
}) => {
  const vehicle = await checkInAndPrepare(team, { vrm: 'AB12CDE' });
  const page = await openDevice({ user: team.manager, path: '/approvals' });

  await getButton(page, 'Reject').click();
  await fillFields(page, { Reason: 'Dog hair in the boot.' });
  await getButton(page, 'Valet').click();
  await getButton(page, 'Reject sign-off').click();

  await expect(getAlert(page, 'AB12 CDE is back with the prep team')).toBeVisible();
  const { stage, signoffRejection, tasks } = await readVehicle(team.manager, vehicle);
  expect([stage, signoffRejection]).toEqual(['in_prep', 'Dog hair in the boot.']);
  expect(tasks.map(({ status }) => status)).toEqual(['done', 'done', 'todo', 'done']);
});

test('a manager who is writing a rejection is told that someone decided first', async ({
  team,
  openDevice,
}) => {
  const vehicle = await checkInAndPrepare(team);
  const page = await openDevice({ user: team.manager, path: '/approvals' });
  await getButton(page, 'Reject').click();

  await decideApproval(team.admin, vehicle.id);

  await expect(getAlert(page, 'already been decided')).toBeVisible();
  await expect(getButton(page, 'Reject sign-off')).toBeHidden();
});

test('deciding is disabled offline, and the screen says why', async ({ team, openDevice }) => {
  await checkInAndPrepare(team);
  const page = await openDevice({ user: team.manager, path: '/approvals' });
  await expect(getButton(page, 'Approve')).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getAlert(page, 'Approvals need a connection')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeDisabled();
});
