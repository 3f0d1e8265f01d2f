import { Card, EmptyState, Screen, ScreenBody, ScreenFooter } from '@/Components/Common';
import { DownloadButtons } from '@/Components/Download/DownloadButtons';
import { DownloadStatus } from '@/Components/Download/DownloadStatus';
import { usePackDownload } from '@/hooks/usePackDownload';
import { useTranslation } from '@/i18n';

export function DownloadScreen({ navigation }) {
  const { t, language } = useTranslation();
  const goToLearn = () => navigation.replace('Tabs');
  const download = usePackDownload(language, goToLearn);

  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon="cloud-download"
          title={t('download.title')}
          message={t('download.message')}
        />
        <Card>
          <DownloadStatus download={download} />
        </Card>
      </ScreenBody>
      <ScreenFooter>
        <DownloadButtons download={download} onLater={goToLearn} />
      </ScreenFooter>
    </Screen>
  );
}
