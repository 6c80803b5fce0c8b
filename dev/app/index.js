import { defineBackgroundAlerts } from '@keyrail/app/src/alerts/backgroundAlerts.js';
import App from '@keyrail/app/src/App.js';
import { createServices } from '@keyrail/app/src/services/createServices.js';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import BiometricPrompt, { browserBiometrics } from './BiometricPrompt.js';
import DemoLogins from './DemoLogins.js';
import { API_URL } from './devAddresses.js';
import { createPollingGateway } from './pollingGateway.js';

const services = {
  ...createServices({
    serverUrl: API_URL,
    biometrics: Platform.select({ web: browserBiometrics }),
  }),
  createPushGateway: createPollingGateway,
};

defineBackgroundAlerts(services);
registerRootComponent(() => (
  <SafeAreaProvider>
    <App services={services} SignInExtras={DemoLogins} />
    <BiometricPrompt />
  </SafeAreaProvider>
));
