import { checkIn } from '../support/stock.js';
import { getButton, getField } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { getVehicleDetail } from './support/vehiclePage.js';

const MAX_TAB_COUNT = 25;

const isFocused = (control) => control.evaluate((element) => element === document.activeElement);

const tabToControl = async (page, control) => {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await isFocused(control)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${control} did not receive focus within ${MAX_TAB_COUNT} presses of Tab`);
};

const typeInField = async (page, label, text) => {
  await tabToControl(page, getField(page, label));
  await page.keyboard.type(text);
};

const pressButton = async (page, name) => {
  await tabToControl(page, getButton(page, name));
  await page.keyboard.press('Enter');
};

const openVehicleByKey = async (page, keyNumber) => {
  await page.keyboard.press('Escape');
  if (!(await isFocused(page.getByRole('searchbox')))) await page.keyboard.press('/');
  await page.keyboard.type(keyNumber);
  await page.keyboard.press('Enter');
};

test('a car is checked in and found by its key with the keyboard alone', async ({
  openDevice,
  server,
  team,
}) => {
  await checkIn(team.manager, { vrm: 'YK71RZT', keyNumber: '9' });
  const page = await openDevice({ viewport: 'desk' });
  const vehicleDetail = getVehicleDetail(page);

  await test.step('sign in', async () => {
    const messagePromise = server.inbox.waitForMessage(team.sales.email);
    await typeInField(page, 'Work email', team.sales.email);
    await page.keyboard.press('Enter');
    await typeInField(page, 'Sign-in code', (await messagePromise).code);
  });

  await test.step('check in', async () => {
    await pressButton(page, '+ Check in');
    await typeInField(page, 'Registration', 'AB12 CDE');
    await typeInField(page, 'Mileage', '42310');
    await typeInField(page, 'Key number', '14');
    await pressButton(page, 'Save');
    await expect(vehicleDetail).toContainText('AB12 CDE');
  });

  await test.step('find each car by its key', async () => {
    await openVehicleByKey(page, '9');
    await expect(vehicleDetail).toContainText('YK71 RZT');
    await openVehicleByKey(page, '14');
    await expect(vehicleDetail).toContainText('AB12 CDE');
  });
});
