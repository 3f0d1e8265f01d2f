import { Button } from '@/Components/Common';
import { useOpenLesson } from '@/hooks/useWithCourse';
import { useTranslation } from '@/i18n';

export function LessonLink({ lessonId }) {
  const { t } = useTranslation();
  const openLesson = useOpenLesson();

  return (
    <Button
      compact
      tone="plain"
      icon="book-outline"
      title={t('practice.lessonLink', { title: t(`course.lessons.${lessonId}`) })}
      onPress={() => openLesson(lessonId)}
    />
  );
}
