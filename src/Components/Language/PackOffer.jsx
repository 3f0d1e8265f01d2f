import { useState } from 'react';

import { AppText, Card, Notice } from '@/Components/Common';
import { DownloadButtons } from '@/Components/Download/DownloadButtons';
import { DownloadStatus } from '@/Components/Download/DownloadStatus';
import { usePackState } from '@/hooks/useCourse';
import { usePackDownload } from '@/hooks/usePackDownload';
import { useTranslation } from '@/i18n';
import { colors } from '@/theme';

/** Says why the course is not in the interface's language, and offers the pack if there is one. */
export function PackOffer({ onDone }) {
  const { t, language } = useTranslation();
  const courseLanguage = usePackState((state) => state.course.language);
  const isHeldByTest = usePackState((state) => state.isHeldByTest);
  // The offer must outlast its own download, to report that it is done.
  const [wasInstalled] = useState(courseLanguage === language);

  if (wasInstalled) return null;
  if (isHeldByTest) return <Notice tone="cream" text={t('language.pack.afterTest')} />;
  return <Offer onDone={onDone} />;
}

function Offer({ onDone }) {
  const { t, language } = useTranslation();
  const download = usePackDownload(language, onDone);

  if (download.language !== language) return <Notice tone="cream" text={t('language.pack.none')} />;
  return (
    <Card tone="cream">
      <AppText role="heading" variant="label">
        {t('language.pack.title')}
      </AppText>
      <AppText variant="support" color={colors.softInk}>
        {t('language.pack.message')}
      </AppText>
      <DownloadStatus download={download} />
      <DownloadButtons download={download} onLater={onDone} />
    </Card>
  );
}
