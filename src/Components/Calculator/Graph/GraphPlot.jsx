import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Plot } from '@/Components/Figure';
import { useTranslation } from '@/i18n';
import { colors } from '@/theme';

import { sampleScene } from './sampleScene';
import { TraceReadout } from './TraceReadout';
import { createTracer } from './tracing';
import { useShownWindow } from './useGraph';
import { useKeyPoints } from './useKeyPoints';
import { usePlotGestures } from './usePlotGestures';

// More than this would bury the curves. A tap still snaps to them.
const MOST_DOTS = 50;

function dotsFor(curves, keyPoints, trace) {
  const dotOf = ({ kind, at }, key, color, radius) => ({
    key,
    at,
    color,
    radius,
    open: kind === 'hole',
  });
  const hints = keyPoints.length > MOST_DOTS ? [] : keyPoints;
  return [
    ...hints.map((point, index) => dotOf(point, `key${index}`, colors.fieldOutline, 3)),
    ...curves.flatMap(({ key, points, color }) =>
      points.map((at) => ({ key: `${key}-point`, at, color })),
    ),
    ...(trace ? [dotOf(trace, 'trace', curves[trace.row].color, 6)] : []),
  ];
}

function Curves({ scene, size, trace, onTrace, follow }) {
  const { t } = useTranslation();
  const shown = useShownWindow(size);
  const curves = useMemo(() => sampleScene(scene, shown), [scene, shown]);
  const { points, isSettled } = useKeyPoints(scene, shown);
  useEffect(() =>
    follow({ size, trace, onTrace, tracer: createTracer({ scene, curves, shown, size }) }),
  );

  const drawn = curves.filter(({ polylines, regions }) => polylines.length || regions.length);
  const count = drawn.length;
  const description = useMemo(() => t('calculator.graph.description', { count }), [t, count]);
  const dots = dotsFor(curves, isSettled ? points : [], trace);
  return <Plot {...size} description={description} window={shown} curves={drawn} points={dots} />;
}

export const GraphPlot = memo(function GraphPlot(plot) {
  const { gesture, onWheel, follow } = usePlotGestures();
  return (
    <View style={plot.size}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onWheel={onWheel} style={styles.surface}>
          <Curves {...plot} follow={follow} />
        </View>
      </GestureDetector>
      <TraceReadout trace={plot.trace} size={plot.size} />
    </View>
  );
});

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
});
