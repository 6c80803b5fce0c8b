import { checkIn, updateVehicle } from '../support/stock.js';
import { fillFields, getButton, getField } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { waitForOnlyVehicle } from './support/storedStock.js';
import { buildVehiclePath, getVehicleDetail } from './support/vehiclePage.js';

test('a new car gains its VRM and VIN, and a change that synced meanwhile is not sent', async ({
  team,
  openDevice,
}) => {
  const vehicle = await checkIn(team.sales, { vrm: null, lastSix: 'K47291', isNew: true });
  const page = await openDevice({ user: team.sales, path: `${buildVehiclePath(vehicle)}/edit` });
  await fillFields(page, { Registration: 'ab12 cde', VIN: 'wf0axxgchakk47291' });
  await updateVehicle(team.manager, vehicle, { colour: 'Red' });
  await expect(getField(page, 'Colour')).toHaveValue('Red');

  const editRequest = page.waitForRequest((request) => request.method() === 'PATCH');
  await getButton(page, 'Save').click();

  expect((await editRequest).postDataJSON()).toEqual({ vrm: 'AB12CDE', vin: 'WF0AXXGCHAKK47291' });
  await waitForOnlyVehicle(team.sales, { id: vehicle.id, vrm: 'AB12CDE', colour: 'Red' });
});

test('the browser’s Back asks before it discards typed text', async ({ team, openDevice }) => {
  const vehicle = await checkIn(team.sales);
  const page = await openDevice({ user: team.sales, path: buildVehiclePath(vehicle) });
  await getButton(page, 'Edit').click();
  await fillFields(page, { Model: 'Fiesta' });

  await page.goBack();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Model')).toHaveValue('Fiesta');
  await expect(page).toHaveURL(`${buildVehiclePath(vehicle)}/edit`);

  await page.goBack();
  await getButton(page, 'Discard').click();
  await expect(getVehicleDetail(page)).toBeVisible();
  await expect(page).toHaveURL(buildVehiclePath(vehicle));
});
