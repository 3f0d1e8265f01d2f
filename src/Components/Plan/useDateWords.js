import { useTranslation } from '@/i18n';

/** Words for YYYY-MM-DD dates, which name a day and belong to no time zone. */
export function useDateWords() {
  const { formatDate } = useTranslation();
  const naming = (parts) => (date) => formatDate(new Date(date), { ...parts, timeZone: 'UTC' });

  return {
    nameDay: naming({ weekday: 'long', month: 'long', day: 'numeric' }),
    nameMonth: naming({ year: 'numeric', month: 'long' }),
    nameWeekday: naming({ weekday: 'narrow' }),
  };
}
