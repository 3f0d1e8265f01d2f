import { Pill } from '@/Components/Common';
import { useTranslation } from '@/i18n';

const LOOKS = {
  unknown: { tone: 'cream' },
  needsWork: { tone: 'accent', icon: 'construct' },
  growing: { tone: 'picked', icon: 'trending-up' },
  solid: { tone: 'right', icon: 'checkmark' },
  strong: { tone: 'green', icon: 'star' },
};

export function RatingPill({ rating }) {
  const { t } = useTranslation();
  return <Pill text={t(`plan.mastery.${rating}`)} {...LOOKS[rating]} />;
}
