import { KeyrailError } from '@keyrail/domain/errors';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { fillFields, findButton, pressButton } from './support/controls.js';
import { renderApp } from './support/renderApp.js';

const submitEmail = async (email, handlers) => {
  await renderApp({ token: null, handlers });
  await fillFields({ 'Work email': email });
  await pressButton('Email me a code');
};

const openCodeForm = async (handlers) => {
  await submitEmail(' Admin@Example.com ', { 'POST /auth/request': () => ({}), ...handlers });
  await screen.findByText('We sent a 6-digit code to admin@example.com');
};

test('a malformed address is refused without a request', async () => {
  const requestCode = jest.fn();

  await submitEmail('admin', { 'POST /auth/request': requestCode });

  expect(await screen.findByRole('alert')).toHaveTextContent(/mail/);
  expect(requestCode).not.toHaveBeenCalled();
});

test('a failed request keeps the typed address', async () => {
  await submitEmail('admin@example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs a connection/);
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue('admin@example.com');
});

test('a pasted code signs in without another tap', async () => {
  const verifyCode = jest.fn(() => ({ token: 'token' }));
  await openCodeForm({ 'POST /auth/verify': verifyCode });

  await fillFields({ 'Sign-in code': '123 456' });

  expect(await findButton('Open menu')).toBeOnTheScreen();
  expect(verifyCode.mock.calls[0][0].data).toEqual({ email: 'admin@example.com', code: '123456' });
});

test('a refused code shows the message of the server', async () => {
  const refusal = new KeyrailError(401, 'invalid_code', 'That code is wrong.');
  await openCodeForm({ 'POST /auth/verify': () => Promise.reject(refusal) });

  await fillFields({ 'Sign-in code': '000000' });

  expect(await screen.findByRole('alert')).toHaveTextContent('That code is wrong.');
});

test('Resend code requests another code', async () => {
  const requestCode = jest.fn(() => ({}));
  await openCodeForm({ 'POST /auth/request': requestCode });

  await pressButton('Resend code');

  expect(requestCode).toHaveBeenCalledTimes(2);
});

test('Change email returns to the entered address', async () => {
  await openCodeForm();

  await pressButton('Change email');

  expect(screen.getByLabelText('Work email')).toHaveDisplayValue('admin@example.com');
});

test('the entry point can add a component to the screen', async () => {
  await renderApp({ token: null, SignInExtras: () => <Text>Added by the entry point</Text> });

  expect(screen.getByText('Added by the entry point')).toBeOnTheScreen();
});
