import { fireEventAsync, screen } from '@testing-library/react-native';

export const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

/** `values` maps a field's label to its text. */
export const fillFields = async (values) => {
  for (const [label, text] of Object.entries(values)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
};

/** An API handler that answers only when `respond(body)` is called. */
export const createDeferredHandler = () => {
  let respond;
  const response = new Promise((resolve) => {
    respond = resolve;
  });
  return { handler: jest.fn(() => response), respond };
};
