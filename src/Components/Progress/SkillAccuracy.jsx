import { useNavigation } from '@react-navigation/native';

import { Button, Section } from '@/Components/Common';
import { SkillRow } from '@/Components/Practice/SkillRow';
import { useCourse } from '@/hooks/useCourse';
import { useStartDrill } from '@/hooks/useWithCourse';
import { useTranslation } from '@/i18n';

export function SkillAccuracy({ totals }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startDrill = useStartDrill();
  const rows = useCourse()
    .catalogue.skills.map((skill) => ({
      skill,
      total: totals.find(({ skillId }) => skillId === skill.id),
    }))
    .filter(({ total }) => total);

  return (
    <Section
      title={t('progress.skills.title')}
      note={t(rows.length > 0 ? 'progress.skills.note' : 'progress.skills.none')}
    >
      {rows.map(({ skill, total }) => (
        <SkillRow key={skill.id} skill={skill} total={total} onPress={() => startDrill(skill.id)} />
      ))}
      {rows.length === 0 && (
        <Button
          compact
          tone="plain"
          icon="barbell-outline"
          title={t('progress.skills.pickDrill')}
          onPress={() => navigation.navigate('Practice')}
        />
      )}
    </Section>
  );
}
