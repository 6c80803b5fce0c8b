import { createStore, del, get, keys, set } from 'idb-keyval';

const blobStore = createStore('keyrail', 'unsent-photos');
const objectUrls = new Map();

/** Photos that wait for upload. A Blob in IndexedDB survives a reload; its `blob:` URL does not. */
export const photoFiles = {
  saveFile: async (sourceUri, fileName) => {
    const response = await fetch(sourceUri);
    await set(fileName, await response.blob(), blobStore);
    objectUrls.set(fileName, sourceUri);
  },

  getDisplayUri: async (fileName) => {
    if (!objectUrls.has(fileName)) {
      const blob = await get(fileName, blobStore);
      if (blob) objectUrls.set(fileName, URL.createObjectURL(blob));
    }
    return objectUrls.get(fileName) ?? null;
  },

  /** The value to append to FormData, or null when the file is missing. */
  readUploadPart: async (fileName) => {
    const blob = await get(fileName, blobStore);
    return blob ? new File([blob], fileName, { type: 'image/jpeg' }) : null;
  },

  deleteFile: async (fileName) => {
    await del(fileName, blobStore);
    URL.revokeObjectURL(objectUrls.get(fileName));
    objectUrls.delete(fileName);
  },

  listFileNames: () => keys(blobStore),
};
