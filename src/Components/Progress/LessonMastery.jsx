import { useStored } from '@/hooks/useStored';
import { useOpenLesson } from '@/hooks/useWithCourse';
import { useTranslation } from '@/i18n';

import { BarRow } from './BarRow';

export function LessonMastery() {
  const { t } = useTranslation();
  const openLesson = useOpenLesson();
  const lessons = useStored('lessonRatings', ({ advice }) => advice.lessonRatings()) ?? [];

  return lessons.map(({ id, rating, correct, answered }) => {
    const title = t(`course.lessons.${id}`);
    const detail = t('practice.accuracy', { correct, answered });
    return (
      <BarRow
        key={id}
        label={t('common.titleAndDetail', { title, detail })}
        title={title}
        detail={detail}
        rating={rating}
        share={correct / answered}
        gradient="blue"
        onPress={() => openLesson(id)}
      />
    );
  });
}
