import { screen, waitFor } from '@testing-library/react-native';

import { buildVehicle, moveToStage } from '../support/vehicleCommands.js';
import { fillFields, pressButton } from './support/controls.js';
import { renderApp } from './support/renderApp.js';

const openEditScreen = (vehicle = buildVehicle()) =>
  renderApp({ role: 'sales', vehicles: [vehicle], path: `/stock/${vehicle.id}/edit` });

test('saving a lower mileage tells sales that it goes to a manager', async () => {
  await openEditScreen();

  await fillFields({ Mileage: '24,310' });
  await pressButton('Save');

  expect(await screen.findByText(/^Saved\. The lower mileage goes to a manager/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByLabelText('Mileage')).toBeNull());
});

test('closing with typed text asks first', async () => {
  await openEditScreen();
  await fillFields({ Model: 'Fiesta' });

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an archived car cannot be edited', async () => {
  await openEditScreen(moveToStage(buildVehicle(), 'archived'));

  expect(await screen.findByText('This car is archived')).toBeOnTheScreen();
});

test('Refresh fills in a car that was checked in without a lookup', async () => {
  const vehicle = buildVehicle({ model: 'Fiesta' });
  const record = { make: 'FORD', model: 'FOCUS', tax: 'SORN' };
  const handlers = { 'GET /lookup/vrm/AB12CDE': () => record };
  await renderApp({ vehicles: [vehicle], path: `/stock/${vehicle.id}`, handlers });

  await pressButton('Refresh');

  expect(await screen.findByText('Ford Fiesta')).toBeOnTheScreen();
  expect(screen.getByText('SORN')).toBeOnTheScreen();
});
