import { StyleSheet, Text, View, useWindowDimensions } from 'react-native';

import { textStyles } from '@/theme';
import { splitWords } from '@/typeset/splitProse';

import { MathWord } from './MathWord';
import { useSpoken } from './spoken';
import { useTypesetter } from './typesetter';

/** In ems, for the body font. It only sizes boxes; alignment uses each font's real baseline. */
const BASELINE_BELOW_MIDDLE = 0.4;

/**
 * Phones set a view inside Text off the baseline, so a sentence with math is a wrapping row of
 * words, which a screen reader hears as one.
 */
export function MathParagraph({ text, variant, color, bold, centered, style, ...props }) {
  const typesetter = useTypesetter();
  const spoken = useSpoken();
  const { width, fontScale } = useWindowDimensions();
  const textStyle = [variants[variant], { color }];
  const { fontSize, lineHeight } = textStyles[variant];
  const ascent = Math.floor((lineHeight / 2 + BASELINE_BELOW_MIDDLE * fontSize) * fontScale);
  const setting = { em: fontSize * fontScale, ascent, color, bold, textStyle };

  const words = splitWords(text).map(({ before, tex, after }, index, all) => {
    const formula = tex && typesetter?.tryTypeset(tex);
    if (!formula) {
      return (
        <Text key={index} style={all[index + 1]?.tex ? [textStyle, styles.beforeMath] : textStyle}>
          {before + tex + after}
        </Text>
      );
    }
    // The key makes a formula measure its room again whenever that may have changed.
    const key = [index, tex, width, fontScale].join();
    return <MathWord key={key} before={before} formula={formula} after={after} {...setting} />;
  });

  return (
    <View
      accessible
      role="group"
      aria-label={spoken(text)}
      style={[styles.words, centered && styles.centered, !typesetter && styles.waiting, style]}
      {...props}
    >
      {words}
    </View>
  );
}

const variants = StyleSheet.create(textStyles);

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', maxWidth: '100%' },
  centered: { justifyContent: 'center' },
  // The text font's spaces are too narrow to set a formula apart.
  beforeMath: { marginEnd: 2 },
  waiting: { opacity: 0 },
});
