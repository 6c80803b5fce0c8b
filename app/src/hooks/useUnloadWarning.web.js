import { useEffect } from 'react';

/** While `hasChanges`, the browser asks before the page is closed or reloaded. */
export const useUnloadWarning = (hasChanges) => {
  useEffect(() => {
    if (!hasChanges) return undefined;
    const preventUnload = (event) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [hasChanges]);
};
