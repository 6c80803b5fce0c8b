import { findTask } from '@keyrail/domain/tasks';

import { readBody } from '../support/apiClient.js';
import { checkIn, finishTasks, readVehicle, takeKey, updateTask } from '../support/stock.js';
import { decideApproval, updateMember } from '../support/team.js';
import { getButton, getField, getHeading } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { listPlatesFromTop } from './support/lists.js';
import { getVehicleDetail } from './support/vehiclePage.js';

const setValetTrade = ({ admin, prep }) => updateMember(admin, prep, { trades: ['valet'] });

const readValetTask = async (user, vehicle) => findTask(await readVehicle(user, vehicle), 'valet');

test('a Saturday: a key changes hands, and the reserved car tops the valeter’s tasks', async ({
  team,
  openDevice,
}) => {
  await setValetTrade(team);
  const started = await checkIn(team.sales, { vrm: 'SN68KVO', keyNumber: '9' });
  await updateTask(team.prep, started, 'valet', { status: 'in_progress' });
  const vehicle = await checkIn(team.sales, { vrm: 'AB12CDE', keyNumber: '14' });
  await finishTasks(team.manager, vehicle);
  await decideApproval(team.manager, vehicle.id);
  const manager = await openDevice({ user: team.manager, path: '/keys', viewport: 'desk' });
  const valeter = await openDevice({ user: team.prep, path: '/tasks' });
  const sales = await openDevice({ user: team.sales });

  await test.step('the manager takes key 14 for a test drive', async () => {
    await getButton(manager, 'Key 14, AB12 CDE').click();
    await getButton(manager, 'Take key').click();
    await getButton(manager, 'Test drive').click();
  });

  await test.step('sales find the car by key, see who has it and take it over', async () => {
    await sales.getByRole('searchbox').fill('14');
    await sales.getByRole('img', { name: 'Key 14, with Morgan Manager' }).click();
    await expect(sales.getByText(/· Test drive/)).toBeVisible();
    await getButton(sales, 'Take over').click();
    await expect(manager.getByRole('dialog')).toContainText('With Sam Sales');
  });

  await test.step('sales move the car and reserve it for 15:00', async () => {
    await sales.getByRole('button', { name: /No location/ }).click();
    await sales.getByRole('radio', { name: 'Valet bay' }).click();
    await sales.getByRole('button', { name: /Not reserved/ }).click();
    await sales.getByLabel('Time', { exact: true }).fill('15:00');
    await sales.getByRole('switch', { name: /Reopen Valet/ }).click();
    await getButton(sales, 'Reserve').click();
  });

  await test.step('sales mention the valeter', async () => {
    await getButton(sales, 'Add a comment').click();
    await getField(sales, 'Comment').fill('Mats too please @pa');
    await getButton(sales, 'Pat Prep').click();
    await getButton(sales, 'Post').click();
    const listTopics = async () =>
      (await readBody(team.prep.get('/notifications'))).notifications.map(({ topic }) => topic);
    await expect.poll(listTopics).toContain('mentions');
  });

  const cards = valeter.getByRole('group', { name: /^Valet on/ });
  await expect(cards.filter({ hasText: 'AB12 CDE' })).toContainText(
    /14 · Sam.*Valet bay.*Due \w+ 15:00/,
  );
  await expect.poll(() => listPlatesFromTop(cards)).toEqual(['AB12 CDE', 'SN68 KVO']);
});

test('two taps take a task from to do to done', async ({ team, openDevice }) => {
  await setValetTrade(team);
  const vehicle = await checkIn(team.sales);
  const page = await openDevice({ user: team.prep, path: '/tasks' });

  await getButton(page, 'Start').click();
  await getButton(page, 'Mark done').click();

  await expect
    .poll(() => readValetTask(team.prep, vehicle))
    .toMatchObject({ status: 'done', assignee: team.prep.id });
});

test('Undo returns a started task to the unassigned list', async ({ team, openDevice }) => {
  await setValetTrade(team);
  const vehicle = await checkIn(team.sales);
  const page = await openDevice({ user: team.prep, path: '/tasks' });

  await getButton(page, 'Start').click();
  await getButton(page, 'Undo').click();

  await expect
    .poll(() => readValetTask(team.prep, vehicle))
    .toMatchObject({ status: 'todo', assignee: null, updatedBy: team.prep.id });
});

test('a task note from prep staff shows in the timeline', async ({ team, openDevice }) => {
  await setValetTrade(team);
  await checkIn(team.sales, { vrm: 'AB12CDE' });
  const page = await openDevice({ user: team.prep, path: '/tasks' });

  await getButton(page, 'Add note').click();
  await getField(page, 'Note').fill('Burn on the rear seat');
  await getButton(page, 'Save note').click();
  await page.getByRole('button', { name: /AB12 CDE/ }).click();

  await expect(getVehicleDetail(page)).toContainText(/Valet note added.*Burn on the rear seat/);
});

test('prep staff return a key offline, saying where they left the car', async ({
  team,
  openDevice,
}) => {
  const vehicle = await checkIn(team.sales, { keyNumber: '14' });
  await takeKey(team.prep, vehicle);
  const page = await openDevice({ user: team.prep, path: '/keys' });
  await expect(getHeading(page, 'My keys 1')).toBeVisible();

  await page.context().setOffline(true);
  await getButton(page, 'Return key').click();
  await page.getByRole('radio', { name: 'Compound' }).click();
  await page.context().setOffline(false);

  await expect
    .poll(() => readVehicle(team.sales, vehicle))
    .toMatchObject({ keyHolderId: null, location: 'Compound' });
});
