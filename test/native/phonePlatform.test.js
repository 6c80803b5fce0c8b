import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  ScrollView,
  TextInput,
  View,
} from 'react-native';

import TextField from '../../app/src/components/inputs/TextField.js';
import InputScrollView from '../../app/src/components/layout/InputScrollView.js';
import Sheet from '../../app/src/components/overlays/Sheet.js';
import StockScreen from '../../app/src/screens/stock/StockScreen.js';
import { photoPicker } from '../../app/src/services/photoPicker.js';
import { tokenStore } from '../../app/src/services/tokenStore.js';
import { buildVehicle } from '../support/vehicleCommands.js';
import { renderScreen } from './support/renderApp.js';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

afterEach(() => jest.clearAllMocks());

test('the photo library is asked for no more than the 100 photos that Android allows', async () => {
  await photoPicker.launchLibrary(200);

  expect(ImagePicker.launchImageLibraryAsync.mock.calls[0][0].selectionLimit).toBe(100);
});

test('a token that an earlier installation left in the keychain is not used', async () => {
  await tokenStore.writeToken('token');

  await AsyncStorage.clear();

  expect(await tokenStore.readToken()).toBeNull();
});

test('a field error is spoken by the screen reader', async () => {
  await renderAsync(<TextField label="Mileage" value="" error="Enter the mileage." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter the mileage.');
});

/** Shortens a form to 300 points, as the keyboard does, while an input at `inputTop` has focus. */
const openKeyboard = async ({ inputTop }) => {
  const measureLayout = (_content, onMeasured) => onMeasured(0, inputTop, 300, 88);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({ measureLayout });
  ScrollView.prototype.getInnerViewRef.mockReturnValueOnce({});
  await renderAsync(<InputScrollView testID="form" />);
  await fireEventAsync(screen.getByTestId('form'), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });
};

test('a form scrolls to a focused input that the keyboard would cover', async () => {
  await openKeyboard({ inputTop: 500 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 336 });
});

test('a form does not scroll when its focused input is above the keyboard', async () => {
  await openKeyboard({ inputTop: 100 });

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('a sheet is presented only after the one that it replaces is dismissed', async () => {
    await renderAsync(<Sheet key="menu" title="Menu" />, { wrapper: View });
    await screen.findByText('Menu');

    await screen.rerenderAsync(<Sheet key="archive" title="Archive" />);

    expect(screen.queryByText('Archive')).toBeNull();
    expect(await screen.findByText('Archive')).toBeOnTheScreen();
  });
}

if (Platform.OS === 'android') {
  test('Back closes a car that fills the board after the phone was turned upright', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const vehicle = buildVehicle();
    await renderScreen(StockScreen, { vehicles: [vehicle], params: { vehicleId: vehicle.id } });

    await act(async () => addListener.mock.calls.findLast(([, handleBack]) => handleBack()));

    expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
  });
}
