import { AppText } from '@/Components/Common';
import { useTranslation } from '@/i18n';

/** What will fit before the test, in one sentence. */
export function PaceLine({ pace, ...textProps }) {
  const { t } = useTranslation();
  const { daysLeft, minutes, lessonsThatFit: count, lessonsNeeded: total } = pace;
  const outlook =
    count === total
      ? t('plan.pace.allFit', { minutes })
      : t('plan.pace.someFit', { minutes, count, total });

  return <AppText {...textProps}>{daysLeft === 0 ? t('plan.pace.testToday') : outlook}</AppText>;
}
