/** Exponential back-off with jitter: between half of the delay for `failureCount` and all of it. */
export const getRetryDelay = (failureCount, minDelay, maxDelay) => {
  const delay = Math.min(maxDelay, minDelay * 2 ** (failureCount - 1));
  return (delay * (1 + Math.random())) / 2;
};

/** Returns a function that runs async tasks one at a time, in the order of the calls. */
export const createSerialQueue = () => {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
};

/**
 * Returns `wake`, which runs `runStep` now, or straight after the run in progress. `runStep`
 * resolves with the delay until its next run, or with null to wait for `wake`.
 */
export const createLoop = ({ services, timing, stopSignal }, runStep) => {
  let timer = null;
  let isRunning = false;
  let isWakePending = false;

  const handleUnexpectedError = (error) => {
    services.reportError(error);
    return timing.maxPollRetryDelay;
  };

  const wake = async () => {
    isWakePending = isRunning;
    if (isRunning || stopSignal.aborted) return;
    clearTimeout(timer);
    isRunning = true;
    const delay = await runStep().catch(handleUnexpectedError);
    isRunning = false;
    if (isWakePending || delay === 0) wake();
    else if (delay !== null && !stopSignal.aborted) timer = setTimeout(wake, delay);
  };

  stopSignal.addEventListener('abort', () => clearTimeout(timer));
  return wake;
};
