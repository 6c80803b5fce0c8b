import { KeyrailError } from '@keyrail/domain/errors';

/** Null for a missing or corrupt value. */
export const parseStoredValue = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

export const readValue = async (storage, key) => parseStoredValue(await storage.getItem(key));

export const listKeys = async (storage, prefix) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const readTexts = async (storage, keys) =>
  keys.length === 0 ? [] : (await storage.multiGet(keys)).map(([, text]) => text);

export const removeKeys = async (storage, keys) => {
  if (keys.length > 0) await storage.multiRemove(keys);
};

export const createStorageFullError = (cause) => {
  const message = 'Not saved: this device’s storage is full. Free some space and try again.';
  return new KeyrailError(507, 'storage_full', message, {}, { cause });
};
