import { Button, Notice } from '@/Components/Common';
import { useTranslation } from '@/i18n';

export function SaveFailure({ onRetry, style }) {
  const { t } = useTranslation();
  return (
    <Notice text={t('common.saveFailed')} style={style}>
      {onRetry && <Button compact tone="plain" title={t('common.retry')} onPress={onRetry} />}
    </Notice>
  );
}
