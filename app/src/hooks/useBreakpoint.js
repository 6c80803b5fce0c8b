import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS } from '../constants/theme.js';

export const getBreakpoint = (width) => ({
  isPhone: width < BREAKPOINTS.tablet,
  isDesk: width >= BREAKPOINTS.desk,
});

/** `isPhone`: one pane. `isDesk`: permanent drawer. Neither: a tablet, with two panes. */
export const useBreakpoint = () => getBreakpoint(useWindowDimensions().width);
