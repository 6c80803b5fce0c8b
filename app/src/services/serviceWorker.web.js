import { showToast } from '../utils/toast.js';

// Registration and update checks fail while offline. The next launch or focus repeats them.
const ignoreFailure = () => {};

const startWorkbox = async () => {
  const { Workbox } = await import('workbox-window');
  const workbox = new Workbox('/sw.js');

  const loadNewRelease = () => {
    workbox.addEventListener('controlling', () => window.location.reload());
    workbox.messageSkipWaiting();
  };

  workbox.addEventListener('waiting', ({ wasWaitingBeforeRegister }) => {
    if (wasWaitingBeforeRegister) {
      loadNewRelease();
    } else {
      const action = { label: 'Reload', onPress: loadNewRelease };
      showToast('A new version of Keyrail is ready', { type: 'info', action });
    }
  });

  window.addEventListener('focus', () => workbox.update().catch(ignoreFailure));
  await workbox.register();
};

/** Lets the app open offline. A new release loads at launch or on request, never while typing. */
export const registerServiceWorker = () => {
  if ('serviceWorker' in navigator) startWorkbox().catch(ignoreFailure);
};
