import { Directory, File, Paths } from 'expo-file-system';

// Resolved on every call: iOS moves the documents directory when the app is updated.
const getDirectory = () => new Directory(Paths.document, 'unsent-photos');

const getFile = (fileName) => new File(getDirectory(), fileName);

/** Photos that wait for upload, kept out of the cache directory that the system purges. */
export const photoFiles = {
  saveFile: async (sourceUri, fileName) => {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).move(getFile(fileName));
  },

  getDisplayUri: async (fileName) => getFile(fileName).uri,

  /** The value to append to FormData, or null when the file is missing. */
  readUploadPart: async (fileName) => {
    const file = getFile(fileName);
    return file.exists ? { uri: file.uri, name: fileName, type: 'image/jpeg' } : null;
  },

  deleteFile: async (fileName) => {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },

  listFileNames: async () => {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
};
