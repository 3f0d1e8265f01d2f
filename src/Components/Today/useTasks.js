import { useNavigation } from '@react-navigation/native';

import { useOpenLesson, useStartDrill, useWithCourse } from '@/hooks/useWithCourse';
import { useTranslation } from '@/i18n';
import { FOUNDATIONS, TEST_DAY } from '@/rules/advice/suggestions';

function reasonToStudy(t, { leadsTo, skillId, perTest, answered, correct }) {
  if (leadsTo) return t('plan.reason.leadsTo', { title: t(`course.lessons.${leadsTo}`) });
  if (skillId === FOUNDATIONS) return t('plan.reason.foundation');
  if (skillId === TEST_DAY) return t('plan.reason.testDay');
  const count = Math.round(perTest);
  if (count === 0) return t('plan.reason.rare');
  if (answered === 0) return t('plan.reason.onTest', { count });
  return t('plan.reason.onTestWithRecord', { count, correct, answered });
}

/** Gives `present(task)`: the task's icon, title and reason, and `open` to start it. */
export function useTasks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLesson = useOpenLesson();
  const startDrill = useStartDrill();
  const withCourse = useWithCourse();
  const opening = (screen, params) => () => withCourse(() => navigation.navigate(screen, params));

  const kinds = {
    lesson: (task) => ({
      icon: 'book',
      title: t(`course.lessons.${task.lessonId}`),
      reason: reasonToStudy(t, task),
      open: () => openLesson(task.lessonId),
    }),
    drill: (task) => ({
      icon: 'barbell',
      title: t(task.hardOnly ? 'plan.today.hardDrill' : 'plan.today.drill', {
        title: t(`course.skills.${task.skillId}`),
      }),
      reason: reasonToStudy(t, task),
      open: () => startDrill(task.skillId, task.hardOnly),
    }),
    levelCheck: () => ({
      icon: 'compass',
      title: t('plan.check.title'),
      reason: t('plan.reason.levelCheck'),
      open: opening('LevelCheck'),
    }),
    mixed: () => ({
      icon: 'shuffle',
      title: t('plan.mixed.title'),
      reason: t('plan.reason.mixed'),
      open: opening('QuestionSet', { kind: 'mixed' }),
    }),
    review: ({ count }) => ({
      icon: 'sparkles',
      title: t('plan.review.title'),
      reason: t('plan.reason.review', { count }),
      open: () => navigation.navigate('QuestionSet', { kind: 'review' }),
    }),
    mistakes: ({ count }) => ({
      icon: 'refresh',
      title: t('practice.mistakes.title'),
      reason: t('practice.mistakes.open', { count }),
      open: () => navigation.navigate('Mistakes'),
    }),
    module: () => ({
      icon: 'timer',
      title: t('exam.kinds.module.title'),
      reason: t('plan.reason.module'),
      open: opening('Test', { kind: 'module' }),
    }),
  };
  return (task) => kinds[task.kind](task);
}
