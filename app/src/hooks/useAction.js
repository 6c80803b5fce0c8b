import { useRef, useState } from 'react';

/**
 * Runs the async `action` behind a button or a form, one call at a time. `run` never rejects:
 * a failure goes to `error`, to `fieldErrors` and to `onError`.
 */
export const useAction = (action, { onError } = {}) => {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);
  // State would let two taps in one frame both start.
  const isRunningRef = useRef(false);

  const run = async (...actionArguments) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (actionError) {
      setError(actionError);
      onError?.(actionError);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  };

  const fieldErrors = error?.details?.fieldErrors ?? {};
  return { run, isBusy, error, fieldErrors, clearError: () => setError(null) };
};
