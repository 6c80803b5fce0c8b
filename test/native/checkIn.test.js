import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import CheckInScreen from '../../app/src/screens/checkIn/CheckInScreen.js';
import { buildVehicle } from '../support/vehicleCommands.js';
import { fillFields, pressButton, pressRadio } from './support/controls.js';
import { createDeferredHandler } from './support/fakeApi.js';
import { renderApp, renderScreen } from './support/renderApp.js';

const VIN = 'WF0AXXGCHAKK47291';

const lookUpVrm = async (handler) => {
  await renderScreen(CheckInScreen, { handlers: { 'GET /lookup/vrm/AB12CDE': handler } });
  await fillFields({ Registration: 'AB12 CDE' });
  await pressButton('Look up');
};

test('with no registry the form opens in manual entry', async () => {
  const capabilities = { vrmLookup: false, vinLookup: false };

  await renderScreen(CheckInScreen, { profile: { capabilities } });

  expect(screen.getByLabelText('Colour')).toBeOnTheScreen();
  expect(screen.queryByText('Look up')).toBeNull();
});

test('a lookup by VIN fills the registration', async () => {
  const handlers = { [`GET /lookup/vin/${VIN}`]: () => ({ vrm: 'AB12CDE', make: 'FORD' }) };
  await renderScreen(CheckInScreen, { handlers });

  await pressRadio('VIN');
  await fillFields({ VIN });
  await pressButton('Look up');

  expect(await screen.findByLabelText('Registration')).toHaveDisplayValue('AB12 CDE');
});

test('an outstanding recall is shown', async () => {
  await lookUpVrm(() => ({ hasRecall: true }));

  expect(await screen.findByText('Outstanding recall')).toBeOnTheScreen();
});

test('a mileage below the last MOT reading warns', async () => {
  await lookUpVrm(() => ({ motMileage: 41_207 }));

  await fillFields({ Mileage: '4,231' });

  expect(await screen.findByText(/below the last MOT reading of 41,207 mi/)).toBeOnTheScreen();
});

test('a lookup that answers after the save does not fill the next check-in', async () => {
  const lookup = createDeferredHandler();
  await lookUpVrm(lookup.handler);
  await fillFields({ Mileage: '1' });
  await pressButton('Save and check in another');
  await screen.findByText('AB12 CDE checked in');

  await act(async () => lookup.respond({ make: 'FORD' }));

  expect(screen.getByLabelText('Make')).toHaveDisplayValue('');
});

test('a matching last six warns and still saves', async () => {
  await renderScreen(CheckInScreen, { vehicles: [buildVehicle({ vin: VIN })] });
  await pressRadio('New car (last six)');

  await fillFields({ 'Last six': 'k47291', Mileage: '12' });
  expect(screen.getByText('A car in stock has the same last six')).toBeOnTheScreen();
  await pressButton('Save and check in another');

  expect(await screen.findByText('K47291 checked in')).toBeOnTheScreen();
});

test('a duplicate registration offers to open the car in stock', async () => {
  const vehicles = [buildVehicle({ conditionNotes: 'Two keys' })];
  await renderApp({ path: '/check-in', vehicles });

  await fillFields({ Registration: 'AB12 CDE' });
  await pressButton('Open it');

  expect(await screen.findByText('Two keys')).toBeOnTheScreen();
});

test('full storage refuses the save and keeps the form', async () => {
  const storage = { ...AsyncStorage };
  await renderScreen(CheckInScreen, { services: { storage, reportError: jest.fn() } });
  const rejectWrite = () => Promise.reject(new Error('database or disk is full'));
  Object.assign(storage, { setItem: rejectWrite, multiSet: rejectWrite });

  await fillFields({ Registration: 'AB12 CDE', Mileage: '42,310' });
  await pressButton('Save');

  expect(await screen.findByText(/^Not saved: this device’s storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('42,310');
});

test('a relaunch offers to continue the unfinished check-in', async () => {
  await renderScreen(CheckInScreen);
  await fillFields({ Registration: 'AB12 CDE' });
  await screen.unmountAsync();

  await renderApp();
  await pressButton('Continue');

  expect(await screen.findByLabelText('Registration')).toHaveDisplayValue('AB12 CDE');
});

test('discarding the draft empties the form', async () => {
  await renderScreen(CheckInScreen);
  await fillFields({ Registration: 'AB12 CDE' });

  await pressButton('Clear form');
  await pressButton('Discard');

  expect(screen.getByLabelText('Registration')).toHaveDisplayValue('');
});
