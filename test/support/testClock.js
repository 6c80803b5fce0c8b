/** A clock that follows real time, or stands still at `fixedTime`. `advanceBy` moves either on. */
export const createTestClock = (fixedTime = undefined) => {
  let offsetMs = 0;
  return {
    now: () => new Date(new Date(fixedTime ?? Date.now()).getTime() + offsetMs),
    advanceBy: (durationMs) => {
      offsetMs += durationMs;
    },
  };
};
