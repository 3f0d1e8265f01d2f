import { useNavigation } from '@react-navigation/native';

import { LinkCard } from '@/Components/Common';
import { useStudyPlan } from '@/hooks/useAdvice';
import { useTranslation } from '@/i18n';

import { useDateWords } from './useDateWords';

export function PlanLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nameDay } = useDateWords();
  const { testDate } = useStudyPlan();

  return (
    <LinkCard
      icon="calendar"
      title={t('plan.settings.title')}
      detail={
        testDate
          ? t('plan.report.testDate', { date: nameDay(testDate) })
          : t('plan.settings.summary')
      }
      onPress={() => navigation.navigate('Plan')}
    />
  );
}
