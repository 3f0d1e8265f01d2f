import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/Components/Common';
import { SaveFailure } from '@/Components/Study/SaveFailure';
import { StudyScreen } from '@/Components/Study/StudyScreen';
import { useAction } from '@/hooks/useAction';
import { useActiveTest } from '@/hooks/useActiveTest';
import { useShortScreen } from '@/hooks/useRoom';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { WARNING_SECONDS, isAnswered, secondsLeft } from '@/rules/testSession';
import { useCalculatorStore } from '@/stores/useCalculatorStore';
import { colors, space } from '@/theme';

import { ExamFooter, Stepper } from '../ExamFooter';
import { ExamHeader } from './ExamHeader';
import { ExamQuestion } from './ExamQuestion';
import { LeaveGuard } from './LeaveGuard';
import { NavigatorStrip } from './NavigatorStrip';
import { ReviewPage } from './ReviewPage';
import { TimeWarning } from './TimeWarning';

// Only the countdown redraws as the clock runs.
const withoutClock = ({ elapsedMs, clockShiftMs, timesMs, ...session }) => session;
const hasCrossOuts = ({ crossedOut }) => crossedOut.length > 0;

export function ExamPlayer() {
  const { t } = useTranslation();
  const { tests } = useServices();
  const submit = useAction(tests.submit);
  const session = useActiveTest(useShallow(withoutClock));
  const isNearlyOver = useActiveTest((current) => secondsLeft(current) <= WARNING_SECONDS);
  const saveFailed = useStore(tests.store, (state) => state.saveFailed);
  const calculatorIsOpen = useCalculatorStore((state) => state.isOpen);
  const hasRoomForStrip = !useShortScreen() && !calculatorIsOpen;
  const [isReviewing, setReviewing] = useState(false);
  const [isCrossingOut, setCrossingOut] = useState(session.items.some(hasCrossOuts));
  const { position, items } = session;

  const review = () => setReviewing(true);
  function openQuestion(index) {
    tests.goTo(index);
    setReviewing(false);
  }

  const actions = isReviewing ? (
    // Submit is not where Next was, so one tap too many cannot end the test.
    <>
      <Button
        tone="green"
        haptic="medium"
        title={t('exam.check.submit')}
        busy={submit.pending}
        onPress={submit.run}
      />
      <Button tone="plain" title={t('exam.check.back')} onPress={() => setReviewing(false)} />
    </>
  ) : (
    <Stepper
      isFirst={position === 0}
      onPrevious={() => openQuestion(position - 1)}
      onNext={position === items.length - 1 ? review : () => openQuestion(position + 1)}
    >
      <Button
        tone="plain"
        title={t('exam.sitting.review')}
        onPress={review}
        style={styles.review}
      />
    </Stepper>
  );

  return (
    <StudyScreen style={styles.screen}>
      <ExamHeader />
      <View style={styles.page}>
        {saveFailed && <SaveFailure style={styles.failure} />}
        {isReviewing ? (
          <ReviewPage session={session} onOpenQuestion={openQuestion} />
        ) : (
          <ExamQuestion
            session={session}
            isCrossingOut={isCrossingOut}
            onToggleCrossingOut={() => setCrossingOut(!isCrossingOut)}
          />
        )}
        {isNearlyOver && <TimeWarning />}
      </View>
      {hasRoomForStrip && !isReviewing && <NavigatorStrip session={session} onPress={tests.goTo} />}
      <ExamFooter>{actions}</ExamFooter>
      <LeaveGuard isBlank={!items.some(isAnswered)} />
    </StudyScreen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.white },
  page: { flex: 1, backgroundColor: colors.page },
  failure: { margin: space.sm },
  review: { maxWidth: '42%' },
});
