import { daysToTest, upcoming } from '@/rules/advice/pace';
import { localDate } from '@/rules/calendar';

import { useProfile } from './useProfile';
import { useServices } from './useServices';
import { useStored } from './useStored';

export const useToday = () => useStored('today', ({ advice }) => advice.today());

/** Known from the first paint. A test date that has passed counts as none. */
export function useStudyPlan() {
  const today = localDate(useServices().now());
  const testDate = useProfile((profile) => upcoming(profile?.testDate, today));
  const minutesPerDay = useProfile((profile) => profile?.minutesPerDay ?? null);
  return { today, testDate, minutesPerDay, daysLeft: daysToTest(testDate, today) };
}
