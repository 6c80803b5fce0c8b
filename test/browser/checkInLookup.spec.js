import { startLocalRegistry } from '../support/localRegistry.js';
import { createFixedOcr } from '../support/ocr/fixedOcr.js';
import { listAccessibilityViolations } from './support/accessibility.js';
import { fillFields, getButton, getField } from './support/controls.js';
import { attachImages } from './support/fileChooser.js';
import { test as baseTest, expect } from './support/fixtures.js';
import { waitForOnlyVehicle } from './support/storedStock.js';

const NO_RECORD_MESSAGE = 'No record – enter details manually';

const test = baseTest.extend({
  /** The production DVLA client, connected to a local DVLA server. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  localRegistry: async ({}, provide) => {
    const localRegistry = await startLocalRegistry({ registers: ['dvla'] });
    await provide(localRegistry);
    await localRegistry.close();
  },
  serverOptions: ({ localRegistry: { registry } }, provide) =>
    provide({ services: { registry, ocr: createFixedOcr({ plate: ['AB12CDE'] }) } }),
});

const lookUpVrm = async (page, vrm) => {
  await getField(page, 'Registration').fill(vrm);
  await getButton(page, 'Look up').click();
};

test('acceptance check 3: Look up fills the fields, and the VRM is stored as AB12CDE', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.sales, path: '/check-in' });

  await lookUpVrm(page, 'AB12 CDE');

  await expect(getField(page, 'Make')).toHaveValue('Ford');
  await page.getByText('Blue · 2019 · Petrol').click();
  await expect(getField(page, 'Colour')).toHaveValue('Blue');
  await expect(getField(page, 'Year')).toHaveValue('2019');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await fillFields(page, { Mileage: '42,310' });
  await getButton(page, 'Save').click();
  await waitForOnlyVehicle(team.sales, {
    vrm: 'AB12CDE',
    lastSix: null,
    make: 'FORD',
    colour: 'BLUE',
    year: 2019,
    taxStatus: 'Untaxed',
    motStatus: 'Valid',
  });
});

test('only an unknown mark shows "No record", and an outage does not', async ({
  team,
  openDevice,
  localRegistry,
}) => {
  const page = await openDevice({ user: team.sales, path: '/check-in' });

  await lookUpVrm(page, 'ZZ99 ZZZ');
  await expect(page.getByText(NO_RECORD_MESSAGE)).toBeVisible();

  localRegistry.dvla.vehicleEndpoint.respondWith(500, {});
  await lookUpVrm(page, 'ZZ99 ZZZ');
  await expect(page.getByText('The vehicle register is unavailable')).toBeVisible();
  await expect(page.getByText(NO_RECORD_MESSAGE)).toBeHidden();
});

test('a lookup with no answer allows typing, and gives way to manual entry after 8 s', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.sales, path: '/check-in' });
  await page.route('**/api/lookup/**', () => {});
  await expect(getField(page, 'Registration')).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);

  await lookUpVrm(page, 'AB12 CDE');
  await fillFields(page, { Make: 'Ford' });
  await page.clock.fastForward(7999);
  await expect(page.getByText('Looking up…')).toBeVisible();
  await page.clock.fastForward(1);

  await expect(page.getByText('The lookup took too long – enter details manually')).toBeAttached();
  await expect(getField(page, 'Colour')).toBeEditable();
  await expect(getField(page, 'Make')).toHaveValue('Ford');
});

test('a used car with make, model, key and a photo takes 6 taps and the mileage', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice({ user: team.sales });

  await getButton(page, '+ Check in').click();
  await attachImages(page, 'Scan the number plate');
  await expect(getField(page, 'Mileage')).toBeFocused();
  await page.keyboard.type('42310');
  await getButton(page, 'Fiesta').click();
  await getButton(page, 'Use 1').click();
  await attachImages(page, 'Take photo');
  await getButton(page, 'Save').click();

  const { photos, coverPhotoId } = await waitForOnlyVehicle(team.sales, {
    vrm: 'AB12CDE',
    make: 'FORD',
    model: 'Fiesta',
    mileage: 42_310,
    keyNumber: '1',
    photoCount: 2,
  });
  expect(photos).toMatchObject([{ isIdentifier: true }, { isIdentifier: false, id: coverPhotoId }]);
});
