import { BarRow } from '@/Components/Progress/BarRow';
import { useTranslation } from '@/i18n';

/** A skill with its accuracy. `total` is undefined until one of its questions is answered. */
export function SkillRow({ skill, total, rating, onPress }) {
  const { t } = useTranslation();
  const title = t(skill.nameKey);
  const detail = total ? t('practice.accuracy', total) : t('practice.notTried');

  return (
    <BarRow
      label={t('practice.drill.startLabel', { title, detail })}
      title={title}
      detail={detail}
      rating={rating}
      share={total && total.correct / total.answered}
      gradient="blue"
      onPress={onPress}
    />
  );
}
