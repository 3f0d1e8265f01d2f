import { StyleSheet, Text, useWindowDimensions } from 'react-native';

import { Direction, variantStyle } from '@/Components/Common';
import { directionOfText } from '@/i18n/bidi';
import { textStyleFor } from '@/theme';
import { splitRightToLeftWords } from '@/typeset/rightToLeftWords';
import { splitWords } from '@/typeset/splitProse';

import { LeftToRightRun } from './LeftToRightRun';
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
  const textStyle = [variantStyle(variant, text), { color }];
  const { fontSize, lineHeight } = textStyleFor(variant, text);
  const ascent = Math.floor((lineHeight / 2 + BASELINE_BELOW_MIDDLE * fontSize) * fontScale);
  const setting = { em: fontSize * fontScale, ascent, color, bold, textStyle };

  const direction = directionOfText(text);
  const words = direction === 'rtl' ? splitRightToLeftWords(text) : splitWords(text);

  function renderWord({ before, tex, run, after }, index, all) {
    if (run) {
      return (
        <LeftToRightRun key={index} before={before} after={after} textStyle={textStyle}>
          {run.map(renderWord)}
        </LeftToRightRun>
      );
    }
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
  }

  return (
    <Direction
      direction={direction}
      accessible
      role="group"
      aria-label={spoken(text)}
      style={[styles.words, centered && styles.centered, !typesetter && styles.waiting, style]}
      {...props}
    >
      {words.map(renderWord)}
    </Direction>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', maxWidth: '100%' },
  centered: { justifyContent: 'center' },
  // The text font's spaces are too narrow to set a formula apart.
  beforeMath: { marginEnd: 2 },
  waiting: { opacity: 0 },
});
