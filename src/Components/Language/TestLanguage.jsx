import { StyleSheet, View } from 'react-native';

import { AppText, Notice, SegmentedControl } from '@/Components/Common';
import { useAction } from '@/hooks/useAction';
import { useCourse, useTestsInEnglish } from '@/hooks/useCourse';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { ENGLISH, languageOf } from '@/i18n/languages';
import { colors, space } from '@/theme';

/** Whether tests are taken in English. There is no choice to make while the course is in English. */
export function TestLanguage() {
  const { t } = useTranslation();
  const { language } = useCourse();
  const isInEnglish = useTestsInEnglish();
  const save = useAction(useServices().language.setTestsInEnglish);
  if (language === ENGLISH) return null;

  const options = [
    { value: false, title: languageOf(language).ownName },
    { value: true, title: t('language.english.name') },
  ];
  return (
    <View style={styles.choice}>
      <AppText variant="label">{t('language.test.label')}</AppText>
      <SegmentedControl
        label={t('language.test.label')}
        options={options}
        value={isInEnglish}
        onChange={save.run}
      />
      <AppText variant="support" color={colors.softInk}>
        {t('language.test.help')}
      </AppText>
      {save.error && <Notice text={t('common.saveFailed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.sm },
});
