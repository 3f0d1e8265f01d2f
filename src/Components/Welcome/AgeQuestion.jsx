import { StyleSheet, View } from 'react-native';

import { AppText, Notice, SegmentedControl } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { space } from '@/theme';

/** `oldEnough` is undefined until the student has answered. */
export function AgeQuestion({ oldEnough, onChange, required }) {
  const { t } = useTranslation();
  const options = [
    { value: true, title: t('welcome.age.yes') },
    { value: false, title: t('welcome.age.no') },
  ];

  return (
    <View style={styles.question}>
      <AppText variant="supportBold">{t('welcome.age.question')}</AppText>
      <SegmentedControl
        label={t('welcome.age.question')}
        options={options}
        value={oldEnough}
        onChange={onChange}
      />
      {oldEnough === false && <Notice tone="accent" text={t('welcome.age.tooYoung')} />}
      {oldEnough === undefined && required && <Notice text={t('welcome.age.required')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.sm },
});
