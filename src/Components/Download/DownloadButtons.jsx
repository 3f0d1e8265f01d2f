import { Button } from '@/Components/Common';
import { useTranslation } from '@/i18n';

export function DownloadButtons({ download, onLater }) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        icon={download.error ? 'refresh' : 'download-outline'}
        title={t(download.error ? 'common.retry' : 'download.now')}
        busy={download.downloading}
        onPress={download.start}
      />
      <Button tone="cream" title={t('common.later')} onPress={onLater} />
    </>
  );
}
