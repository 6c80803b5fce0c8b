import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

const isBackgroundLaunch = () => Platform.OS === 'ios' && AppState.currentState === 'background';

/**
 * False while iOS runs the app only for its background task. The keychain may then be locked and
 * no biometric prompt can show, so starting the session would end on the sign-in screen.
 */
export const useHasBeenOpened = () => {
  const [hasBeenOpened, setHasBeenOpened] = useState(() => !isBackgroundLaunch());

  useEffect(() => {
    if (hasBeenOpened) return undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setHasBeenOpened(true);
    });
    return () => subscription.remove();
  }, [hasBeenOpened]);

  return hasBeenOpened;
};
