import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PX } from '@keyrail/domain/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

// Android's photo picker throws for a larger selection limit.
const MAX_SELECTION_LIMIT = 100;

const getAssetUris = (result) => result?.assets?.map((asset) => asset.uri) ?? [];

/** Resolves with `{ uri, width, height }` of an upright copy that is never enlarged. */
export const resizeImage = async (uri, longEdgePx, saveOptions) => {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size has the EXIF orientation applied; the picker's reported size may not.
  const original = await context.renderAsync();
  const scale = longEdgePx / Math.max(original.width, original.height);
  const size = {
    width: Math.max(1, Math.round(original.width * scale)),
    height: Math.max(1, Math.round(original.height * scale)),
  };
  const resized = scale < 1 ? await context.resize(size).renderAsync() : null;
  try {
    return await (resized ?? original).saveAsync(saveOptions);
  } finally {
    [resized, original, context].forEach((bitmapHolder) => bitmapHolder?.release());
  }
};

export const photoPicker = {
  /** Resolves with false when camera access is denied. */
  requestCameraAccess: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  launchCamera: async () =>
    getAssetUris(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] })),

  launchLibrary: async (selectionLimit) =>
    getAssetUris(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit: Math.min(selectionLimit, MAX_SELECTION_LIMIT),
      }),
    ),

  /** What the picker returned after Android destroyed the app behind it. */
  getPendingUris: async () => getAssetUris(await ImagePicker.getPendingResultAsync()),

  resizePhoto: (uri) =>
    resizeImage(uri, PHOTO_LONG_EDGE_PX, { format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY }),
};
