import { Fragment, useState } from 'react';

import { AppText, Section, SegmentedControl } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { ANSWER_FILTERS } from '@/rules/testResult';
import { colors } from '@/theme';

import { AnswerCard } from './AnswerCard';

export function AnswerList({ result }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const answers = result.answers.filter(ANSWER_FILTERS[filter]);
  const options = Object.keys(ANSWER_FILTERS).map((value) => ({
    value,
    title: t(`exam.result.filter.${value}`),
  }));

  return (
    <Section title={t('exam.result.questions')} note={t('exam.result.questionsNote')}>
      <SegmentedControl
        label={t('exam.result.questions')}
        options={options}
        value={filter}
        onChange={setFilter}
      />
      {answers.map((answer, index) => (
        <Fragment key={answer.questionId}>
          {answer.module && answer.module !== answers[index - 1]?.module && (
            <AppText role="heading" variant="eyebrow" color={colors.softInk}>
              {t('exam.moduleOfTwo', { module: answer.module })}
            </AppText>
          )}
          <AnswerCard answer={answer} testId={result.id} filter={filter} index={index} />
        </Fragment>
      ))}
      {answers.length === 0 && (
        <AppText color={colors.softInk} centered>
          {t(`exam.result.noneMatch.${filter}`)}
        </AppText>
      )}
    </Section>
  );
}
