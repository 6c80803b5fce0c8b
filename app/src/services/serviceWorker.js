/** A phone has no service worker: its releases arrive through the app store. */
export const registerServiceWorker = () => {};
