/** Intervals and timeouts of the sync engine, in milliseconds unless named otherwise. */
export const SYNC_TIMING = {
  pollHoldSeconds: 5,
  hiddenPollInterval: 30_000,
  /** For `/me`, and for the feed in a visible tab while another tab holds its poll open. */
  unheldPollInterval: 2_000,
  /** While queued commands are being sent. */
  replayPollInterval: 1_000,
  /** A poll that is this much later than its hold time marks the connection as slow. */
  slowResponseDelay: 4_000,
  pollTimeout: 30_000,
  fullPageTimeout: 120_000,
  uploadTimeout: 120_000,
  minRetryDelay: 500,
  maxRetryDelay: 30_000,
  maxPollRetryDelay: 5_000,
};
