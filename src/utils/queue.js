/** Gives `enqueue(job)`, which runs async jobs one at a time. A failure stops only its own job. */
export function createQueue() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(() => job());
    last = result.catch(() => {});
    return result;
  };
}
