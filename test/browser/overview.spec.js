import { DAY_MS } from '@keyrail/domain/time';

import { checkInAt, finishTasks } from '../support/stock.js';
import { decideApproval } from '../support/team.js';
import { expect, test } from './support/fixtures.js';
import { getVehicleRows } from './support/stockBoard.js';

test('a new dealership is told what the overview will show', async ({ team, openDevice }) => {
  const page = await openDevice({ user: team.manager, path: '/overview' });

  await expect(page.getByText('Nothing to measure yet')).toBeVisible();
});

test('each tile and bar opens its cars', async ({ team, openDevice }) => {
  await checkInAt(team.sales, Date.now() - 20 * DAY_MS, { vrm: 'AB12CDE' });
  const ready = await checkInAt(team.sales, Date.now() - 3 * DAY_MS, { vrm: 'SN68KVO' });
  await finishTasks(team.prep, ready);
  await decideApproval(team.manager, ready.id);
  const page = await openDevice({ user: team.manager, path: '/overview', viewport: 'desk' });

  for (const [name, expectedRow] of [
    [/^1 Over target/, /AB12 CDE/],
    [/^3\.0 Median days to ready/, /SN68 KVO.*3\.0 days to ready/],
    [/^Week of .*median 3\.0 days, 1 car/, /SN68 KVO/],
    ['15–30 days in stock: 1 car', /AB12 CDE/],
    ['Unassigned: 4 to do', /AB12 CDE/],
  ]) {
    await page.getByRole('button', { name }).click();
    await expect(getVehicleRows(page)).toHaveText([expectedRow]);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});
