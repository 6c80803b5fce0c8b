import sharp from 'sharp';

import { getButton } from './vehicleForm.js';

export const getEmptyBoard = (page) => page.getByText('No vehicles yet – check in your first car.');

export const getHeading = (page, name) => page.getByRole('heading', { name });

export const getAlert = (page, text) => page.getByRole('alert').filter({ hasText: text });

/** Presses `buttonName` and answers its file dialog with a fully transparent PNG. */
export const attachTransparentLogo = async (page, buttonName) => {
  const create = { width: 800, height: 400, channels: 4, background: 'transparent' };
  const buffer = await sharp({ create }).png().toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
};
