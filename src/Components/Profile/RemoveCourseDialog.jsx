import { Button, Dialog } from '@/Components/Common';
import { DownloadFailure } from '@/Components/Download/DownloadStatus';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

export function RemoveCourseDialog({ language, storedBytes, onClose }) {
  const { t, formatBytes } = useTranslation();
  const remove = useAction(useServices().packs.remove, onClose);

  return (
    <Dialog
      icon="trash"
      title={t('profile.course.removeTitle')}
      message={t('profile.course.removeMessage', { size: formatBytes(storedBytes) })}
      onClose={onClose}
    >
      {remove.error && <DownloadFailure error={remove.error} />}
      <Button
        tone="red"
        title={t('profile.course.remove')}
        busy={remove.pending}
        onPress={() => remove.run(language)}
      />
      <Button tone="cream" title={t('profile.course.keep')} onPress={onClose} />
    </Dialog>
  );
}
