import { Button, EmptyState, Screen, ScreenBody, ScreenFooter } from '@/Components/Common';
import { useTranslation } from '@/i18n';

/** A whole screen that could not be shown, and the ways on from it. */
export function Trouble({ reason, onRetry, onBack }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon="construct"
          title={t(`common.trouble.${reason}.title`)}
          message={t(`common.trouble.${reason}.message`)}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button title={t('common.retry')} onPress={onRetry} />
        {onBack && <Button tone="cream" title={t('common.back')} onPress={onBack} />}
      </ScreenFooter>
    </Screen>
  );
}
