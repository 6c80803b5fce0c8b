import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Files that a person chooses from the device, or takes away from the app. */
export const documents = {
  /** Resolves with `{ name, size, readUploadPart }`, or null when the person cancels. */
  pickDocument: async () => {
    // No type filter: Android's file providers disagree about the MIME type of a CSV file.
    const { assets } = await getDocumentAsync();
    if (!assets) return null;
    const [{ uri, name, size }] = assets;
    return {
      name,
      size,
      readUploadPart: async () => ({ uri, name, type: 'application/octet-stream' }),
    };
  },

  /** Opens the share sheet, which can save the file or send it. `content` is text or bytes. */
  saveDocument: async ({ name, mimeType, content }) => {
    // The receiving app reads the file after the sheet closes, so it is deleted by the next call.
    const directory = new Directory(Paths.cache, 'shared-documents');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
