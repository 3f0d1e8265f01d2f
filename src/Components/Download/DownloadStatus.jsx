import { StyleSheet, View } from 'react-native';

import { AppText, Notice, ProgressBar } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { colors, space } from '@/theme';

const EXPLAINED = ['offline', 'server', 'damaged', 'newerFormat', 'tooLarge', 'testActive'];

/** The size, progress and any failure of a `usePackDownload`. */
export function DownloadStatus({ download }) {
  const { t, formatBytes } = useTranslation();
  const { sizeBytes, downloadedBytes = 0, downloading, error } = download;
  const amounts = { done: formatBytes(downloadedBytes), total: formatBytes(sizeBytes ?? 0) };

  return (
    <View style={styles.status}>
      <View style={styles.row}>
        <AppText variant="supportBold">
          {t(downloading ? 'download.downloading' : 'download.size')}
        </AppText>
        {sizeBytes > 0 && (
          <AppText variant="supportBold" color={colors.rust}>
            {downloading ? t('download.amount', amounts) : amounts.total}
          </AppText>
        )}
      </View>
      <ProgressBar label={t('download.progress')} share={downloadedBytes / sizeBytes || 0} />
      {error && <DownloadFailure error={error} />}
    </View>
  );
}

export function DownloadFailure({ error: { code, details } }) {
  const { t, formatBytes } = useTranslation();
  if (code === 'lowStorage') {
    const size = formatBytes(details.neededBytes);
    return <Notice text={t('download.failure.lowStorage', { size })} />;
  }
  return (
    <Notice text={t(EXPLAINED.includes(code) ? `download.failure.${code}` : 'common.saveFailed')} />
  );
}

const styles = StyleSheet.create({
  status: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
});
