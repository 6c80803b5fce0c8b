import pLimit from 'p-limit';

/** Returns `enqueue(key, task)`, which runs the tasks of one key one at a time, in order. */
export const createKeyedQueue = () => {
  const queues = new Map();
  return (key, task) => {
    if (!queues.has(key)) queues.set(key, pLimit(1));
    return queues.get(key)(task);
  };
};
