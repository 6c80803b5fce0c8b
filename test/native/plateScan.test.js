import { KeyrailError } from '@keyrail/domain/errors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import CheckInScreen from '../../app/src/screens/checkIn/CheckInScreen.js';
import StockScreen from '../../app/src/screens/stock/StockScreen.js';
import { NetworkError } from '../../app/src/services/apiClient.js';
import { buildVehicle } from '../support/vehicleCommands.js';
import { fillFields, findButton, pressButton, pressRadio } from './support/controls.js';
import { createDeferredHandler } from './support/fakeApi.js';
import { renderScreen } from './support/renderApp.js';

const PLATE_READING = { text: 'AB12COE', candidates: ['AB12COE', 'AB12CDE'] };

const CAMERA_SERVICES = {
  photoPicker: {
    requestCameraAccess: async () => true,
    launchCamera: async () => ['file:///plate.jpg'],
    resizePhoto: async (uri) => ({ uri, width: 1600, height: 1200 }),
  },
  photoFiles: {
    saveFile: async () => {},
    getDisplayUri: async (fileName) => `file:///${fileName}`,
    readUploadPart: async (fileName) => fileName,
    listFileNames: async () => [],
  },
};

const renderCheckIn = (readText) =>
  renderScreen(CheckInScreen, {
    services: CAMERA_SERVICES,
    handlers: { 'POST /ocr': readText, 'GET /lookup/vrm/AB12CDE': () => ({ make: 'FORD' }) },
  });

const listFocusedLabels = () =>
  TextInput.prototype.focus.mock.contexts.map(({ props }) => props['aria-label']);

beforeEach(() => TextInput.prototype.focus.mockClear());

test('choosing another reading fills the field and looks it up', async () => {
  await renderCheckIn(() => PLATE_READING);
  await pressButton('Scan the number plate');

  await pressButton('AB12 CDE');

  expect(await screen.findByDisplayValue('Ford')).toBeOnTheScreen();
  expect(screen.getByLabelText('Registration')).toHaveDisplayValue('AB12 CDE');
});

test('a new car takes its last six from the VIN label', async () => {
  await renderCheckIn(() => ({ text: 'WF0AXXGCHAKK47291', candidates: ['WF0AXXGCHAKK47291'] }));
  await pressRadio('New car (last six)');

  await pressButton('Scan the VIN');

  expect(await screen.findByDisplayValue('K47291')).toBeOnTheScreen();
});

test('a slow reading is offered as chips and leaves typed text alone', async () => {
  const ocr = createDeferredHandler();
  await renderCheckIn(ocr.handler);
  await pressButton('Scan the number plate');
  await waitFor(() => expect(ocr.handler).toHaveBeenCalled());
  await fillFields({ Registration: 'AB1' });

  await act(async () => ocr.respond(PLATE_READING));

  expect(await findButton('AB12 COE')).toBeOnTheScreen();
  expect(screen.getByLabelText('Registration')).toHaveDisplayValue('AB1');
});

test.each([
  ['no text', () => ({ text: null, candidates: [] }), /^No number plate found/],
  ['no signal', () => Promise.reject(new NetworkError('unreachable')), /^Not enough signal/],
  [
    'no engine',
    () => Promise.reject(new KeyrailError(503, 'ocr_unavailable', 'Photo reading is off.')),
    'Photo reading is off.',
  ],
])('a scan with %s says so and focuses the field', async (_cause, readText, message) => {
  await renderCheckIn(readText);

  await pressButton('Scan the number plate');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(listFocusedLabels()).toEqual(['Registration']);
});

test('a check-in cannot be saved while its plate photo is being resized', async () => {
  const resize = createDeferredHandler();
  const photoPicker = { ...CAMERA_SERVICES.photoPicker, resizePhoto: resize.handler };
  await renderScreen(CheckInScreen, { services: { ...CAMERA_SERVICES, photoPicker } });

  // pressButton would wait for the resize to finish.
  fireEvent.press(await findButton('Scan the number plate'));
  await waitFor(() => expect(resize.handler).toHaveBeenCalled());

  expect(await findButton('Save')).toBeDisabled();
});

test('a scan on the board searches for the reading that is in stock', async () => {
  await renderScreen(StockScreen, {
    vehicles: [buildVehicle({ vrm: 'AB12CDE' }), buildVehicle({ vrm: 'SN68KVO' })],
    services: CAMERA_SERVICES,
    handlers: { 'POST /ocr': () => PLATE_READING },
  });

  await pressButton('Scan the number plate');

  expect(await screen.findByDisplayValue('AB12CDE')).toBeOnTheScreen();
  expect(await screen.findByTestId('vehicle-row')).toHaveTextContent(/AB12 CDE/);
});
