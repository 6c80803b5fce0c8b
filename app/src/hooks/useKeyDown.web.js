import { useEffect, useEffectEvent } from 'react';

/** Calls `onKeyDown(event)` for every key press in the page, while the component is mounted. */
export const useKeyDown = (onKeyDown) => {
  const handleKeyDown = useEffectEvent(onKeyDown);

  useEffect(() => {
    // The capture phase, because react-native-web's TextInput stops the event from bubbling.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
};
