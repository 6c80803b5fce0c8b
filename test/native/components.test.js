import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';

import Text from '../../app/src/components/base/Text.js';
import Button from '../../app/src/components/buttons/Button.js';
import ErrorBoundary from '../../app/src/components/feedback/ErrorBoundary.js';
import OptionPicker from '../../app/src/components/overlays/OptionPicker.js';
import Sheet from '../../app/src/components/overlays/Sheet.js';
import KeyTag from '../../app/src/components/vehicle/KeyTag.js';
import NumberPlate from '../../app/src/components/vehicle/NumberPlate.js';
import { COLORS } from '../../app/src/constants/theme.js';
import { useAction } from '../../app/src/hooks/useAction.js';
import { getBreakpoint } from '../../app/src/hooks/useBreakpoint.js';
import { getInitials } from '../../app/src/utils/initials.js';
import { showToast } from '../../app/src/utils/toast.js';
import { fillFields, pressButton } from './support/controls.js';
import { renderScreen } from './support/renderApp.js';

test('a button with a disabledReason is disabled and shows the reason', async () => {
  await renderScreen(() => <Button label="Edit" disabledReason="Only sales can edit." />);

  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
  expect(screen.getByText('Only sales can edit.')).toBeOnTheScreen();
});

test('useAction ignores a second call while the first is running', async () => {
  const save = jest.fn(() => new Promise(() => {}));
  const SaveButton = () => <Button label="Save" onPress={useAction(save).run} />;
  await renderScreen(SaveButton);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(save).toHaveBeenCalledTimes(1);
});

test('the Android back button closes a sheet', async () => {
  const onClose = jest.fn();
  await renderScreen(() => <Sheet title="Key number" onClose={onClose} />);

  await fireEventAsync(screen.getByText('Key number'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a toast that is shown as a sheet closes stays visible', async () => {
  const StatusPicker = () => {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <OptionPicker
        visible={isOpen}
        title="Valet"
        options={[{ value: 'done', label: 'Done' }]}
        onSelect={(status) => showToast(`Valet ${status}`)}
        onClose={() => setIsOpen(false)}
      />
    );
  };
  await renderScreen(StatusPicker);

  await pressButton('Done');

  expect(screen.queryByRole('heading', { name: 'Valet' })).toBeNull();
  expect(screen.getByText('Valet done')).toBeOnTheScreen();
});

test('the action of a toast runs and hides the toast', async () => {
  const undo = jest.fn();
  await renderScreen(() => null);
  await act(async () => showToast('Valet done', { action: { label: 'Undo', onPress: undo } }));

  await pressButton('Undo');

  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Valet done')).toBeNull();
});

test('a long option list is filtered by its search field', async () => {
  const options = Array.from({ length: 12 }, (_, index) => ({
    value: index,
    label: `Bay ${index}`,
  }));
  await renderScreen(() => <OptionPicker title="Location" options={options} value={null} />);

  await fillFields({ Search: 'bay 7' });

  expect(screen.getByRole('radio')).toHaveTextContent('Bay 7');
});

test('an error boundary reports a crash and recovers on Try again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderError = new Error('Render failed.');
  const onError = jest.fn();
  const Content = jest.fn(() => {
    throw renderError;
  });
  await renderScreen(() => (
    <ErrorBoundary onError={onError} renderFrame={(errorState) => errorState}>
      <Content />
    </ErrorBoundary>
  ));
  consoleError.mockRestore();

  Content.mockImplementation(() => <Text>Recovered</Text>);
  await pressButton('Try again');

  expect(onError).toHaveBeenCalledWith(renderError);
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test.each([
  [{ vrm: 'AB12CDE', lastSix: 'K47291' }, 'AB12 CDE', COLORS.plate],
  [{ vrm: null, lastSix: 'K47291' }, 'K47291', COLORS.surface],
])('the plate of %j reads %s on %s', async (vehicle, expectedText, backgroundColor) => {
  await renderScreen(() => <NumberPlate vehicle={vehicle} />);

  expect(screen.getByText(expectedText)).toHaveStyle({ backgroundColor });
});

test.each([
  [{ keyNumber: '14' }, 'Key 14'],
  [{ keyNumber: '14', holderName: 'Sam' }, 'Key 14, with Sam'],
  [{ keyNumber: null }, 'No key'],
])('the key tag of %j is labelled "%s"', async (tagProps, expectedLabel) => {
  await renderScreen(() => <KeyTag {...tagProps} />);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ['North Motors', 'NM'],
  ['Smith & Sons Cars', 'SS'],
  ['škoda', 'Š'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  [767, { isPhone: true, isDesk: false }],
  [768, { isPhone: false, isDesk: false }],
  [1199, { isPhone: false, isDesk: false }],
  [1200, { isPhone: false, isDesk: true }],
])('a width of %i gives %j', (width, expectedBreakpoint) => {
  expect(getBreakpoint(width)).toEqual(expectedBreakpoint);
});
