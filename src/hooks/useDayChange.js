import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { localDate } from '@/rules/calendar';

import { useInForeground } from './useInForeground';
import { useServices } from './useServices';

const CHECK_EVERY_MS = 30_000;

/** Streaks and charts depend on the date, so they are read again when it changes. */
export function useDayChange() {
  const { now } = useServices();
  const queryClient = useQueryClient();
  const inForeground = useInForeground();
  const shownDate = useRef(localDate(now()));

  useEffect(() => {
    if (!inForeground) return undefined;
    function check() {
      const date = localDate(now());
      if (date !== shownDate.current) queryClient.invalidateQueries({ queryKey: ['stored'] });
      shownDate.current = date;
    }
    check();
    const timer = setInterval(check, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [inForeground, now, queryClient]);
}
