import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { createFeedGateway } from '../alerts/feedGateway.js';
import { getSentryDsn, getServerUrl } from '../config/appSettings.js';
import { createApiClient } from './apiClient.js';
import { backgroundFeed } from './backgroundFeed';
import { biometrics as deviceBiometrics } from './biometrics';
import { createCrashReporter } from './crashReporter.js';
import { documents } from './documents';
import { createId } from './ids';
import { pickLogo } from './logoPicker.js';
import { notifier } from './notifier';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker.js';
import { createSessionLock } from './sessionLock.js';
import { tabs } from './tabs';
import { tokenStore } from './tokenStore';
import { visibility } from './visibility';

/** Everything that the app uses outside itself. An entry point passes the result to `<App>`. */
export const createServices = ({
  serverUrl = getServerUrl(),
  biometrics = deviceBiometrics,
} = {}) => ({
  api: createApiClient(serverUrl),
  storage: AsyncStorage,
  tokenStore,
  photoFiles,
  photoPicker,
  pickLogo,
  documents,
  tabs,
  visibility,
  biometrics,
  sessionLock: createSessionLock({ storage: AsyncStorage, biometrics }),
  notifier,
  backgroundFeed,
  createPushGateway: createFeedGateway,
  createId,
  getDeviceTime: Date.now,
  clearImageCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
  clearAlerts: () => Promise.all([notifier.dismissBanners(), backgroundFeed.stop()]),
  ...createCrashReporter(getSentryDsn()),
});
