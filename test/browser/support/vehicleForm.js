import { readBody } from '../../support/apiClient.js';
import { createImage, readVehicle } from '../../support/stock.js';
import { expect } from './fixtures.js';

export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** `values` maps a field's label to its text. */
export const fillFields = async (page, values) => {
  for (const [name, text] of Object.entries(values)) await getField(page, name).fill(text);
};

/** Presses a camera or library button and answers its file dialog with `images` (sharp pipelines). */
export const attachImages = async (page, buttonName, images = [createImage()]) => {
  const buffers = await Promise.all(images.map((image) => image.jpeg().toBuffer()));
  const files = buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
};

/** Waits until the server holds exactly one vehicle, matching `expectedFields`, and returns it. */
export const waitForOnlyVehicle = async (user, expectedFields) => {
  const listVehicles = async () => (await readBody(user.get('/vehicles'))).vehicles;
  await expect.poll(listVehicles).toMatchObject([expectedFields]);
  const [vehicle] = await listVehicles();
  return readVehicle(user, vehicle);
};
