import { createQueue } from '@/utils/queue';

/** Uploads, linking, restoring and deleting take turns. Each job is handed an abort signal. */
export function createTurns() {
  const enqueue = createQueue();
  let earlierJobs = new AbortController();

  function take(job) {
    const { signal } = earlierJobs;
    return enqueue(() => job(signal));
  }

  return {
    take,
    interruptWith(job) {
      earlierJobs.abort();
      earlierJobs = new AbortController();
      return take(job);
    },
  };
}
