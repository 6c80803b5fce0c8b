import { KeyrailError } from '@keyrail/domain/errors';
import { LOGO_LONG_EDGE_PX } from '@keyrail/domain/photos';
import { SaveFormat } from 'expo-image-manipulator';

import { photoPicker, resizeImage } from './photoPicker.js';
import { createUploadPart } from './uploadPart';

/** PNG, because JPEG would turn a transparent background black. */
const resizeLogo = (uri) =>
  resizeImage(uri, LOGO_LONG_EDGE_PX, { format: SaveFormat.PNG }).catch((cause) => {
    const message = 'That file is not an image that Keyrail can read. Try a PNG or JPEG.';
    throw new KeyrailError(400, 'unreadable_logo', message, {}, { cause });
  });

/** Resolves with `{ source, uploadPart }`, or null when the picker is cancelled. */
export const pickLogo = async () => {
  const [pickedUri] = await photoPicker.launchLibrary(1);
  if (!pickedUri) return null;

  const { uri } = await resizeLogo(pickedUri);
  const uploadPart = await createUploadPart({ uri, name: 'logo.png', type: 'image/png' });
  return { source: { uri }, uploadPart };
};
