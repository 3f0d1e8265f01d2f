import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Pill } from '@/Components/Common';
import { DownloadStatus } from '@/Components/Download/DownloadStatus';
import { usePackState } from '@/hooks/useCourse';
import { usePackManager } from '@/hooks/usePackManager';
import { useTranslation } from '@/i18n';
import { ENGLISH, languageOf } from '@/i18n/languages';
import { space } from '@/theme';

import { Remark } from './Remark';
import { RemoveCourseDialog } from './RemoveCourseDialog';
import { StatusRow } from './StatusRow';

/** The download manager for one language's pack. */
export function CourseCard({ language }) {
  const { t, formatBytes } = useTranslation();
  const { installed, unfinished, isLatest, nextStep, download } = usePackManager(language);
  const hasOtherPack = usePackState((state) => state.complete);
  const [removing, setRemoving] = useState(false);
  const storedBytes = (installed?.sizeBytes ?? 0) + (unfinished?.downloadedBytes ?? 0);

  return (
    <Card testID={`pack:${language}`}>
      <Pill icon="globe-outline" text={languageOf(language).ownName} style={styles.language} />
      {installed ? (
        <StatusRow
          icon="checkmark-circle"
          tone="right"
          title={t('profile.course.ready')}
          detail={t('profile.course.sizeAndVersion', {
            size: formatBytes(installed.sizeBytes),
            version: installed.version,
          })}
        />
      ) : (
        <StatusRow
          icon="cloud-download"
          title={t('profile.course.absent')}
          detail={t(hasOtherPack ? 'language.pack.message' : 'profile.course.absentDetail')}
        />
      )}
      {installed && language !== ENGLISH && <Remark>{t('language.pack.ready')}</Remark>}
      {isLatest && <Remark>{t('profile.course.upToDate')}</Remark>}
      {nextStep === 'update' && (
        <Remark>{t('profile.course.updateReady', { version: download.latest.version })}</Remark>
      )}
      {nextStep && <DownloadStatus download={download} />}
      {nextStep === 'resume' && !download.downloading && (
        <Remark>
          {t('profile.course.stopped', {
            done: formatBytes(unfinished.downloadedBytes),
            total: formatBytes(unfinished.sizeBytes),
          })}
        </Remark>
      )}
      <View style={styles.actions}>
        {nextStep && (
          <Button
            compact
            icon="download-outline"
            title={t(`profile.course.${nextStep}`)}
            busy={download.downloading}
            onPress={download.start}
            style={styles.action}
          />
        )}
        {storedBytes > 0 && !download.downloading && (
          <Button
            compact
            tone="cream"
            icon="trash-outline"
            title={t('profile.course.remove')}
            onPress={() => setRemoving(true)}
            style={styles.action}
          />
        )}
      </View>
      {removing && (
        <RemoveCourseDialog
          language={language}
          storedBytes={storedBytes}
          onClose={() => setRemoving(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-start' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
