import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { usePackState } from './useCourse';
import { usePackDownload } from './usePackDownload';

function nextStepFor({ installed, unfinished, latest }) {
  const isCurrent = (pack) => !latest || pack.sha256 === latest.sha256;
  if (unfinished?.downloadedBytes > 0 && isCurrent(unfinished)) return 'resume';
  if (!installed) return 'download';
  return isCurrent(installed) ? null : 'update';
}

/** What the device holds of one language's pack, set against what the server offers. */
export function usePackManager(language) {
  const packs = usePackState((state) => state.packs);
  const download = usePackDownload(language);
  const { latest, checkLatest } = download;
  // A tab stays mounted for days, so each visit looks for an update.
  useFocusEffect(useCallback(() => void checkLatest({ cancelRefetch: false }), [checkLatest]));

  const own = packs.filter((pack) => pack.language === language);
  const installed = own.find(({ status }) => status === 'ready');
  const unfinished = own.find(({ status }) => status !== 'ready');

  return {
    installed,
    unfinished,
    isLatest: Boolean(latest) && installed?.sha256 === latest.sha256,
    nextStep: nextStepFor({ installed, unfinished, latest }),
    download: {
      ...download,
      sizeBytes: download.sizeBytes ?? unfinished?.sizeBytes,
      downloadedBytes: download.downloadedBytes ?? unfinished?.downloadedBytes,
    },
  };
}
