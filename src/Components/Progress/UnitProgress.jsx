import { useNavigation } from '@react-navigation/native';

import { Section } from '@/Components/Common';
import { useCourse } from '@/hooks/useCourse';
import { useTranslation } from '@/i18n';
import { unitProgress } from '@/rules/units';

import { BarRow } from './BarRow';

export function UnitProgress({ doneLessonIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { catalogue } = useCourse();

  return (
    <Section title={t('progress.units.title')}>
      {unitProgress(catalogue, doneLessonIds).map(({ id, titleKey, lessons, done, share }) => {
        const title = t(titleKey);
        const counts = { done, count: lessons.length };
        const detail = t(done ? 'progress.units.done' : 'progress.units.ready', counts);
        return (
          <BarRow
            key={id}
            label={t('common.titleAndDetail', { title, detail })}
            title={title}
            detail={detail}
            share={done ? share : undefined}
            gradient={share === 1 ? 'green' : 'rust'}
            onPress={() => navigation.navigate('Unit', { unitId: id })}
          />
        );
      })}
    </Section>
  );
}
