import { useNavigation } from '@react-navigation/native';

import { LinkCard } from '@/Components/Common';
import { useWithCourse } from '@/hooks/useWithCourse';
import { useTranslation } from '@/i18n';

import { KIND_ICONS, describeSize } from '../kinds';

/** The three kinds of test, under any section that is waiting at its break. */
export function TestPicker({ waiting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withCourse = useWithCourse();

  return (
    <>
      {waiting.map(({ id }) => (
        <LinkCard
          key={id}
          icon="cafe"
          tone="feature"
          title={t('exam.tab.atBreak')}
          detail={t('exam.tab.atBreakDetail')}
          onPress={() => navigation.navigate('Test', { testId: id })}
        />
      ))}
      {Object.entries(KIND_ICONS).map(([kind, icon]) => (
        <LinkCard
          key={kind}
          icon={icon}
          title={t(`exam.kinds.${kind}.title`)}
          detail={describeSize(t, kind, 1)}
          onPress={() => withCourse(() => navigation.navigate('Test', { kind }))}
        />
      ))}
    </>
  );
}
