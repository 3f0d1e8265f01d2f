import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { sampleRow } from '@/calculator/sampleRow';
import { AppText } from '@/Components/Common';
import { Plot } from '@/Components/Figure';
import { useTranslation } from '@/i18n';
import { OUTLINE, colors, radii, space } from '@/theme';

import { pointText } from './pointText';
import { createTracer } from './tracing';
import { useShownWindow } from './useGraph';
import { useKeyPoints } from './useKeyPoints';
import { usePlotGestures } from './usePlotGestures';

// More than this would bury the curves. A tap still snaps to them.
const MOST_DOTS = 30;

function sampleScene({ rows, styles: looks, settings }, shown) {
  return rows.map((each, row) => {
    const { dashed, ...sampled } = sampleRow(each, { window: shown, ...settings });
    return { key: `row${row}`, row, strict: dashed, ...sampled, ...looks[row] };
  });
}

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

/** Sits at the top of the plot, clear of the finger, unless the point is there. */
function Readout({ trace, shown }) {
  const { t } = useTranslation();
  const isHigh = trace?.at[1] > shown[2] + 0.7 * (shown[3] - shown[2]);
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.readoutPlace, isHigh ? styles.low : styles.high]}
    >
      {trace && (
        <View style={styles.readout}>
          <AppText variant="caption" color={colors.softInk}>
            {t(`calculator.points.${trace.kind}`)}
          </AppText>
          <AppText variant="label">{pointText(trace, shown, t)}</AppText>
        </View>
      )}
    </View>
  );
}

export const GraphPlot = memo(function GraphPlot({ scene, size, trace, onTrace }) {
  const { t } = useTranslation();
  const shown = useShownWindow(size);
  const curves = useMemo(() => sampleScene(scene, shown), [scene, shown]);
  const keyPoints = useKeyPoints(scene, shown);
  const tracer = createTracer({ scene, curves, shown, size });
  const { gesture, onWheel } = usePlotGestures({ size, tracer, trace, onTrace });
  const drawn = curves.filter(({ polylines, regions }) => polylines.length || regions.length);

  return (
    <View style={size}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onWheel={onWheel} style={styles.surface}>
          <Plot
            {...size}
            description={t('calculator.graph.description', { count: drawn.length })}
            window={shown}
            curves={drawn}
            points={dotsFor(curves, keyPoints, trace)}
          />
        </View>
      </GestureDetector>
      <Readout trace={trace} shown={shown} />
    </View>
  );
});

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  readoutPlace: {
    position: 'absolute',
    start: space.xs,
    end: space.xs,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  high: { top: space.xs },
  low: { bottom: space.xs },
  readout: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.small,
    borderWidth: OUTLINE,
    borderColor: colors.tan,
    backgroundColor: colors.cream1,
  },
});
