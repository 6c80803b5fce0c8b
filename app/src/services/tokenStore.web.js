import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'keyrail.token';

/** A browser has no keychain, so the token is kept in the origin's local storage. */
export const tokenStore = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
