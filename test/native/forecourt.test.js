import { fireEventAsync, screen } from '@testing-library/react-native';

import { ACTORS, buildVehicle, runCommands } from '../support/vehicleCommands.js';
import { fillFields } from './support/controls.js';
import { renderApp } from './support/renderApp.js';

const VEHICLE = runCommands(buildVehicle({ keyNumber: '14' }), [
  ['updateTask', { taskType: 'valet', assignee: ACTORS.admin.id }],
]);

const pressText = async (text) => fireEventAsync.press(await screen.findByText(text));

test('a task card lists what else is open on its car', async () => {
  await renderApp({ path: '/tasks', vehicles: [VEHICLE] });

  expect(await screen.findByText('Also open: MPC, Photos, Bodywork')).toBeVisible();
});

test('a key taken from the cabinet shows its holder', async () => {
  await renderApp({ path: '/keys', vehicles: [VEHICLE] });

  await pressText('Cabinet');
  await pressText('AB12 CDE');
  await pressText('Take key');

  expect(await screen.findByText('With you')).toBeVisible();
});

test('a reservation defaults to noon tomorrow', async () => {
  await renderApp({ path: `/stock/${VEHICLE.id}`, vehicles: [VEHICLE] });

  await pressText('Not reserved');
  await pressText('Reserve');

  expect(await screen.findByText('Due tomorrow 12:00')).toBeVisible();
});

test('closing a comment asks before its text is discarded', async () => {
  await renderApp({ path: `/stock/${VEHICLE.id}`, vehicles: [VEHICLE] });
  await pressText('Add a comment');
  await fillFields({ Comment: 'Needs mats' });

  await fireEventAsync.press(screen.getByLabelText('Close'));

  expect(screen.getByText('Discard')).toBeVisible();
  expect(screen.getByDisplayValue('Needs mats')).toBeVisible();
});
