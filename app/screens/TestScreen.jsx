import { useState } from 'react';

import { GradedTest } from '@/Components/Exam/GradedTest';
import { ExamPlayer } from '@/Components/Exam/Sitting/ExamPlayer';
import { TestIntro } from '@/Components/Exam/TestIntro';
import { useActiveTest } from '@/hooks/useActiveTest';
import { testIdOf } from '@/rules/testSession';

/** One test from start to result. With no `testId` it is the one under way, or a new `kind`. */
export function TestScreen({ route: { params } }) {
  const activeId = useActiveTest(testIdOf);
  const [testId, setTestId] = useState(params.testId);
  if (!testId && activeId) setTestId(activeId);

  if (!testId) return <TestIntro kind={params.kind} />;
  return testId === activeId ? <ExamPlayer /> : <GradedTest testId={testId} />;
}
