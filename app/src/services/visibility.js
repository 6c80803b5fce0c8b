import { AppState } from 'react-native';

export const visibility = {
  isVisible: () => AppState.currentState !== 'background',

  /** Calls `listener` when the app enters or leaves the foreground. */
  onChange: (listener) => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
