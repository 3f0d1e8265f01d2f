import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkCard, Section, SegmentedControl } from '@/Components/Common';
import { UNIT_ICONS } from '@/Components/Learn/unitIcons';
import { useCourse } from '@/hooks/useCourse';
import { useStored } from '@/hooks/useStored';
import { useStartDrill } from '@/hooks/useWithCourse';
import { useTranslation } from '@/i18n';
import { space } from '@/theme';

import { SkillRow } from './SkillRow';

export function DrillPicker() {
  const { t } = useTranslation();
  const { units, skills } = useCourse().catalogue;
  const totals = useStored('skillTotals', ({ progress }) => progress.skillTotals()) ?? [];
  const startDrill = useStartDrill();
  const [hardOnly, setHardOnly] = useState(false);
  const [openUnitId, setOpenUnitId] = useState(null);

  return (
    <Section
      title={t('practice.drill.title')}
      note={t(hardOnly ? 'practice.drill.aboutHard' : 'practice.drill.about')}
    >
      <SegmentedControl
        label={t('practice.drill.difficulty')}
        options={[
          { value: false, title: t('practice.drill.adaptive') },
          { value: true, title: t('practice.drill.hardOnly') },
        ]}
        value={hardOnly}
        onChange={setHardOnly}
      />
      {units.map((unit) => (
        <Fragment key={unit.id}>
          <LinkCard
            icon={UNIT_ICONS[unit.id]}
            title={t(unit.titleKey)}
            detail={t('practice.drill.skills', { count: unit.skillIds.length })}
            expanded={unit.id === openUnitId}
            onPress={() => setOpenUnitId(unit.id === openUnitId ? null : unit.id)}
          />
          {unit.id === openUnitId && (
            <View style={styles.skills}>
              {skills
                .filter((skill) => skill.unitId === unit.id)
                .map((skill) => (
                  <SkillRow
                    key={skill.id}
                    skill={skill}
                    total={totals.find(({ skillId }) => skillId === skill.id)}
                    onPress={() => startDrill(skill.id, hardOnly)}
                  />
                ))}
            </View>
          )}
        </Fragment>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  skills: { gap: space.sm, marginStart: space.lg },
});
