import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

export const profileQuery = (services) => ({
  queryKey: ['stored', 'profile'],
  queryFn: services.profile.find,
});

/** The profile, which is null before Welcome. Pass `select` to redraw for one field only. */
export function useProfile(select) {
  return useQuery({ ...profileQuery(useServices()), select }).data;
}
