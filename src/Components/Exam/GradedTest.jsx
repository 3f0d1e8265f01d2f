import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { Screen } from '@/Components/Common';
import { Trouble } from '@/Components/Navigation/Trouble';
import { useOpened } from '@/hooks/useOpened';

import { TestResult } from './Result/TestResult';
import { SectionBreak } from './SectionBreak';

/** A test whose clock is not running: its result, or the break between its modules. */
export function GradedTest({ testId }) {
  const navigation = useNavigation();
  const { opened: result, error, reopen } = useOpened(({ tests }) => tests.result(testId));
  const wasDiscarded = result === null;

  useEffect(() => {
    if (wasDiscarded) navigation.goBack();
  }, [wasDiscarded, navigation]);

  if (error) return <Trouble reason="screen" onRetry={reopen} onBack={navigation.goBack} />;
  if (!result) return <Screen />;
  return result.atBreak ? (
    <SectionBreak result={result} onStopped={reopen} />
  ) : (
    <TestResult result={result} />
  );
}
