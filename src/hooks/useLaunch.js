import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createServices } from '@/services/createServices';
import { showDeviceLanguage } from '@/services/languageService';
import { useCalculatorStore } from '@/stores/useCalculatorStore';

import { profileQuery } from './useProfile';
import { LESSON_HISTORY, storedQuery } from './useStored';

// The data is on the device, so it needs no network and goes stale only when it is written.
const defaultOptions = {
  queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
  mutations: { networkMode: 'always', gcTime: 0 },
};

async function launch(platform) {
  const services = await createServices(platform);
  const queryClient = new QueryClient({ defaultOptions });
  services.onDataChanged(() => queryClient.invalidateQueries({ queryKey: ['stored'] }));
  // After a restore or a delete, no screen may flash what was there before.
  services.onProgressReplaced(() => {
    queryClient.resetQueries({ queryKey: ['stored'], type: 'inactive' });
    useCalculatorStore.getState().reset();
  });
  const profile = await queryClient.fetchQuery(profileQuery(services));
  // With this at hand, Learn is drawn in one pass.
  if (profile) await queryClient.prefetchQuery(storedQuery(services, ...LESSON_HISTORY));
  return { services, queryClient };
}

/** Gives `{ services, queryClient }` once the device's data is open, or `{ error, retry }`. */
export function useLaunch(platform) {
  const [outcome, setOutcome] = useState({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    launch(platform).then(setOutcome, async (error) => {
      await showDeviceLanguage(platform).catch(() => {});
      setOutcome({ error });
    });
  }, [platform, tries]);

  return { ...outcome, retry: () => setTries(tries + 1) };
}
