import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, ScreenBody } from '@/Components/Common';
import { useCourse } from '@/hooks/useCourse';
import { useOpenLesson } from '@/hooks/useWithCourse';
import { useTranslation } from '@/i18n';
import { lessonToContinue } from '@/rules/units';
import { colors, radii, space } from '@/theme';

import { LessonPath, useRowHeight } from './LessonPath';

/** A unit's lessons, grouped by skill, opened at the one to take next. */
export const UnitPath = memo(function UnitPath({ unitId, history }) {
  const { t } = useTranslation();
  const course = useCourse();
  const openLesson = useOpenLesson();
  const rowHeight = useRowHeight();
  const scroller = useRef(null);
  const hasScrolled = useRef(false);

  function revealNext(stops, { nativeEvent }) {
    const index = stops.findIndex((stop) => stop.isNext);
    if (index < 0 || hasScrolled.current) return;
    hasScrolled.current = true;
    const y = nativeEvent.layout.y + Math.max(0, index - 1) * rowHeight - space.lg;
    scroller.current.scrollTo({ y, animated: false });
  }

  return (
    <ScreenBody ref={scroller}>
      {groupStops(course, unitId, history).map(({ skill, stops }) => (
        <View key={skill.id} onLayout={(event) => revealNext(stops, event)}>
          <Card tone="cream" style={styles.skill}>
            <AppText role="heading" variant="header" style={styles.skillName}>
              {t(skill.nameKey)}
            </AppText>
            <AppText variant="supportBold" color={colors.softInk}>
              {t('common.outOf', {
                part: stops.filter((stop) => stop.status === 'done').length,
                whole: stops.length,
              })}
            </AppText>
          </Card>
          <LessonPath stops={stops} onOpen={openLesson} />
        </View>
      ))}
    </ScreenBody>
  );
});

function groupStops(course, unitId, history) {
  const lessons = course.catalogue.lessons.filter((lesson) => lesson.unitId === unitId);
  const next = lessonToContinue(lessons, history);
  const stops = lessons.map((lesson, index) => ({
    ...lesson,
    number: index + 1,
    status: history.find(({ lessonId }) => lessonId === lesson.id)?.status ?? 'notStarted',
    isNext: lesson === next,
    onDevice: course.hasLesson(lesson.id),
  }));

  return course.catalogue.skills
    .map((skill) => ({ skill, stops: stops.filter((stop) => stop.skillId === skill.id) }))
    .filter((group) => group.stops.length > 0);
}

const styles = StyleSheet.create({
  skill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
    borderRadius: radii.prompt,
  },
  skillName: { flex: 1 },
});
