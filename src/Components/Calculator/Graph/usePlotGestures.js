import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { panned, planePoint, zoomed } from '@/calculator/viewport';
import { useCalculatorStore } from '@/stores/useCalculatorStore';

const DRAG_STARTS = 6;
const WHEEL_TO_DOUBLE = 400;

const { moveView, stopEditing } = useCalculatorStore.getState();

/** Built once, since the plot redraws on every frame of a drag. `follow` hands it the latest plot. */
function createGestures() {
  let plot;
  let grabbed = null;
  let moves = [];

  // Touches can come faster than frames, so each frame applies all that have arrived.
  function move(change) {
    if (moves.push(change) > 1) return;
    requestAnimationFrame(() => {
      const due = moves;
      moves = [];
      moveView(plot.size, (shown) => due.reduce((moved, next) => next(moved), shown));
    });
  }
  const zoomAt = (touch, scale) =>
    move((shown) => zoomed(shown, scale, planePoint(shown, plot.size, touch)));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_STARTS)
    .averageTouches(true)
    .onBegin((touch) => {
      grabbed = plot.tracer.grabs(plot.trace, touch) ? plot.trace : null;
    })
    .onChange((touch) => {
      if (touch.numberOfPointers > 1) grabbed = null;
      if (grabbed) plot.onTrace(plot.tracer.drag(grabbed, touch) ?? plot.trace);
      else move((shown) => panned(shown, plot.size, { x: touch.changeX, y: touch.changeY }));
    });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ focalX, focalY, scaleChange }) => zoomAt({ x: focalX, y: focalY }, scaleChange));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_STARTS)
    .onStart((touch) => {
      plot.onTrace(plot.tracer.tap(touch));
      stopEditing();
    });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
    onWheel: ({ nativeEvent: { offsetX, offsetY, deltaY } }) =>
      zoomAt({ x: offsetX, y: offsetY }, 2 ** (-deltaY / WHEEL_TO_DOUBLE)),
    follow(latest) {
      plot = latest;
    },
  };
}

/** Pan, pinch, wheel and trace for a plot, `{ size, tracer, trace, onTrace }`. */
export function usePlotGestures(plot) {
  const [gestures] = useState(createGestures);
  useEffect(() => gestures.follow(plot));
  return gestures;
}
