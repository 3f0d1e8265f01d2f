import { Button, Notice } from '@/Components/Common';
import { useAction } from '@/hooks/useAction';
import { useDeletionStatus } from '@/hooks/useBackup';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

/** How the server's part of a delete stands. */
export function DeletionNotice({ onlyUnfinished }) {
  const { t } = useTranslation();
  const { deletion } = useServices();
  const status = useDeletionStatus();
  const signIn = useAction(deletion.finishWithSignIn);
  if (!status) return null;

  const text = t(`backup.deletion.${status}`);
  if (status === 'confirmed') return onlyUnfinished ? null : <Notice tone="right" text={text} />;

  const failure = signIn.error?.code === 'otherAccount' ? 'otherAccount' : 'failed';
  return (
    <Notice tone="accent" icon="time" text={text}>
      {status === 'pending' && (
        <Button compact tone="plain" title={t('common.retry')} onPress={deletion.retry} />
      )}
      {signIn.error && <Notice text={t(`backup.deletion.${failure}`)} />}
      {status === 'needsSignIn' && (
        <Button
          compact
          tone="plain"
          icon="logo-google"
          title={t('backup.deletion.signIn')}
          busy={signIn.pending}
          onPress={() => signIn.run()}
        />
      )}
    </Notice>
  );
}
