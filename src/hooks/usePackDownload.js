import { useQuery } from '@tanstack/react-query';

import { useAction } from './useAction';
import { usePackState } from './useCourse';
import { useServices } from './useServices';

/** One language's pack: its size on the server, and downloading it. */
export function usePackDownload(language, onDownloaded) {
  const { packs } = useServices();
  const transfer = usePackState((state) => state.transfer);
  const latest = useQuery({
    queryKey: ['latestPack', language],
    queryFn: () => packs.latest(language),
    staleTime: 0,
  });
  const download = useAction(() => packs.download(language), onDownloaded);
  const packLanguage = latest.data?.language ?? language;
  const ownTransfer = transfer?.language === packLanguage ? transfer : null;

  return {
    /** English, once the server has said that the course is not in the language asked for. */
    language: packLanguage,
    latest: latest.data,
    checkLatest: latest.refetch,
    sizeBytes: ownTransfer?.sizeBytes ?? latest.data?.sizeBytes,
    downloadedBytes: ownTransfer?.downloadedBytes,
    // The download may have been started on another screen.
    downloading: download.pending || Boolean(ownTransfer),
    error: download.pending ? null : (download.error ?? latest.error),
    start: () => download.run(),
  };
}
