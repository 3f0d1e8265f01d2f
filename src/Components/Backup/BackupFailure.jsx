import { Notice } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import english from '@/i18n/locales/en.json';

export function BackupFailure({ code }) {
  const { t } = useTranslation();
  const explained = code in english.backup.failure ? code : 'unexpected';
  return <Notice tone="accent" text={t(`backup.failure.${explained}`)} />;
}
