import { createImage } from '../support/photos.js';
import { checkIn, listVehicles, readVehicle } from '../support/stock.js';
import { listAccessibilityViolations } from './support/accessibility.js';
import { fillFields, getAlert, getButton, getField, getHeading } from './support/controls.js';
import { attachImages } from './support/fileChooser.js';
import { expect, test } from './support/fixtures.js';
import { getVehicleRows } from './support/stockBoard.js';
import { getVehicleDetail } from './support/vehiclePage.js';

const NOTES = 'Scuff on the rear bumper';
const OFFLINE_TEXT = 'Offline – changes will sync';

test.use({ serviceWorkers: 'allow' });

const fillCheckInForm = async (page, { vrm, keyNumber = '', photoCount = 0 }) => {
  await getButton(page, '+ Check in').click();
  await fillFields(page, {
    Registration: vrm,
    Mileage: '42310',
    'Key number': keyNumber,
    'Condition notes': NOTES,
  });
  if (photoCount === 0) return;
  await attachImages(
    page,
    'Choose photos',
    Array.from({ length: photoCount }, () => createImage()),
  );
  await expect(getButton(page, `Photo ${photoCount} of ${photoCount}`)).toBeVisible();
};

const checkInOnScreen = async (page, fields) => {
  await fillCheckInForm(page, fields);
  await getButton(page, 'Save').click();
  await expect(getVehicleDetail(page)).toBeVisible();
};

const waitUntilCached = (page) =>
  page.waitForFunction(
    () => navigator.serviceWorker.controller && localStorage.getItem('keyrail.cache.manifest'),
  );

const goOffline = async (page) => {
  await waitUntilCached(page);
  await page.context().setOffline(true);
  await expect(page.getByText(OFFLINE_TEXT)).toBeVisible();
};

const openTab = async (page) => {
  const tab = await page.context().newPage();
  await tab.goto('/');
  await expect(getButton(tab, '+ Check in')).toBeVisible();
  return tab;
};

/** One line for each car on the server, in alphabetical order. */
const describeStock = async (user) => {
  const vehicles = await listVehicles(user);
  return vehicles
    .map(({ vrm, keyNumber, photoCount }) => `${vrm} key ${keyNumber} photos ${photoCount}`)
    .sort();
};

test('a check-in whose key was taken meanwhile is finished with another key', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.sales });
  await goOffline(page);
  await checkInOnScreen(page, { vrm: 'CD34 EFG', keyNumber: '14', photoCount: 1 });
  await checkIn(team.manager, { vrm: 'AB12CDE', keyNumber: '14' });

  await page.context().setOffline(false);
  await expect(getAlert(page, 'Key 14 is on AB12CDE')).toBeVisible();
  await getButton(page, '1 change needs attention').click();
  await getButton(page, 'Use another key').click();
  await getField(page, 'Key number').fill('15');
  await getButton(page, 'Save and send').click();

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await describeStock(team.admin)).toEqual([
    'AB12CDE key 14 photos 0',
    'CD34EFG key 15 photos 1',
  ]);
});

test('a duplicate check-in gives its photos and notes to the car already in stock', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.sales });
  await goOffline(page);
  await checkInOnScreen(page, { vrm: 'AB12 CDE', photoCount: 1 });
  const vehicle = await checkIn(team.manager, { vrm: 'AB12CDE' });
  await page.reload();
  await page.getByText(OFFLINE_TEXT).click();
  await expect(getHeading(page, 'Waiting to send')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await page.context().setOffline(false);
  await getButton(page, 'Add my photos and notes to it').click();

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await readVehicle(team.admin, vehicle)).toMatchObject({
    conditionNotes: NOTES,
    photoCount: 1,
  });
});

test('two tabs queue work offline, one is closed, and all of it arrives', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.sales });
  await goOffline(page);
  const tab = await openTab(page);
  await checkInOnScreen(page, { vrm: 'AB12 CDE', photoCount: 1 });
  await checkInOnScreen(tab, { vrm: 'CD34 EFG', photoCount: 2 });

  await tab.close();
  await page.context().setOffline(false);

  await expect
    .poll(() => describeStock(team.admin))
    .toEqual(['AB12CDE key null photos 1', 'CD34EFG key null photos 2']);
});

test('eight open tabs all show a car from one of them and a car from another device', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.sales });
  await waitUntilCached(page);
  const tabs = [page];
  while (tabs.length < 8) tabs.push(await openTab(page));

  await checkInOnScreen(tabs.at(-1), { vrm: 'AB12 CDE' });

  for (const tab of tabs.slice(0, -1)) await expect(getVehicleRows(tab)).toHaveCount(1);
  await expect.poll(() => describeStock(team.admin)).toEqual(['AB12CDE key null photos 0']);
  await checkIn(team.manager);
  for (const tab of tabs.slice(0, -1)) await expect(getVehicleRows(tab)).toHaveCount(2);
});

test('saving works without the features that a plain-HTTP page lacks', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.sales });
  await page.addInitScript(() => {
    delete Navigator.prototype.locks;
    delete Navigator.prototype.serviceWorker;
    delete Crypto.prototype.randomUUID;
  });
  await page.reload();

  await checkInOnScreen(page, { vrm: 'AB12 CDE', photoCount: 1 });

  await expect.poll(() => describeStock(team.admin)).toEqual(['AB12CDE key null photos 1']);
});

test('a full browser storage is reported, and the form keeps what was typed', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.sales });
  await fillCheckInForm(page, { vrm: 'AB12 CDE' });
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });

  await getButton(page, 'Save').click();

  await expect(page.getByText('Not saved: this device’s storage is full.').first()).toBeVisible();
  await expect(getField(page, 'Condition notes')).toHaveValue(NOTES);
  expect(await describeStock(team.admin)).toEqual([]);
});
