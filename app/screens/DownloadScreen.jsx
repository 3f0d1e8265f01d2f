import { useRef } from 'react';

import {
  Card,
  EmptyState,
  Header,
  Notice,
  Screen,
  ScreenBody,
  ScreenFooter,
} from '@/Components/Common';
import { DownloadButtons } from '@/Components/Download/DownloadButtons';
import { DownloadStatus } from '@/Components/Download/DownloadStatus';
import { GlobeButton } from '@/Components/Language/GlobeButton';
import { usePackDownload } from '@/hooks/usePackDownload';
import { useTranslation } from '@/i18n';

export function DownloadScreen({ navigation }) {
  const { t, language } = useTranslation();
  return (
    <Screen>
      <Header title={t('common.appName')}>
        <GlobeButton firstRun />
      </Header>
      <FirstDownload key={language} onDone={() => navigation.replace('Tabs')} />
    </Screen>
  );
}

function FirstDownload({ onDone }) {
  const { t, language } = useTranslation();
  const download = usePackDownload(language, onDone);
  const body = useRef(null);
  const showFailure = () => download.error && body.current.scrollToEnd({ animated: false });

  return (
    <>
      <ScreenBody ref={body} onContentSizeChange={showFailure}>
        <EmptyState
          icon="cloud-download"
          title={t('download.title')}
          message={t('download.message')}
        />
        <Card>
          <DownloadStatus download={download} />
        </Card>
        {download.language !== language && <Notice tone="cream" text={t('language.pack.none')} />}
      </ScreenBody>
      <ScreenFooter>
        <DownloadButtons download={download} onLater={onDone} />
      </ScreenFooter>
    </>
  );
}
