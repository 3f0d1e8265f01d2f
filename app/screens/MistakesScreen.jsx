import { EmptyState, Header, Screen, ScreenBody } from '@/Components/Common';
import { Trouble } from '@/Components/Navigation/Trouble';
import { MistakesPlayer } from '@/Components/Practice/MistakesPlayer';
import { useOpened } from '@/hooks/useOpened';
import { useTranslation } from '@/i18n';

export function MistakesScreen({ navigation }) {
  const { t } = useTranslation();
  const { opened: mistakes, error, reopen } = useOpened(({ practice }) => practice.openMistakes());

  if (error) return <Trouble reason="screen" onRetry={reopen} onBack={navigation.goBack} />;
  if (!mistakes) return <Screen />;
  if (mistakes.length > 0) return <MistakesPlayer mistakes={mistakes} onAgain={reopen} />;
  return (
    <Screen>
      <Header title={t('practice.mistakes.title')} onBack={navigation.goBack} />
      <ScreenBody>
        <EmptyState
          icon="checkmark-done"
          tone="right"
          title={t('practice.mistakes.none')}
          message={t('practice.mistakes.about')}
        />
      </ScreenBody>
    </Screen>
  );
}
