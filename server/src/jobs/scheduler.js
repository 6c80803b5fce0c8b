import pLimit from 'p-limit';

/**
 * Runs each job `{ name, intervalMs, run(context) }` at start, and again `intervalMs` after each
 * run ends. Every server process runs every job, so a job must be safe to run concurrently.
 */
export const createScheduler = (jobs, context) => {
  const queues = new Map(jobs.map((job) => [job, pLimit(1)]));
  const timeouts = new Map();
  let isStopped = false;

  const runJob = (job) => queues.get(job)(() => job.run(context));

  const runRepeatedly = async (job) => {
    try {
      await runJob(job);
    } catch (error) {
      context.logger.error({ error, job: job.name }, 'Job failed');
    }
    if (!isStopped) timeouts.set(job, setTimeout(runRepeatedly, job.intervalMs, job));
  };

  return {
    start: () => jobs.forEach(runRepeatedly),
    /** Runs every job once, in order, and rejects if one fails. */
    runAll: async () => {
      for (const job of jobs) await runJob(job);
    },
    /** Resolves when the runs in progress have ended. */
    stop: async () => {
      isStopped = true;
      timeouts.forEach((timeout) => clearTimeout(timeout));
      await Promise.all([...queues.values()].map((enqueue) => enqueue(() => {})));
    },
  };
};
