/** A browser has no keychain for a biometric prompt to guard. */
export const biometrics = {
  getMethod: async () => null,
  authenticate: async () => false,
};
