import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

const [FACE_NAME, FINGERPRINT_NAME] = Platform.select({
  ios: ['Face ID', 'Touch ID'],
  default: ['face recognition', 'fingerprint'],
});

export const biometrics = {
  /** Resolves with the `{ name, icon }` of the enrolled method, or null when there is none. */
  getMethod: async () => {
    if (!(await LocalAuthentication.isEnrolledAsync())) return null;
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    return types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT)
      ? { name: FINGERPRINT_NAME, icon: 'fingerprint' }
      : { name: FACE_NAME, icon: 'face' };
  },

  /** Resolves with true when the user passes the system's prompt. */
  authenticate: async ({ promptMessage, cancelLabel }) => {
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage,
      cancelLabel,
      // The fallback is e-mail sign-in, because colleagues often know a shared device's passcode.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return success;
  },
};
