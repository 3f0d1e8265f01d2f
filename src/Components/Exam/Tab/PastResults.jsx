import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Key, Section } from '@/Components/Common';
import { colors, lips, space } from '@/theme';

import { useTestWords } from '../useTestWords';
import { RangeChart } from './RangeChart';

const PAGE = 10;

function ResultRow({ result }) {
  const { t, formatDay, formatScore } = useTestWords();
  const navigation = useNavigation();
  const { id, kind, startedAt, correct, total, timeFactor } = result;
  const words = {
    title: t(`exam.kinds.${kind}.title`),
    detail: t('exam.tab.resultDetail', { date: formatDay(startedAt), correct, total }),
    score: formatScore(result),
  };

  return (
    <Key
      label={t('exam.tab.resultLabel', words)}
      lip={lips.small}
      onPress={() => navigation.navigate('Test', { testId: id })}
      faceStyle={styles.face}
    >
      <View style={styles.words}>
        <AppText variant="label">{words.title}</AppText>
        <AppText variant="support" color={colors.softInk}>
          {words.detail}
        </AppText>
        {timeFactor > 1 && (
          <AppText variant="caption" color={colors.softInk}>
            {t('exam.result.extendedTime', { factor: timeFactor })}
          </AppText>
        )}
      </View>
      <AppText variant="header" color={colors.rust}>
        {words.score}
      </AppText>
    </Key>
  );
}

export function PastResults({ results }) {
  const { t } = useTestWords();
  const [shown, setShown] = useState(PAGE);
  const withRanges = results.filter(({ range }) => range);

  return (
    <Section title={t('exam.tab.results')} note={results.length === 0 && t('exam.tab.noResults')}>
      {withRanges.length > 0 && <RangeChart results={withRanges} />}
      {results.slice(0, shown).map((result) => (
        <ResultRow key={result.id} result={result} />
      ))}
      {shown < results.length && (
        <Button
          compact
          tone="cream"
          title={t('exam.tab.more')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', gap: space.sm, padding: space.md },
  words: { flex: 1 },
});
