import { screen } from '@testing-library/react-native';

import { buildVehicle } from '../support/vehicleCommands.js';
import { fillFields } from './support/controls.js';
import { renderApp } from './support/renderApp.js';

const VEHICLES = [
  buildVehicle({ vrm: 'AB12CDE', make: 'FORD', model: 'Fiesta', keyNumber: '14' }),
  buildVehicle({ vrm: null, lastSix: 'K47291', isNew: true }),
];

test('an empty board invites the first check-in', async () => {
  await renderApp({ path: '/stock' });

  expect(await screen.findByText('No vehicles yet – check in your first car.')).toBeVisible();
});

test('typing a key number leaves only the matching row', async () => {
  await renderApp({ path: '/stock', vehicles: VEHICLES });
  await screen.findByText('K47291');

  await fillFields({ 'Search stock': '14' });

  // findBy retries until exactly one row is left, which is one frame after the best match shows.
  expect(await screen.findByTestId('vehicle-row')).toHaveTextContent(/AB12 CDE.*Ford Fiesta/);
});

test('prep staff have no check-in button', async () => {
  await renderApp({ path: '/stock', role: 'prep', vehicles: VEHICLES });
  await screen.findByText('K47291');

  expect(screen.queryByText('+ Check in')).toBeNull();
});
