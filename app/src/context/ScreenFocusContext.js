import { createContext } from 'react';

/** False in a screen that is mounted but not shown. Unlike useIsFocused, it needs no navigator. */
export const ScreenFocusContext = createContext(true);
