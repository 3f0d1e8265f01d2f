import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, Icon } from '@/Components/Common';
import { ResultScreen } from '@/Components/Study/ResultScreen';
import { TaskList } from '@/Components/Today/TaskList';
import { useStored } from '@/hooks/useStored';
import { useTranslation } from '@/i18n';
import { strengthsIn } from '@/rules/advice/levelCheck';
import { colors, space } from '@/theme';

/** No score is shown: the check is built so that everyone misses about half. */
export function CheckResult({ results }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lessons = useStored('firstLessons', ({ advice }) => advice.firstLessons());
  const strengths = strengthsIn(results);

  return (
    <ResultScreen
      title={t('plan.check.finished')}
      message={t(strengths.length > 0 ? 'plan.check.withStrengths' : 'plan.check.fromScratch')}
      actions={<Button tone="cream" title={t('common.done')} onPress={navigation.goBack} />}
    >
      {strengths.length > 0 && (
        <Card tone="right" style={styles.strengths}>
          <AppText role="heading" variant="header" color={colors.greenDark}>
            {t('plan.check.strengths')}
          </AppText>
          {strengths.map((skillId) => (
            <View key={skillId} style={styles.strength}>
              <Icon name="checkmark-circle" size={20} color={colors.green} />
              <AppText variant="supportBold" style={styles.name}>
                {t(`course.skills.${skillId}`)}
              </AppText>
            </View>
          ))}
        </Card>
      )}
      {lessons?.length !== 0 && (
        <>
          <AppText role="heading" variant="header">
            {t('plan.check.lessons')}
          </AppText>
          <TaskList tasks={lessons} isFirstVisit />
        </>
      )}
      {results.some(({ correct, skipped }) => !correct && !skipped) && (
        <AppText variant="support" color={colors.softInk}>
          {t('plan.check.missed')}
        </AppText>
      )}
    </ResultScreen>
  );
}

const styles = StyleSheet.create({
  strengths: { gap: space.sm },
  strength: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
});
