import { StyleSheet, View } from 'react-native';

import { AppText, Button, ScreenBody, ScreenFooter } from '@/Components/Common';
import { Figure } from '@/Components/Figure';
import { LanguageTools } from '@/Components/Language/LanguageTools';
import { Prose } from '@/Components/Math';
import { useReaderFocus } from '@/hooks/useReaderFocus';
import { useOpenLesson } from '@/hooks/useWithCourse';
import { useTranslation } from '@/i18n';
import { colors, space } from '@/theme';

export function StoryStep({ lesson, title, onDone }) {
  const { t } = useTranslation();
  const openLesson = useOpenLesson();
  const heading = useReaderFocus();

  return (
    <>
      <ScreenBody>
        <AppText ref={heading} role="heading" variant="section">
          {title}
        </AppText>
        <Figure figure={lesson.story.picture} />
        <Prose text={lesson.story.text} variant="prompt" />
        <LanguageTools prose={lesson.story.text} />
        {lesson.needs.length > 0 && (
          <View style={styles.needs}>
            <AppText variant="eyebrow" color={colors.softInk}>
              {t('lesson.buildsOn')}
            </AppText>
            <View style={styles.links}>
              {lesson.needs.map((id) => (
                <Button
                  key={id}
                  compact
                  tone="plain"
                  title={t(`course.lessons.${id}`)}
                  onPress={() => openLesson(id)}
                  style={styles.link}
                />
              ))}
            </View>
          </View>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button title={t('lesson.showMe')} onPress={onDone} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  needs: { gap: space.sm, marginTop: space.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  link: { flexShrink: 1 },
});
