const RETRY_AFTER_MS = 5 * 60_000;

/** Calls `run` once: after a wait, or sooner if the connection comes back. */
export function createRetry(network, run) {
  let stopWaiting = null;

  function cancel() {
    stopWaiting?.();
    stopWaiting = null;
  }

  function fire() {
    cancel();
    run();
  }

  return {
    cancel,
    isWaiting: () => stopWaiting !== null,
    schedule(waitMs = RETRY_AFTER_MS) {
      cancel();
      const timer = setTimeout(fire, waitMs);
      const unsubscribe = network.onReconnect(fire);
      stopWaiting = () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
  };
}
