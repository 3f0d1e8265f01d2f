import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { breakFormula } from '@/typeset/lines';

import { ALWAYS_FITS, Glyphs, boxOf } from './Glyphs';

const SPACE_EMS = 0.25;
const CLEARANCE = 2;

/**
 * A formula in a sentence, with the text that clings to it. It moves to the next line whole.
 * Only when it is wider than a line does it become several boxes of the paragraph.
 */
export function MathWord({ before, formula, after, em, ascent, color, bold, textStyle }) {
  const [room, setRoom] = useState(Infinity);
  const fullWidth = boxOf(formula, em).width;
  const lines = breakFormula(formula, room / em);
  const size = Math.min(em, ...lines.map((line) => room / line.width));

  const measure = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0 && layout.width < fullWidth - 1) setRoom(layout.width);
  };
  const mayNotFit = fullWidth > ALWAYS_FITS && room === Infinity;

  return lines.map((line, index) => {
    const { width, above, below } = boxOf(line, size);
    const height = Math.max(above + CLEARANCE, ascent);
    const lead = index === 0 ? before : '';
    const tail = index === lines.length - 1 ? after : ' ';
    const margins = {
      marginEnd: tail === ' ' ? SPACE_EMS * em : 0,
      marginBottom: below + CLEARANCE,
    };

    // The box ends at the formula's baseline, which is where layout takes a box's baseline to be.
    // It is never shorter than the text, or phones measure a word's line too tall.
    const box = (
      <View
        key={index}
        onLayout={mayNotFit ? measure : undefined}
        style={[styles.box, { width, height, ...margins }]}
      >
        <Glyphs formula={line} size={size} color={color} bold={bold} headroom={height - above} />
      </View>
    );
    if (!lead && !tail.trim()) return box;
    return (
      <View key={index} style={styles.word}>
        {lead !== '' && <Text style={textStyle}>{lead}</Text>}
        {box}
        {tail.trim() !== '' && <Text style={textStyle}>{tail}</Text>}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  word: { flexDirection: 'row', alignItems: 'baseline', maxWidth: '100%', paddingEnd: 1 },
  box: { flexShrink: 1, maxWidth: '100%' },
});
