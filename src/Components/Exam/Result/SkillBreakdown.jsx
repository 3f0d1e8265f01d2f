import { useState } from 'react';

import { Button, Section } from '@/Components/Common';
import { BarRow } from '@/Components/Progress/BarRow';
import { useStartDrill } from '@/hooks/useWithCourse';
import { useTranslation } from '@/i18n';

const SHOWN_AT_FIRST = 3;

export function SkillBreakdown({ skills }) {
  const { t } = useTranslation();
  const startDrill = useStartDrill();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);

  return (
    <Section title={t('exam.result.skills')} note={t('exam.result.skillsNote')}>
      {skills.slice(0, shown).map(({ skillId, correct, total }) => {
        const title = t(`course.skills.${skillId}`);
        const detail = t('common.outOf', { part: correct, whole: total });
        return (
          <BarRow
            key={skillId}
            title={title}
            detail={detail}
            label={t('common.titleAndDetail', { title, detail })}
            share={correct / total}
            gradient="green"
            onPress={() => startDrill(skillId)}
          />
        );
      })}
      {shown < skills.length && (
        <Button
          compact
          tone="cream"
          icon="chevron-down"
          title={t('exam.result.allSkills')}
          onPress={() => setShown(skills.length)}
        />
      )}
    </Section>
  );
}
