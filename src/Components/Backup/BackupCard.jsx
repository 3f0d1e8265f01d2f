import { Button, Card } from '@/Components/Common';
import { Remark } from '@/Components/Profile/Remark';
import { StatusRow } from '@/Components/Profile/StatusRow';
import { useAction } from '@/hooks/useAction';
import { useBackupState } from '@/hooks/useBackup';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

import { BackupFailure } from './BackupFailure';

const DATE_AND_TIME = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
};

export function BackupCard({ profile }) {
  return (
    <Card>
      {profile.remoteUserId ? (
        <Linked lastBackupAt={profile.lastBackupAt} />
      ) : (
        <Unlinked signedOut={Boolean(profile.signedOut)} />
      )}
    </Card>
  );
}

function Unlinked({ signedOut }) {
  const { t } = useTranslation();
  const connect = useAction(useServices().backup.connect);

  return (
    <>
      <StatusRow icon="phone-portrait" title={t('backup.off.title')} />
      {signedOut ? <BackupFailure code="signedOut" /> : <Remark>{t('backup.off.detail')}</Remark>}
      {connect.error && <BackupFailure code={connect.error.code} />}
      <Button
        compact
        icon="logo-google"
        title={t('backup.link')}
        busy={connect.pending}
        onPress={() => connect.run()}
      />
    </>
  );
}

function Linked({ lastBackupAt }) {
  const { t, formatDate } = useTranslation();
  const { backup } = useServices();
  const { due, uploading, problem } = useBackupState();
  const compare = useAction(backup.compare);
  const time = lastBackupAt && formatDate(new Date(lastBackupAt), DATE_AND_TIME);

  return (
    <>
      <StatusRow
        icon={problem ? 'cloud-offline' : 'cloud-done'}
        tone={problem ? 'accent' : 'right'}
        title={t('backup.on.title')}
        detail={time ? t('backup.on.lastBackup', { time }) : t('backup.on.notYet')}
      />
      {problem ? (
        <BackupFailure code={problem} />
      ) : (
        <Remark>{t(due && !uploading ? 'backup.due' : 'backup.automatic')}</Remark>
      )}
      {compare.error && <BackupFailure code={compare.error.code} />}
      {problem === 'conflict' ? (
        <Button
          compact
          title={t('backup.compare')}
          busy={compare.pending}
          onPress={() => compare.run()}
        />
      ) : (
        <Button
          compact
          tone="cream"
          icon="cloud-upload-outline"
          title={t(uploading ? 'backup.uploading' : 'backup.backUpNow')}
          busy={uploading}
          disabled={problem === 'newerBackup'}
          onPress={backup.backUpNow}
        />
      )}
    </>
  );
}
