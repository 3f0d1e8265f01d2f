import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';
import { storedQuery } from './useStored';

export const profileQuery = (services) =>
  storedQuery(services, 'profile', ({ profile }) => profile.find());

/** The profile, which is null before Welcome. Pass `select` to redraw for one field only. */
export function useProfile(select) {
  return useQuery({ ...profileQuery(useServices()), select }).data;
}
