import { useTranslation } from '@/i18n';

/** The translator, with the wordings that the test screens share. */
export function useTestWords() {
  const translation = useTranslation();
  const { t, formatNumber, formatPercent, formatDate } = translation;

  return {
    ...translation,
    formatClock: (seconds) =>
      t('exam.clock', {
        minutes: Math.floor(seconds / 60),
        seconds: formatNumber(seconds % 60).padStart(2, formatNumber(0)),
      }),
    formatDay: (instant) => formatDate(new Date(instant), { month: 'short', day: 'numeric' }),
    formatScore: ({ range, correct, total }) =>
      range ? t('exam.range', range) : formatPercent(correct / total),
    nameQuestion: ({ module, number }) =>
      t(module ? 'exam.moduleQuestion' : 'exam.question', { module, number }),
  };
}
