import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { getServerUrl } from '../config/appSettings.js';
import { createApiClient } from './apiClient.js';
import { documents } from './documents';
import { createId } from './ids';
import { pickLogo } from './logoPicker.js';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker.js';
import { tabs } from './tabs';
import { tokenStore } from './tokenStore';
import { visibility } from './visibility';

/** Everything that the app uses outside itself. An entry point passes the result to `<App>`. */
export const createServices = ({ serverUrl = getServerUrl() } = {}) => ({
  api: createApiClient(serverUrl),
  storage: AsyncStorage,
  tokenStore,
  photoFiles,
  photoPicker,
  pickLogo,
  documents,
  tabs,
  visibility,
  createId,
  getDeviceTime: Date.now,
  clearImageCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
  reportError: console.error,
});
