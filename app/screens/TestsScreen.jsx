import { Section } from '@/Components/Common';
import { ActiveTestCard } from '@/Components/Exam/Tab/ActiveTestCard';
import { PastResults } from '@/Components/Exam/Tab/PastResults';
import { TestPicker } from '@/Components/Exam/Tab/TestPicker';
import { TabScreen } from '@/Components/Navigation/TabScreen';
import { useActiveTest } from '@/hooks/useActiveTest';
import { useTestHistory } from '@/hooks/useStored';
import { useTranslation } from '@/i18n';

export function TestsScreen() {
  const { t } = useTranslation();
  const isActive = useActiveTest(Boolean);
  const history = useTestHistory();
  const waiting = history?.filter(({ atBreak }) => atBreak) ?? [];

  return (
    <TabScreen>
      <Section title={t('exam.tab.title')} note={t('exam.tab.note')}>
        {isActive ? <ActiveTestCard /> : <TestPicker waiting={waiting} />}
      </Section>
      {history && <PastResults results={history.filter(({ atBreak }) => !atBreak)} />}
    </TabScreen>
  );
}
