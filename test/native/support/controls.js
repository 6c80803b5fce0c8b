import { fireEventAsync, screen } from '@testing-library/react-native';

export const findButton = (name) => screen.findByRole('button', { name });

export const pressButton = async (name) => fireEventAsync.press(await findButton(name));

export const pressRadio = async (name) =>
  fireEventAsync.press(await screen.findByRole('radio', { name }));

/** `values` maps a field's label to its text. */
export const fillFields = async (values) => {
  for (const [label, text] of Object.entries(values)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
};
