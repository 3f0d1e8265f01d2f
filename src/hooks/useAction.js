import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * An async action for a button. Taps while it runs are ignored, a failure can be retried with the
 * same input, and `onDone` is called only if the screen is still there.
 */
export function useAction(perform, onDone) {
  const running = useRef(false);
  const { mutate, variables, isPending, error, data, reset } = useMutation({
    mutationFn: (input) => perform(input),
    onSettled: () => {
      running.current = false;
    },
  });

  function run(input) {
    if (running.current) return;
    running.current = true;
    mutate(input, { onSuccess: (result) => onDone?.(result) });
  }

  return { run, retry: () => run(variables), reset, pending: isPending, error, result: data };
}
