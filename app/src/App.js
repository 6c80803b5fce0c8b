import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import ErrorBoundary from './components/feedback/ErrorBoundary.js';
import AuthLayout from './components/layout/AuthLayout.js';
import ToastHost from './components/overlays/ToastHost.js';
import AlertsProvider from './context/AlertsProvider.js';
import { SignInExtrasContext } from './context/SignInExtrasContext.js';
import SyncProvider from './context/SyncProvider.js';
import './global.css';
import { useHasBeenOpened } from './hooks/useHasBeenOpened.js';
import { useTypefaces } from './hooks/useTypefaces';
import RootNavigator from './navigation/RootNavigator.js';

SplashScreen.preventAutoHideAsync();

const renderErrorFrame = (errorState) => <AuthLayout title="Keyrail">{errorState}</AuthLayout>;

/** The whole app. `SignInExtras` is an optional component to show below the sign-in form. */
const App = ({ services, SignInExtras }) => {
  const areTypefacesReady = useTypefaces();
  const hasBeenOpened = useHasBeenOpened();

  useEffect(() => {
    if (areTypefacesReady) SplashScreen.hide();
  }, [areTypefacesReady]);

  if (!hasBeenOpened) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ErrorBoundary onError={services.reportError} renderFrame={renderErrorFrame}>
        <SyncProvider services={services}>
          <SignInExtrasContext value={SignInExtras ? <SignInExtras /> : null}>
            <AlertsProvider>{areTypefacesReady && <RootNavigator />}</AlertsProvider>
          </SignInExtrasContext>
        </SyncProvider>
      </ErrorBoundary>
      <ToastHost />
    </SafeAreaProvider>
  );
};

export default App;
