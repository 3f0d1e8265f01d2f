import { Screen } from '@/Components/Common';
import { LessonPlayer } from '@/Components/Lesson/LessonPlayer';
import { Trouble } from '@/Components/Navigation/Trouble';
import { useOpened } from '@/hooks/useOpened';

export function LessonScreen({ navigation, route }) {
  const { opened, error, reopen } = useOpened(({ lessons }) => lessons.open(route.params.lessonId));

  if (error) return <Trouble reason="lesson" onRetry={reopen} onBack={navigation.goBack} />;
  return opened ? <LessonPlayer opened={opened} /> : <Screen />;
}
