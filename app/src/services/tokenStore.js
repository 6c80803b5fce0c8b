import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'keyrail.token';
// The iOS keychain outlives the app, and the biometric setting does not. Without this marker,
// reinstalling the app would open the previous session with no prompt.
const INSTALLATION_KEY = 'keyrail.hasSignedIn';

export const tokenStore = {
  readToken: async () =>
    (await AsyncStorage.getItem(INSTALLATION_KEY)) ? SecureStore.getItemAsync(TOKEN_KEY) : null,

  writeToken: async (token) => {
    await SecureStore.setItemAsync(TOKEN_KEY, token);
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
  },

  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
