const EVENT_NAMES = ['visibilitychange', 'focus', 'online', 'offline'];

export const visibility = {
  isVisible: () => document.visibilityState === 'visible',

  /** Calls `listener` when the tab is shown, hidden or focused, or the network comes or goes. */
  onChange: (listener) => {
    EVENT_NAMES.forEach((name) => window.addEventListener(name, listener));
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, listener));
  },
};
