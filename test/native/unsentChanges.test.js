import { createConflictError } from '@keyrail/domain/errors';
import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from './support/controls.js';
import { renderApp } from './support/renderApp.js';

const REFUSAL_MESSAGE = 'Key 14 is on AB12CDE';

/** Checks a car in with a key that the server refuses, and returns the server's handler. */
const checkInWithTakenKey = async () => {
  const handleCheckIn = jest.fn(({ data }) => {
    if (data.keyNumber === '14') throw createConflictError('key_in_use', REFUSAL_MESSAGE);
    return data;
  });
  await renderApp({ path: '/check-in', handlers: { 'POST /vehicles': handleCheckIn } });
  await fillFields({ Registration: 'CD34 EFG', Mileage: '12', 'Key number': '14' });
  await pressButton('Save');
  return handleCheckIn;
};

test('a refusal is shown in a toast that leads to Needs attention', async () => {
  await checkInWithTakenKey();
  expect(await screen.findByText(REFUSAL_MESSAGE)).toBeOnTheScreen();

  await pressButton('Review');

  expect(await screen.findByRole('heading', { name: 'Needs attention' })).toBeOnTheScreen();
});

test('"Save with no key" sends the check-in again without its key', async () => {
  const handleCheckIn = await checkInWithTakenKey();

  await pressButton('1 change needs attention');
  await pressButton('Save with no key');

  await screen.findByText('Nothing is waiting');
  expect(handleCheckIn.mock.lastCall[0].data).toMatchObject({ vrm: 'CD34EFG', keyNumber: null });
});

test('discarding a check-in asks first', async () => {
  await checkInWithTakenKey();

  await pressButton('1 change needs attention');
  await pressButton('Discard');
  expect(screen.queryByText('Nothing is waiting')).toBeNull();
  await pressButton('Yes, discard');

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});
