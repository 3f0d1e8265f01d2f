import { useEffect } from 'react';

import { screenReader } from '@/utils/screenReader';

/** Has a screen reader say each new message. iOS has no live regions to do it. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) screenReader.announce(message);
  }, [message]);
}
