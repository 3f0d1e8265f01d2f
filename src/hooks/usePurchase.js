import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

/** Only a definite "not owned" closes the app: an unknown, slow or failed answer leaves it open. */
export function usePurchase() {
  const { purchases } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['purchase'],
    queryFn: () => purchases.check().catch(() => 'unknown'),
    select: (answer) => answer === 'notOwned',
  });
  return { isNotOwned: data === true, storeUrl: purchases.storeUrl, checkAgain: () => refetch() };
}
