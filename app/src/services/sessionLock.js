import { readValue } from '../sync/storageAccess.js';
import { PROFILE_KEY } from '../sync/storageKeys.js';
import { readDeviceSettings } from './deviceSettings.js';

const PROMPT = { promptMessage: 'Unlock Keyrail', cancelLabel: 'Use email instead' };

/** Puts a biometric prompt before the stored session, for a user who has turned that on. */
export const createSessionLock = ({ storage, biometrics }) => {
  let resolveAttempt = null;

  const isEnabled = async () => {
    const profile = await readValue(storage, PROFILE_KEY);
    return (
      profile !== null && (await readDeviceSettings(storage, profile.user.id)).biometricEnabled
    );
  };

  /** Resolves with false when the prompt is cancelled, failed or unavailable. */
  const authenticate = () =>
    new Promise((resolve) => {
      resolveAttempt = resolve;
      biometrics.authenticate(PROMPT).then(resolve, () => resolve(false));
    });

  return { isEnabled, authenticate, cancelAttempt: () => resolveAttempt?.(false) };
};
