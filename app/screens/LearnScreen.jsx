import { AppText } from '@/Components/Common';
import { UnitCard } from '@/Components/Learn/UnitCard';
import { TabScreen } from '@/Components/Navigation/TabScreen';
import { TodayCard } from '@/Components/Today/TodayCard';
import { useCourse } from '@/hooks/useCourse';
import { useProfile } from '@/hooks/useProfile';
import { useLessonHistory } from '@/hooks/useStored';
import { useTranslation } from '@/i18n';
import { doneLessonIdsIn, unitProgress } from '@/rules/units';

export function LearnScreen({ navigation }) {
  const { t } = useTranslation();
  const { catalogue } = useCourse();
  const username = useProfile((profile) => profile?.username);
  const history = useLessonHistory();
  if (!history) return <TabScreen />;

  return (
    <TabScreen>
      <AppText variant="hero">{t('learn.greeting', { username })}</AppText>
      <TodayCard isFirstVisit={history.length === 0} />
      <AppText role="heading" variant="section">
        {t('learn.units')}
      </AppText>
      {unitProgress(catalogue, doneLessonIdsIn(history)).map((unit, index) => (
        <UnitCard
          key={unit.id}
          unit={unit}
          number={index + 1}
          onPress={() => navigation.navigate('Unit', { unitId: unit.id })}
        />
      ))}
    </TabScreen>
  );
}
