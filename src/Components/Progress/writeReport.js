const listOr = (none, heading, items) =>
  items.length > 0 ? [heading, ...items.map((item) => `• ${item}`)] : [none];

/** The report as plain text, which reads the same in a message, a mail or a note. */
export function writeReport(report, { t, formatDuration, formatDay, formatScore, nameDay }) {
  const describeTest = (test) =>
    t('exam.tab.resultLabel', {
      title: t(`exam.kinds.${test.kind}.title`),
      score: formatScore(test),
      detail: t('exam.tab.resultDetail', { ...test, date: formatDay(test.startedAt) }),
    });
  const describeSkill = ({ skillId, rating, correct, answered }) =>
    t('plan.report.skill', {
      title: t(`course.skills.${skillId}`),
      rating: t(`plan.mastery.${rating}`),
      accuracy: t('practice.accuracy', { correct, answered }),
    });

  const title = t('plan.report.title', { username: report.username });
  const paragraphs = [
    [title, `${t('common.appName')} · ${nameDay(report.today)}`],
    [
      t('progress.units.done', { done: report.lessonsDone, count: report.lessonCount }),
      t('plan.report.week', { time: formatDuration(report.weekSeconds) }),
      report.testDate && t('plan.report.testDate', { date: nameDay(report.testDate) }),
    ],
    listOr(t('plan.report.noTests'), t('plan.report.tests'), report.tests.map(describeTest)),
    listOr(t('plan.report.noWeakest'), t('plan.report.weakest'), report.weakest.map(describeSkill)),
    [t('plan.report.mistakes', { total: report.openMistakes })],
  ];
  const message = paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
  return { title, message };
}
