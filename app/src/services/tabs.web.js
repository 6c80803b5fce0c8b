/** Coordinates the browser tabs that share one local storage. */
export const tabs = {
  /** Plain HTTP has no Web Locks. Tabs may then send a command twice, which the server ignores. */
  runExclusive: (lockName, task) =>
    navigator.locks ? navigator.locks.request(lockName, task) : task(),

  /** Runs `task(hasLock)` without waiting. With no Web Locks, the focused tab has the lock. */
  tryExclusive: (lockName, task) =>
    navigator.locks
      ? navigator.locks.request(lockName, { ifAvailable: true }, (lock) => task(lock !== null))
      : task(document.hasFocus()),

  /** Calls `listener(key, value)` for each write by another tab. A removed key has a null value. */
  onStorageChange: (listener) => {
    const handleStorage = ({ key, newValue }) => key && listener(key, newValue);
    window.addEventListener('storage', handleStorage);
    return () => window.removeEventListener('storage', handleStorage);
  },
};
