import { readValue } from '../sync/storageAccess.js';
import { getDeviceSettingsKey } from '../sync/storageKeys.js';

const DEFAULT_SETTINGS = {
  biometricEnabled: false,
  wasBiometricOffered: false,
  wereBannersOffered: false,
};

/** One user's choices on this device. They never reach the server. */
export const readDeviceSettings = async (storage, userId) => ({
  ...DEFAULT_SETTINGS,
  ...(await readValue(storage, getDeviceSettingsKey(userId))),
});

/** Resolves with the updated settings. */
export const updateDeviceSettings = async (storage, userId, changes) => {
  const settings = { ...(await readDeviceSettings(storage, userId)), ...changes };
  await storage.setItem(getDeviceSettingsKey(userId), JSON.stringify(settings));
  return settings;
};
