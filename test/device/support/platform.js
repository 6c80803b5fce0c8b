import { randomUUID } from 'node:crypto';

import { createSerialQueue } from '../../../app/src/sync/scheduling.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';
import { JPEG_CONTENT } from '../../support/photos.js';

const TOKEN_KEY = 'token';

const createPhotoFiles = (files) => ({
  saveFile: async (_sourceUri, fileName) => files.set(fileName, JPEG_CONTENT),
  readUploadPart: async (fileName) =>
    files.has(fileName) ? new File([files.get(fileName)], fileName, { type: 'image/jpeg' }) : null,
  deleteFile: async (fileName) => files.delete(fileName),
  listFileNames: async () => [...files.keys()],
});

export const PHOTO_PICKER = {
  requestCameraAccess: async () => true,
  launchCamera: async () => ['camera.jpg'],
  launchLibrary: async (limit) => Array.from({ length: limit }, () => 'library.jpg'),
  getPendingUris: async () => [],
  resizePhoto: async (uri) => ({ uri, width: 64, height: 48 }),
};

/** Once the process is killed, calls to `service` have no effect and never settle. */
const bindToProcess = (service, appProcess) =>
  Object.fromEntries(
    Object.entries(service).map(([name, method]) => [
      name,
      (...args) => (appProcess.isKilled ? new Promise(() => {}) : method(...args)),
    ]),
  );

/** What outlives one run of the app: storage, photo files, and the locks that tabs share. */
export const createPlatform = () => {
  const processes = new Set();
  const lockQueues = {};
  const heldLockNames = new Set();
  const platform = { items: new Map(), files: new Map(), limits: {}, writeCount: 0 };

  /** The services of one run of the app, or of one browser tab. */
  platform.startProcess = () => {
    const appProcess = { isKilled: false, storageListeners: new Set() };
    processes.add(appProcess);

    const notifyOtherProcesses = (key, value) => {
      platform.writeCount += 1;
      for (const { storageListeners } of [...processes].filter((other) => other !== appProcess)) {
        setImmediate(() => storageListeners.forEach((listener) => listener(key, value)));
      }
    };
    const { items, limits } = platform;
    const storage = bindToProcess(
      createMemoryStorage({ items, limits, onChange: notifyOtherProcesses }),
      appProcess,
    );
    const killController = new AbortController();
    // A browser releases the locks of a tab that is closed.
    const runUntilKilled = (task) =>
      new Promise((resolve, reject) => {
        killController.signal.addEventListener('abort', resolve);
        task()
          .then(resolve, reject)
          .finally(() => killController.signal.removeEventListener('abort', resolve));
      });

    const services = {
      storage,
      tokenStore: {
        readToken: () => storage.getItem(TOKEN_KEY),
        writeToken: (token) => storage.setItem(TOKEN_KEY, token),
        deleteToken: () => storage.removeItem(TOKEN_KEY),
      },
      photoFiles: bindToProcess(createPhotoFiles(platform.files), appProcess),
      photoPicker: PHOTO_PICKER,
      tabs: {
        runExclusive: (name, task) =>
          (lockQueues[name] ??= createSerialQueue())(() => runUntilKilled(task)),
        tryExclusive: (name, task) => {
          if (heldLockNames.has(name)) return task(false);
          heldLockNames.add(name);
          return runUntilKilled(() => task(true)).finally(() => heldLockNames.delete(name));
        },
        onStorageChange: (listener) => {
          appProcess.storageListeners.add(listener);
          return () => appProcess.storageListeners.delete(listener);
        },
      },
      visibility: { isVisible: () => true, onChange: () => () => {} },
      createId: randomUUID,
      getDeviceTime: Date.now,
      clearImageCache: async () => {},
      clearAlerts: async () => {},
    };

    const kill = () => {
      appProcess.isKilled = true;
      processes.delete(appProcess);
      killController.abort();
    };
    return { services, kill };
  };

  return platform;
};
