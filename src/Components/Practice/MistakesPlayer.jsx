import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Screen } from '@/Components/Common';
import { ResultScreen } from '@/Components/Study/ResultScreen';
import { StudyHeader } from '@/Components/Study/StudyHeader';
import { StudyScreen } from '@/Components/Study/StudyScreen';
import { useOpened } from '@/hooks/useOpened';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { CLEARED_PER_ROUND, queueAfter } from '@/rules/mistakes';
import { XP } from '@/rules/xp';

import { MistakeQuestion } from './MistakeQuestion';

export function MistakesPlayer({ mistakes, onAgain }) {
  const { t } = useTranslation();
  const [sessionId] = useState(useServices().newId);
  const [queue, setQueue] = useState(mistakes);
  const goal = Math.min(CLEARED_PER_ROUND, mistakes.length);
  const cleared = mistakes.length - queue.length;
  const [mistake] = queue;

  if (cleared === goal) return <Summary cleared={cleared} onAgain={onAgain} />;
  return (
    <StudyScreen>
      <StudyHeader
        withTools
        title={t('practice.mistakes.place', { cleared, goal })}
        share={cleared / goal}
      />
      <MistakeQuestion
        key={`${mistake.questionId} ${mistake.timesPractised}`}
        mistake={mistake}
        sessionId={sessionId}
        onDone={(correct) => setQueue(queueAfter(queue, correct))}
      />
    </StudyScreen>
  );
}

function Summary({ cleared, onAgain }) {
  const { t, formatNumber } = useTranslation();
  const navigation = useNavigation();
  // A question tried after a miss may have opened a mistake that this sitting never queued.
  const { opened: open, error } = useOpened(({ practice }) => practice.openMistakes());
  if (error) throw error;
  if (!open) return <Screen />;
  const left = open.length;

  return (
    <ResultScreen
      title={t(left ? 'practice.mistakes.roundDone' : 'practice.mistakes.allDone')}
      message={
        left ? t('practice.mistakes.open', { count: left }) : t('practice.mistakes.noneLeft')
      }
      stats={[
        { value: formatNumber(cleared), label: t('practice.mistakes.cleared') },
        {
          value: t('rewards.gain', { xp: cleared * XP.mistakeCleared }),
          label: t('rewards.xpEarned'),
        },
      ]}
      actions={
        <>
          {left > 0 && <Button title={t('practice.mistakes.keepGoing')} onPress={onAgain} />}
          <Button
            tone={left ? 'cream' : 'rust'}
            title={t('common.done')}
            onPress={navigation.goBack}
          />
        </>
      }
    />
  );
}
