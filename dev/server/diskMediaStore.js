import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** A stand-in media store that keeps each photo and logo as a file under `directory`. */
export const createDiskMediaStore = (directory) => {
  const getFilePath = ({ workspaceId, name }) =>
    join(directory, workspaceId, encodeURIComponent(name));

  return {
    saveFile: async (file) => {
      await mkdir(join(directory, file.workspaceId), { recursive: true });
      await writeFile(getFilePath(file), file.content);
    },
    readFile: (file) =>
      readFile(getFilePath(file)).catch((error) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    deleteFile: (file) => rm(getFilePath(file), { force: true }),
  };
};
