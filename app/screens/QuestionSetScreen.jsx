import { EmptyState, Header, Screen, ScreenBody } from '@/Components/Common';
import { Trouble } from '@/Components/Navigation/Trouble';
import { SetPlayer } from '@/Components/Practice/SetPlayer';
import { useOpened } from '@/hooks/useOpened';
import { useTranslation } from '@/i18n';

const KINDS = {
  mixed: { start: ({ extras }) => extras.startMixed(), messageKey: 'plan.mixed.title' },
  review: { start: ({ extras }) => extras.startReview(), messageKey: 'plan.review.about' },
};

export function QuestionSetScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { start, messageKey } = KINDS[route.params.kind];
  const { opened: set, error, reopen } = useOpened(start);

  if (error) return <Trouble reason="screen" onRetry={reopen} onBack={navigation.goBack} />;
  if (!set) return <Screen />;
  if (set.length > 0) return <SetPlayer set={set} message={t(messageKey)} />;
  return (
    <Screen>
      <Header title={t('plan.review.title')} onBack={navigation.goBack} />
      <ScreenBody>
        <EmptyState icon="sparkles" title={t('plan.review.none')} message={t(messageKey)} />
      </ScreenBody>
    </Screen>
  );
}
