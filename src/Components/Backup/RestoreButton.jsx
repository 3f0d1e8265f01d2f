import { Button, Notice } from '@/Components/Common';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

import { BackupChoice } from './BackupChoice';
import { BackupFailure } from './BackupFailure';

/** Nobody is sent to Google before saying they are 13 or older. */
export function RestoreButton({ oldEnough, onAgeMissing }) {
  const { t } = useTranslation();
  const { run, pending, error } = useAction(useServices().backup.connect);
  const isOffline = error?.code === 'offline';

  return (
    <>
      {isOffline && <Notice tone="accent" text={t('backup.connectToRestore')} />}
      {error && !isOffline && <BackupFailure code={error.code} />}
      <Button
        compact
        tone="plain"
        icon="logo-google"
        title={t('backup.restore')}
        busy={pending}
        onPress={() => (oldEnough ? run() : onAgeMissing())}
      />
      <BackupChoice />
    </>
  );
}
