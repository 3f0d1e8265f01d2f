import { StyleSheet, View } from 'react-native';

import { Notice, Pill, ScreenBody, Section } from '@/Components/Common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import { isAnswered } from '@/rules/testSession';
import { space } from '@/theme';

import { QuestionChips } from './QuestionChips';

export function ReviewPage({ session, onOpenQuestion }) {
  const { t } = useTranslation();
  const answered = session.items.filter(isAnswered).length;
  const blank = session.items.length - answered;
  useAnnouncement(t('exam.check.title'));

  return (
    <ScreenBody contentStyle={styles.body}>
      <Section title={t('exam.check.title')} note={t('exam.check.note')}>
        <View style={styles.wrapping}>
          <Pill tone="blue" text={t('exam.check.answered', { number: answered })} />
          <Pill tone="plain" text={t('exam.check.blank', { number: blank })} />
          <Pill
            tone="accent"
            icon="flag"
            text={t('exam.check.flagged', { number: session.flagged.length })}
          />
        </View>
        <View style={styles.wrapping}>
          <QuestionChips session={session} onPress={onOpenQuestion} />
        </View>
      </Section>
      {blank > 0 && <Notice tone="cream" text={t('exam.check.guess', { count: blank })} />}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: space.xs },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
