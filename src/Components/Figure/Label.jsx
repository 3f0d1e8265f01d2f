import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common';
import { Glyphs, boxOf } from '@/Components/Math/Glyphs';

const JUSTIFY = { left: 'flex-start', center: 'center', right: 'flex-end' };
// Words in a fallback font can be wider than measured. They then overhang instead of being cut.
const OVERHANG = 24;
const SHIFT = { left: 0, center: -OVERHANG / 2, right: -OVERHANG };
const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

function Words({ run, label, style }) {
  return (
    <AppText
      variant={label.bold ? 'captionBold' : 'caption'}
      color={label.color}
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ fontSize: label.size, lineHeight: run.ascent + run.descent }, style]}
    >
      {run.text.replace(/^ | $/g, '\u00a0')}
    </AppText>
  );
}

function Line({ line, label }) {
  const span = { minWidth: label.width + OVERHANG, marginStart: SHIFT[label.align] };
  if (line.runs.length === 1 && line.runs[0].text) {
    return <Words run={line.runs[0]} label={label} style={[span, { textAlign: label.align }]} />;
  }
  const runs = RIGHT_TO_LEFT.test(label.text) ? [...line.runs].reverse() : line.runs;
  return (
    <View style={[styles.row, span, { height: line.height, justifyContent: JUSTIFY[label.align] }]}>
      {runs.map((run, index) => {
        if (!run.formula) {
          const drop = { marginTop: line.ascent - run.ascent };
          return <Words key={index} run={run} label={label} style={drop} />;
        }
        const marginTop = line.ascent - boxOf(run.formula, label.size).above;
        return (
          <View key={index} style={{ width: run.width, marginTop }}>
            <Glyphs formula={run.formula} size={label.size} color={label.color} bold={label.bold} />
          </View>
        );
      })}
    </View>
  );
}

const LOOK = ['text', 'size', 'color', 'bold', 'align', 'width', 'height'];
const PLACE = ['x', 'y', 'opacity', 'backdrop'];

const sameIn = (names) => (before, after) =>
  names.every((name) => before.label[name] === after.label[name]);

// A label that has only moved, as every number does in a pan, is not set again.
const Lines = memo(function Lines({ label }) {
  return label.lines.map((line, index) => <Line key={index} line={line} label={label} />);
}, sameIn(LOOK));

/** Words are real text, not SVG text, which on Android cannot join the letters of many scripts. */
export const Label = memo(
  function Label({ label }) {
    const { x, y, width, height, opacity, backdrop } = label;
    const transform = [{ translateX: x }, { translateY: y }];
    return (
      <View style={[styles.label, { width, height, opacity, transform }]}>
        {backdrop && <View style={[styles.backdrop, { backgroundColor: backdrop }]} />}
        <Lines label={label} />
      </View>
    );
  },
  sameIn([...PLACE, ...LOOK]),
);

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0, start: 0 },
  backdrop: { position: 'absolute', top: -1, bottom: -1, start: -2, end: -2, borderRadius: 4 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
});
