import { LinkCard } from '@/Components/Common';
import { TabScreen } from '@/Components/Navigation/TabScreen';
import { ReviewLink, TaskLink } from '@/Components/Practice/AdviceLinks';
import { DrillPicker } from '@/Components/Practice/DrillPicker';
import { MistakesCard } from '@/Components/Practice/MistakesCard';
import { useTranslation } from '@/i18n';

export function PracticeScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <TabScreen>
      <MistakesCard />
      <ReviewLink />
      <LinkCard
        icon="calculator"
        title={t('practice.calculator.title')}
        detail={t('practice.calculator.detail')}
        onPress={() => navigation.navigate('Calculator')}
      />
      <DrillPicker />
      <TaskLink kind="mixed" />
      <TaskLink kind="levelCheck" />
    </TabScreen>
  );
}
