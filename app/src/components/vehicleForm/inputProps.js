import { Platform } from 'react-native';

const CODE_INPUT = {
  autoCapitalize: 'characters',
  // For a physical keyboard. Android repeats typed characters under a text transform.
  inputStyle: Platform.select({ web: { textTransform: 'uppercase' } }),
};
const NAME_INPUT = { autoCapitalize: 'words' };
const NUMBER_INPUT = { inputMode: 'numeric' };

const KEYBOARD_PROPS = {
  vrm: CODE_INPUT,
  vin: CODE_INPUT,
  lastSix: CODE_INPUT,
  make: NAME_INPUT,
  model: NAME_INPUT,
  colour: NAME_INPUT,
  year: NUMBER_INPUT,
  fuelType: NAME_INPUT,
  mileage: NUMBER_INPUT,
  keyNumber: CODE_INPUT,
};

/** The props of the single-line input for `field`: its value, its keyboard, and Enter for "next". */
export const getLineInputProps = (form, field) => ({
  ...form.getFieldProps(field),
  ...KEYBOARD_PROPS[field],
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.focusNextField(field),
});
