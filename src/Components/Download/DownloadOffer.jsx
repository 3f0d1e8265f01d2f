import { Dialog } from '@/Components/Common';
import { usePackDownload } from '@/hooks/usePackDownload';
import { useTranslation } from '@/i18n';
import { useDownloadOffer } from '@/stores/useDownloadOffer';

import { DownloadButtons } from './DownloadButtons';
import { DownloadStatus } from './DownloadStatus';

/** Offers the course when something that needs it is tapped, then opens what was tapped. */
export function DownloadOffer() {
  const { proceed, dismiss } = useDownloadOffer();
  return proceed && <OfferDialog proceed={proceed} dismiss={dismiss} />;
}

function OfferDialog({ proceed, dismiss }) {
  const { t, language } = useTranslation();
  const download = usePackDownload(language, () => {
    dismiss();
    proceed();
  });

  return (
    <Dialog
      icon="cloud-download"
      title={t('download.offerTitle')}
      message={t('download.offerMessage')}
      onClose={dismiss}
    >
      <DownloadStatus download={download} />
      <DownloadButtons download={download} onLater={dismiss} />
    </Dialog>
  );
}
