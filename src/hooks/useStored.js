import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

/**
 * What `read(services)` resolves to, or undefined until then. It is read again after each write,
 * but only while its screen is in front, so hidden screens cost a tap nothing.
 */
export function useStored(key, read) {
  const services = useServices();
  const { data } = useQuery({
    queryKey: ['stored', key],
    queryFn: () => read(services),
    subscribed: useIsFocused(),
    throwOnError: true,
  });
  return data;
}

export const useLessonHistory = () => useStored('lessons', ({ lessons }) => lessons.history());

export const useTestHistory = () => useStored('tests', ({ tests }) => tests.history());
