import { AppText } from '@/Components/Common';
import { lessonIdOf } from '@/course';
import { useTranslation } from '@/i18n';
import { colors } from '@/theme';

import { LessonLink } from './LessonLink';

/** The lessons behind the questions that went wrong. */
export function MissedLessons({ results }) {
  const { t } = useTranslation();
  const missed = results.filter(({ correct }) => !correct);
  const lessonIds = [...new Set(missed.map(({ questionId }) => lessonIdOf(questionId)))];
  if (missed.length === 0) return null;

  return (
    <>
      <AppText variant="support" color={colors.softInk}>
        {t('practice.drill.missed', { count: missed.length })}
      </AppText>
      {lessonIds.map((lessonId) => (
        <LessonLink key={lessonId} lessonId={lessonId} />
      ))}
    </>
  );
}
