import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';

import AuthLayout from '../components/layout/AuthLayout.js';
import { ROUTES } from '../constants/routes.js';
import { COLORS } from '../constants/theme.js';
import { useBreakpoint } from '../hooks/useBreakpoint.js';
import { useCrashReportUser } from '../hooks/useCrashReportUser.js';
import { useSessionStatus } from '../hooks/useSession.js';
import LockScreen from '../screens/auth/LockScreen.js';
import LaunchScreen from '../screens/common/LaunchScreen.js';
import ChunkBoundary from './chunks/ChunkBoundary.js';
import ScreenPreloader from './chunks/ScreenPreloader.js';
import DrawerNavigator from './DrawerNavigator.js';
import { linking } from './linking.js';
import { findScreen, listScreens } from './screens.js';
import StackScreenLayout from './StackScreenLayout.js';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.primary, background: COLORS.page },
};

const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Keyrail` : 'Keyrail'),
};

const renderScreen = ({ name, component, title }) => (
  <Stack.Screen key={name} name={name} component={component} options={{ title }} />
);

const renderSessionFrame = (content) => <AuthLayout title="Keyrail">{content}</AuthLayout>;

const renderSessionScreenLayout = ({ route, children }) => (
  <ChunkBoundary chunk={findScreen(route.name).chunk} renderFrame={renderSessionFrame}>
    {children}
  </ChunkBoundary>
);

const renderStackScreenLayout = (layoutProps) => <StackScreenLayout {...layoutProps} />;

/** Mounts only the screens that the session's status allows. */
const RootNavigator = () => {
  const status = useSessionStatus();
  const { isDesk } = useBreakpoint();
  useCrashReportUser();
  if (status === 'locked') return <LockScreen />;

  const isActive = status === 'active';
  const sessionScreens = listScreens('session').filter(({ statuses }) => statuses.includes(status));
  if (!isActive && sessionScreens.length === 0) return <LaunchScreen />;

  return (
    <NavigationContainer linking={linking} theme={NAVIGATION_THEME} documentTitle={DOCUMENT_TITLE}>
      <StatusBar style={isActive && isDesk ? 'dark' : 'light'} />
      <Stack.Navigator
        // Opens a deep link once signing in has made its screen available.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false, animation: isDesk ? 'none' : 'default' }}
      >
        <Stack.Group screenLayout={renderSessionScreenLayout}>
          {sessionScreens.map(renderScreen)}
        </Stack.Group>
        {isActive && (
          <>
            <Stack.Screen name={ROUTES.drawer} component={DrawerNavigator} />
            <Stack.Group screenLayout={renderStackScreenLayout}>
              {listScreens('stack').map(renderScreen)}
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
      <ScreenPreloader />
    </NavigationContainer>
  );
};

export default RootNavigator;
