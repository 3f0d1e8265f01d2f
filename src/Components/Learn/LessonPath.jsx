import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useMirror } from '@/Components/Common';
import { MAX_COLUMN_WIDTH, colors, space } from '@/theme';

import { LessonStop, STOP_WIDTH } from './LessonStop';

const ROW_HEIGHT = 124;

export function useRowHeight() {
  return ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
}

/** A ribbon that swings from side to side through one skill's `stops`. */
export function LessonPath({ stops, onOpen }) {
  const rowHeight = useRowHeight();
  const mirror = useMirror();
  const width = Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) - 2 * space.lg;
  const ribbon = ribbonThrough(stops.length, width, rowHeight);

  return (
    <View>
      <View aria-hidden style={[styles.ribbon, mirror]}>
        <Svg width={width} height={stops.length * rowHeight}>
          <Path d={ribbon} fill="none" stroke={colors.cream3} strokeWidth={18} />
          <Path d={ribbon} fill="none" stroke={colors.cream4} strokeWidth={8} />
        </Svg>
      </View>
      {stops.map((stop, index) => (
        <View key={stop.id} style={[styles.row, { height: rowHeight }]}>
          <LessonStop stop={stop} atEnd={index % 2 === 1} onPress={() => onOpen(stop.id)} />
        </View>
      ))}
    </View>
  );
}

function ribbonThrough(count, width, rowHeight) {
  const xOf = (index) => (index % 2 === 0 ? STOP_WIDTH / 2 : width - STOP_WIDTH / 2);
  let path = `M${xOf(0)} ${rowHeight / 2}`;
  for (let index = 1; index < count; index += 1) {
    const y = (index + 0.5) * rowHeight;
    const pull = rowHeight * 0.85;
    path += `C${xOf(index - 1)} ${y - rowHeight + pull} ${xOf(index)} ${y - pull} ${xOf(index)} ${y}`;
  }
  return path;
}

const styles = StyleSheet.create({
  ribbon: { position: 'absolute' },
  row: { justifyContent: 'center' },
});
