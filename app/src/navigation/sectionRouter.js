const serializeParams = ({ routes, index }) => JSON.stringify(routes[index].params ?? {});

/**
 * Extends the drawer's `router` for a browser. Navigating to the focused section with different
 * params (another car in Stock's detail pane) adds a history entry instead of replacing the last.
 */
export const extendSectionRouter = (router) => ({
  getStateForAction: (state, action, options) => {
    const nextState = router.getStateForAction(state, action, options);
    const isParamsChange =
      action.type === 'NAVIGATE' &&
      nextState?.index === state.index &&
      serializeParams(nextState) !== serializeParams(state);
    if (!isParamsChange) return nextState;
    return { ...nextState, history: [...state.history, nextState.history.at(-1)] };
  },
});
