import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme.js';
import { useBreakpoint } from './useBreakpoint.js';

/** The `contentContainerStyle` padding of a page or list, clear of the home indicator. */
export const usePagePadding = () => {
  const { isPhone } = useBreakpoint();
  const { bottom } = useSafeAreaInsets();
  const padding = isPhone ? SPACING.gutter : SPACING.md;

  return useMemo(() => ({ padding, paddingBottom: SPACING.lg + bottom }), [padding, bottom]);
};
