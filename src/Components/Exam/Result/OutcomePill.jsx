import { Pill } from '@/Components/Common';
import { useTranslation } from '@/i18n';

const LOOKS = {
  correct: { tone: 'right', icon: 'checkmark-circle' },
  wrong: { tone: 'wrong', icon: 'close-circle' },
  skipped: { tone: 'muted', icon: 'remove-circle' },
};

export function OutcomePill({ outcome }) {
  const { t } = useTranslation();
  return <Pill text={t(`exam.result.outcome.${outcome}`)} {...LOOKS[outcome]} />;
}
