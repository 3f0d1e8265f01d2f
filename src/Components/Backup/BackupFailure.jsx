import { Notice } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import backup from '@/i18n/locales/en/backup.json';

export function BackupFailure({ code }) {
  const { t } = useTranslation();
  const explained = code in backup.failure ? code : 'unexpected';
  return <Notice tone="accent" text={t(`backup.failure.${explained}`)} />;
}
