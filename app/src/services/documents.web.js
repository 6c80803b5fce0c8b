import { getDocumentAsync } from 'expo-document-picker';

import { describeBrowserFile } from './browserFile.js';

// Safari reads a download's object URL after the click has returned.
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Files that a person chooses from the computer, or downloads to it. */
export const documents = {
  pickDocument: async () => {
    const { assets } = await getDocumentAsync({ base64: false });
    return assets ? describeBrowserFile(assets[0].file) : null;
  },

  saveDocument: async ({ name, mimeType, content }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },
};
