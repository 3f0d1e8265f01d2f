import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

export const storedQuery = (services, key, read) => ({
  queryKey: ['stored', key],
  queryFn: () => read(services),
});

/**
 * What `read(services)` resolves to, or undefined until then. It is read again after each write,
 * but only while its screen is in front, so hidden screens cost a tap nothing.
 */
export function useStored(key, read) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const query = storedQuery(useServices(), key, read);
  const { data } = useQuery({
    ...query,
    enabled: () => navigation.isFocused(),
    throwOnError: true,
  });

  // A listener, because useIsFocused would redraw the whole screen just as it is being left.
  const readIfStale = useEffectEvent(() => queryClient.prefetchQuery(query));
  useEffect(() => navigation.addListener('focus', () => readIfStale()), [navigation]);
  return data;
}

export const LESSON_HISTORY = ['lessons', ({ lessons }) => lessons.history()];

export const useLessonHistory = () => useStored(...LESSON_HISTORY);

export const useTestHistory = () => useStored('tests', ({ tests }) => tests.history());
