import { getStateFromPath } from '@react-navigation/native';
import { Dimensions } from 'react-native';

import { ROUTES } from '../constants/routes.js';
import { getBreakpoint } from '../hooks/useBreakpoint.js';
import { listScreens } from './screens.js';

const mapPaths = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const buildConfig = (stackScreens) => ({
  // Puts the drawer below a pushed screen that is opened by its address, so that Back works.
  initialRouteName: ROUTES.drawer,
  screens: {
    ...mapPaths([...listScreens('session'), ...stackScreens]),
    [ROUTES.drawer]: { screens: mapPaths(listScreens('drawer')) },
  },
});

const ONE_PANE_CONFIG = buildConfig(listScreens('stack'));
// Without the Vehicle screen, a car's address matches Stock, which shows it beside the list.
const TWO_PANE_CONFIG = buildConfig(
  listScreens('stack').filter(({ name }) => name !== ROUTES.vehicle),
);

export const linking = {
  prefixes: ['keyrail://'],
  config: ONE_PANE_CONFIG,
  getStateFromPath: (path) => {
    const { isPhone } = getBreakpoint(Dimensions.get('window').width);
    return getStateFromPath(path, isPhone ? ONE_PANE_CONFIG : TWO_PANE_CONFIG);
  },
};
