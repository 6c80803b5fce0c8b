import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import App from '../../../app/src/App.js';
import ToastHost from '../../../app/src/components/overlays/ToastHost.js';
import AlertsProvider from '../../../app/src/context/AlertsProvider.js';
import SyncProvider from '../../../app/src/context/SyncProvider.js';
import { useIsStockLoaded } from '../../../app/src/hooks/useVehicles.js';
import { createServices } from '../../../app/src/services/createServices.js';
import { VIEWPORTS } from '../../browser/support/devices.js';
import { createFakeApi } from './fakeApi.js';

const Stack = createNativeStackNavigator();

/** The production services over mocked native modules, with a fake API in place of the server. */
const prepareServices = async ({
  viewport = 'phone',
  token = 'token',
  services,
  ...apiOptions
}) => {
  const size = { ...VIEWPORTS[viewport], scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });

  const allServices = {
    ...createServices(),
    api: createFakeApi(apiOptions),
    clearImageCache: jest.fn(),
    ...services,
  };
  if (token) await allServices.tokenStore.writeToken(token);
  else await allServices.tokenStore.deleteToken();
  return allServices;
};

/**
 * Launches the app and returns its services. `path` is a deep link, `token: null` starts signed
 * out, `services` replaces single services, and the other options go to createFakeApi.
 */
export const renderApp = async ({ path, SignInExtras, ...options } = {}) => {
  const services = await prepareServices(options);
  Linking.getInitialURL.mockResolvedValue(path ? `keyrail:/${path}` : null);

  await renderAsync(<App services={services} SignInExtras={SignInExtras} />);
  await screen.findAllByRole('heading');
  return services;
};

const SingleScreenNavigator = ({ component, params, onReady }) =>
  useIsStockLoaded() && (
    <NavigationContainer onReady={onReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ScreenUnderTest" component={component} initialParams={params} />
      </Stack.Navigator>
    </NavigationContainer>
  );

/** Renders one screen or component for an active member, once the stock has loaded. */
export const renderScreen = async (component, { params, ...options } = {}) => {
  const services = await prepareServices(options);
  const onReady = jest.fn();

  await renderAsync(
    <SyncProvider services={services}>
      <AlertsProvider>
        <SingleScreenNavigator component={component} params={params} onReady={onReady} />
      </AlertsProvider>
      <ToastHost />
    </SyncProvider>,
  );
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  return services;
};
