import { screen } from '@testing-library/react-native';

import OverviewScreen from '../../app/src/screens/overview/OverviewScreen.js';
import OverviewVehiclesScreen from '../../app/src/screens/overview/OverviewVehiclesScreen.js';
import { buildVehicle } from '../support/vehicleCommands.js';
import { renderScreen } from './support/renderApp.js';

const REPORT = {
  medianDaysToReady: 4.1,
  readyCount: 2,
  weeks: [{ startDate: '2027-01-04', medianDaysToReady: 4.1, readyCount: 2 }],
  taskTimes: [{ type: 'valet', waitingDays: 0.5, workingDays: 0.3 }],
};

test('the charts describe each bar to a screen reader', async () => {
  await renderScreen(OverviewScreen, {
    vehicles: [buildVehicle()],
    handlers: { 'GET /reports/overview': () => REPORT },
  });

  expect(await screen.findByLabelText('Week of 4 Jan: median 4.1 days, 2 cars')).toBeVisible();
  expect(screen.getByLabelText('Valet: 0.5 days waiting, 0.3 days working')).toBeVisible();
});

test('a task group lists the cars on which that task is open', async () => {
  await renderScreen(OverviewVehiclesScreen, {
    vehicles: [buildVehicle()],
    params: { group: 'task', type: 'valet' },
  });

  expect(await screen.findByText('AB12 CDE')).toBeVisible();
});
