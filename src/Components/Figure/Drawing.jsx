import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { LeftToRight } from '@/Components/Common';
import { useSpoken } from '@/Components/Math';

import { Label } from './Label';
import { useDrawingTransition } from './useDrawingTransition';

const PAINTED = [
  'd',
  'at',
  'radius',
  'transform',
  'stroke',
  'strokeWidth',
  'dash',
  'fill',
  'opacity',
];

// A slider lays the whole drawing out again, but moves only a curve or two.
const paintsAlike = (before, after) =>
  PAINTED.every((name) => before.shape[name] === after.shape[name]);

const Shape = memo(function Shape({ shape }) {
  const { stroke, strokeWidth, fill, opacity = 1, at } = shape;
  // Unlike `opacity`, these need no offscreen layer.
  const paint = { stroke, strokeWidth, fill, strokeOpacity: opacity, fillOpacity: opacity };
  if (at) return <Circle cx={at[0]} cy={at[1]} r={shape.radius} {...paint} />;
  return (
    <Path
      d={shape.d}
      transform={shape.transform}
      strokeDasharray={shape.dash}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...paint}
    />
  );
}, paintsAlike);

/**
 * Paints a Drawing as one image. When `step` (any value, such as the figure) changes along with
 * the drawing, new parts fade in and moved ones glide.
 */
export function Drawing({ drawing, description, step }) {
  const spoken = useSpoken();
  const { width, height, shapes, labels } = useDrawingTransition(drawing, step);

  return (
    <LeftToRight accessible role="img" aria-label={spoken(description)} style={{ width, height }}>
      <View aria-hidden style={styles.canvas}>
        <Svg width={width} height={Math.ceil(Math.max(height, drawing.height))}>
          {shapes.map((shape) => (
            <Shape key={shape.key} shape={shape} />
          ))}
        </Svg>
        {labels.map((label) => (
          <Label key={label.key} label={label} />
        ))}
      </View>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none', userSelect: 'none' },
});
