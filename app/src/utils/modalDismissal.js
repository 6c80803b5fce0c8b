import { Platform } from 'react-native';

// React Native sends no event for the dismissal of a Modal that has been unmounted.
const IOS_DISMISSAL_MS = 150;

/**
 * Calls `callback` once a Modal that is being unmounted has left the screen. Until then, iOS can
 * refuse to present another modal or a system picker.
 */
export const runAfterModalDismissal = (callback) => {
  if (Platform.OS === 'ios') setTimeout(callback, IOS_DISMISSAL_MS);
  else callback();
};
