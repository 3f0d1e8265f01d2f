import { StyleSheet, View } from 'react-native';

import { EnglishNote } from '@/Components/Language/EnglishNote';
import { useEnglishHelp } from '@/Components/Language/useEnglishHelp';
import { Prose } from '@/Components/Math';
import { colors, space } from '@/theme';

const stringsIn = (data) =>
  typeof data === 'string' ? [data] : Object.values(data ?? {}).flatMap(stringsIn);

/** A figure has no room for two languages, so the English of its words is listed under it. */
export function FigureWords({ figure }) {
  const { shownEnglish } = useEnglishHelp();
  if (shownEnglish.size === 0) return null;
  const { description, goal, ...drawn } = figure;
  const texts = [...new Set(stringsIn(drawn))].filter((text) => shownEnglish.has(text));
  if (texts.length === 0) return null;

  return (
    <EnglishNote>
      {texts.map((text) => (
        <View key={text} style={styles.pair}>
          <Prose alone text={text} variant="supportBold" />
          <Prose alone text={shownEnglish.get(text)} variant="support" color={colors.softInk} />
        </View>
      ))}
    </EnglishNote>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
