import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

let visibleToast = null;

/** `type` is 'success', 'error' or 'info'. `action` is `{ label, onPress }`. */
export const showToast = (message, { type = 'success', action } = {}) => {
  const toast = {
    type,
    text1: message,
    props: { action },
    // On Android the library leaves a bottom toast behind the keyboard.
    position: Keyboard.isVisible() ? 'top' : undefined,
    visibilityTime: action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    onHide: () => {
      if (visibleToast === toast) visibleToast = null;
    },
  };
  visibleToast = toast;
  Toast.show(toast);
};

export const showErrorToast = (error) => showToast(error.message, { type: 'error' });

/** Shows the visible toast in the topmost host, after the host that showed it has unmounted. */
export const restoreToast = () => {
  if (visibleToast) Toast.show(visibleToast);
};
