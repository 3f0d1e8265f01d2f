import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppText, Button, Section, SegmentedControl } from '@/Components/Common';
import { SkillRow } from '@/Components/Practice/SkillRow';
import { useCourse } from '@/hooks/useCourse';
import { useStored } from '@/hooks/useStored';
import { useStartDrill } from '@/hooks/useWithCourse';
import { useTranslation } from '@/i18n';
import { colors } from '@/theme';

import { LessonMastery } from './LessonMastery';

export function SkillAccuracy({ totals }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startDrill = useStartDrill();
  const ratings = useStored('skillRatings', ({ advice }) => advice.skillRatings());
  const [byLesson, setByLesson] = useState(false);
  const rows = useCourse()
    .catalogue.skills.map((skill) => ({
      skill,
      total: totals.find(({ skillId }) => skillId === skill.id),
    }))
    .filter(({ total }) => total);

  if (rows.length === 0) {
    return (
      <Section title={t('progress.skills.title')} note={t('progress.skills.none')}>
        <Button
          compact
          tone="plain"
          icon="barbell-outline"
          title={t('progress.skills.pickDrill')}
          onPress={() => navigation.navigate('Practice')}
        />
      </Section>
    );
  }
  return (
    <Section title={t('progress.skills.title')} note={t('plan.mastery.about')}>
      <SegmentedControl
        label={t('progress.skills.title')}
        options={[
          { value: false, title: t('plan.mastery.bySkill') },
          { value: true, title: t('plan.mastery.byLesson') },
        ]}
        value={byLesson}
        onChange={setByLesson}
      />
      <AppText variant="support" color={colors.softInk}>
        {t(byLesson ? 'plan.mastery.lessonNote' : 'progress.skills.note')}
      </AppText>
      {byLesson ? (
        <LessonMastery />
      ) : (
        rows.map(({ skill, total }) => (
          <SkillRow
            key={skill.id}
            skill={skill}
            total={total}
            rating={ratings?.[skill.id]}
            onPress={() => startDrill(skill.id)}
          />
        ))
      )}
    </Section>
  );
}
