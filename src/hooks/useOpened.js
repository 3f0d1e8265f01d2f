import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useServices } from './useServices';

/** Runs `open(services)` once for this screen. `reopen` starts again from nothing. */
export function useOpened(open) {
  const services = useServices();
  const [round, setRound] = useState(0);
  const { data, error } = useQuery({
    queryKey: ['opened', useId(), round],
    queryFn: () => open(services),
    structuralSharing: false,
    gcTime: 0,
  });
  return { opened: data, error, reopen: () => setRound(round + 1) };
}
