import { createChunk } from '../../utils/chunk.js';

// Expo moves every module that two chunks share into the main web bundle. Screens are therefore
// grouped into few chunks, instead of having one each.
export const SECONDARY_CHUNK = createChunk(() => import('./secondaryScreens.js'));
export const OVERVIEW_CHUNK = createChunk(() => import('./overviewScreens.js'));

/** The `chunk` and `component` of a screen that `chunk` exports as `exportName`. */
export const defineLazyScreen = (chunk, exportName) => {
  const LazyScreen = (screenProps) => {
    const Screen = chunk.getExports()[exportName];
    return <Screen {...screenProps} />;
  };
  return { chunk, component: LazyScreen };
};
