import { KeyrailError } from '@keyrail/domain/errors';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import VehicleScreen from '../../app/src/screens/vehicle/VehicleScreen.js';
import { NetworkError } from '../../app/src/services/apiClient.js';
import {
  ACTORS,
  buildReadyVehicle,
  buildTime,
  buildVehicle,
  moveToStage,
  runCommand,
} from '../support/vehicleCommands.js';
import { findButton, pressButton, pressRadio } from './support/controls.js';
import { renderScreen } from './support/renderApp.js';

const renderVehicle = (vehicle, options) =>
  renderScreen(VehicleScreen, {
    params: { vehicleId: vehicle.id },
    vehicles: [vehicle],
    ...options,
  });

const buildAssignedVehicle = (assignee) =>
  runCommand(buildVehicle(), 'updateTask', { taskType: 'valet', assignee }).vehicle;

describe('header', () => {
  test('shows the make, key, VIN and condition notes', async () => {
    const fields = { make: 'FORD', model: 'Fiesta', keyNumber: '14', conditionNotes: 'Two keys.' };

    await renderVehicle(buildVehicle({ ...fields, vin: 'WF0JXXGAHJKK47291' }));

    expect(screen.getByRole('heading', { name: 'Ford Fiesta' })).toBeOnTheScreen();
    expect(screen.getByText('WF0JXXGAHJKK47291')).toBeOnTheScreen();
    expect(screen.getByText('Two keys.')).toBeOnTheScreen();
    expect(await findButton('Key 14. Edit key number')).toBeOnTheScreen();
  });

  test('prep staff give a car the next free key', async () => {
    const vehicle = buildVehicle();
    const vehicles = [vehicle, buildVehicle({ vrm: 'YK71RZT', keyNumber: '1' })];
    await renderVehicle(vehicle, { role: 'prep', vehicles });

    await pressButton('No key. Edit key number');
    await pressButton('Use 2');
    await pressButton('Save');

    expect(await findButton('Key 2. Edit key number')).toBeOnTheScreen();
  });

  test('a pending mileage correction shows both values', async () => {
    await renderVehicle(runCommand(buildVehicle(), 'editVehicle', { mileage: 24_310 }).vehicle);

    expect(await screen.findByText(/lower it from 42,310 mi to 24,310 mi/)).toBeOnTheScreen();
  });

  test('sales are told why they cannot restore an archived car', async () => {
    await renderVehicle(moveToStage(buildVehicle(), 'archived'), { role: 'sales' });

    expect(await findButton('Restore')).toBeDisabled();
    expect(screen.getByText(/Only managers can restore an archived car/)).toBeOnTheScreen();
  });

  test('an unknown car is reported as not found', async () => {
    await renderVehicle(buildVehicle(), { vehicles: [] });

    expect(await screen.findByText('Car not found')).toBeOnTheScreen();
  });
});

describe('tasks', () => {
  test('prep staff hand back their own task', async () => {
    await renderVehicle(buildAssignedVehicle(ACTORS.prep.id), { role: 'prep' });

    await pressButton('Valet');
    await pressButton('Hand back');

    expect(await findButton('Take task')).toBeEnabled();
  });

  test('prep staff cannot take a task that someone else has', async () => {
    await renderVehicle(buildAssignedVehicle(ACTORS.sales.id), { role: 'prep' });

    await pressButton('Valet');

    expect(await findButton('Take task')).toBeDisabled();
  });

  test('reopening a task of a signed-off car needs a confirmation', async () => {
    await renderVehicle(buildReadyVehicle());

    await pressButton('Valet status: Done');
    await pressRadio('To do');
    await pressButton('Reopen');

    expect(await screen.findByText('Moved from Ready to In prep')).toBeOnTheScreen();
  });
});

describe('history', () => {
  /** Serves each of `pages`, a list of event lists, with the index of the next as its cursor. */
  const renderHistory = (vehicle, pages) => {
    const readPage = ({ params }) => {
      const pageIndex = params.cursor ?? 0;
      return {
        events: pages[pageIndex].map((event, index) => ({ ...event, id: `${pageIndex}_${index}` })),
        next: pageIndex + 1 < pages.length ? pageIndex + 1 : null,
      };
    };
    return renderVehicle(vehicle, {
      handlers: { [`GET /vehicles/${vehicle.id}/history`]: readPage },
    });
  };

  test('an overtaken edit is marked', async () => {
    const { vehicle } = runCommand(buildVehicle(), 'editVehicle', { colour: 'Red' });
    const madeAt = buildTime('09:00');
    const { events } = runCommand(vehicle, 'editVehicle', { colour: 'Green' }, { madeAt });

    await renderHistory(vehicle, [events]);

    expect(await screen.findByText('Overtaken by a later change')).toBeOnTheScreen();
  });

  test('a run of photos that spans pages is counted whole', async () => {
    const vehicle = buildVehicle();
    const [event] = runCommand(vehicle, 'addPhoto', { photoId: vehicle.id }).events;

    await renderHistory(vehicle, [[event, event], [event]]);

    expect(await screen.findByText('3 photos added')).toBeOnTheScreen();
  });

  test.each([
    new NetworkError('unreachable'),
    new KeyrailError(500, 'internal', 'Something went wrong.'),
  ])('the tasks stay usable when history fails with $code', async (error) => {
    const vehicle = buildVehicle();
    const handlers = { [`GET /vehicles/${vehicle.id}/history`]: () => Promise.reject(error) };

    await renderVehicle(vehicle, { handlers });

    expect(await screen.findByText('History didn’t load')).toBeOnTheScreen();
    expect(await findButton('Valet status: To do')).toBeEnabled();
  });
});

describe('photos', () => {
  const renderGallery = async (photoCount) => {
    const vehicle = { ...buildVehicle(), revision: 1, photoCount };
    const photos = Array.from({ length: photoCount }, (_value, index) => ({
      id: `photo-${index}`,
      width: 1600,
      height: 1200,
      takenBy: ACTORS.manager.id,
      takenAt: buildTime('09:00'),
      uploadState: 'done',
    }));
    const handlers = { [`GET /vehicles/${vehicle.id}`]: () => ({ ...vehicle, photos }) };
    await renderVehicle(vehicle, { handlers });
    await findButton(`Photo 1 of ${photoCount}`);
  };

  const pressDeniedCamera = async () => {
    const photoPicker = {
      requestCameraAccess: async () => false,
      launchLibrary: jest.fn(async () => []),
    };
    await renderVehicle(buildVehicle(), { services: { photoPicker } });
    await pressButton('Take photo');
    await screen.findByText('Keyrail can’t use the camera');
    return photoPicker;
  };

  test('a gallery of 200 mounts only its first tiles', async () => {
    await renderGallery(200);

    expect(screen.getAllByLabelText(/^Photo \d+ of 200$/).length).toBeLessThan(20);
  });

  test('the viewer moves to the next photo and says who took it', async () => {
    await renderGallery(3);

    await pressButton('Photo 2 of 3');
    await pressButton('Next photo');

    expect(screen.getByText('Photo 3 of 3')).toBeOnTheScreen();
    expect(screen.getByText(/^Manager One · /)).toBeOnTheScreen();
  });

  test('a denied camera offers Settings', async () => {
    Linking.openSettings.mockResolvedValue();
    await pressDeniedCamera();

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a denied camera offers the photo library, which opens after the dialog has closed', async () => {
    const photoPicker = await pressDeniedCamera();
    photoPicker.launchLibrary.mockReturnValue(new Promise(() => {}));

    await pressButton('Choose from library');

    await waitFor(() => expect(photoPicker.launchLibrary).toHaveBeenCalledTimes(1));
    expect(screen.queryByText('Keyrail can’t use the camera')).not.toBeOnTheScreen();
  });
});
