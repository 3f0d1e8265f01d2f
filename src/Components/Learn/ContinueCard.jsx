import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, Key } from '@/Components/Common';
import { useOpenLesson } from '@/hooks/useWithCourse';
import { useTranslation } from '@/i18n';
import { lessonToContinue } from '@/rules/units';
import { colors, radii, space } from '@/theme';

export function ContinueCard({ lessons, history }) {
  const { t } = useTranslation();
  const openLesson = useOpenLesson();
  const lesson = lessonToContinue(lessons, history);
  if (!lesson) return null;

  const paused = history.some((entry) => entry.lessonId === lesson.id && entry.paused);
  const freshStart = history.length === 0 ? 'learn.startHere' : 'learn.upNext';
  const action = t(paused ? 'learn.continueLesson' : freshStart);
  const title = t(lesson.titleKey);

  return (
    <Key
      label={t('learn.continueLabel', { action, title })}
      tone="rust"
      radius={radii.card}
      onPress={() => openLesson(lesson.id)}
      faceStyle={styles.face}
    >
      <View style={styles.words}>
        <AppText variant="eyebrow" color={colors.rustTint}>
          {action}
        </AppText>
        <AppText variant="title" color={colors.white}>
          {title}
        </AppText>
      </View>
      <IconTile round icon="play" size={48} />
    </Key>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', gap: space.md, padding: space.lg },
  words: { flex: 1, gap: 2 },
});
