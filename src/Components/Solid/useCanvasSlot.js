import { useCallback, useEffect, useId } from 'react';
import { create } from 'zustand';

// Each canvas is a GL context. Browsers allow 16, and on a phone each costs a thread and memory.
const MOST_CANVASES = 4;
// Making a context takes a while, so it waits until the screen has finished arriving.
const SETTLING_MS = 350;

const useQueue = create(() => ({ ids: [] }));

const without = (id) => useQueue.getState().ids.filter((other) => other !== id);

/** Whether this solid may hold a canvas. The first few on show do, and `claim` jumps the queue. */
export function useCanvasSlot() {
  const id = useId();
  const hasSlot = useQueue(({ ids }) => ids.slice(0, MOST_CANVASES).includes(id));
  const claim = useCallback(() => useQueue.setState({ ids: [id, ...without(id)] }), [id]);

  useEffect(() => {
    const join = () => useQueue.setState(({ ids }) => ({ ids: [...new Set([...ids, id])] }));
    const timer = setTimeout(join, SETTLING_MS);
    return () => {
      clearTimeout(timer);
      useQueue.setState({ ids: without(id) });
    };
  }, [id]);

  return { hasSlot, claim };
}
