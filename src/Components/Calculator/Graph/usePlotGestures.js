import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { panned, planePoint, zoomed } from '@/calculator/viewport';
import { useCalculatorStore } from '@/stores/useCalculatorStore';

const DRAG_STARTS = 6;
const WHEEL_TO_DOUBLE = 400;

const { moveView, stopEditing } = useCalculatorStore.getState();

function createHandlers() {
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

  return {
    follow(latest) {
      plot = latest;
    },
    touchDown(touch) {
      grabbed = plot.tracer.grabs(plot.trace, touch) ? plot.trace : null;
    },
    drag(touch) {
      if (touch.numberOfPointers > 1) grabbed = null;
      if (grabbed) plot.onTrace(plot.tracer.drag(grabbed, touch) ?? plot.trace);
      else move((shown) => panned(shown, plot.size, { x: touch.changeX, y: touch.changeY }));
    },
    tap(touch) {
      plot.onTrace(plot.tracer.tap(touch));
      stopEditing();
    },
    pinch: ({ focalX, focalY, scaleChange }) => zoomAt({ x: focalX, y: focalY }, scaleChange),
    wheel: ({ nativeEvent: { offsetX, offsetY, deltaY } }) =>
      zoomAt({ x: offsetX, y: offsetY }, 2 ** (-deltaY / WHEEL_TO_DOUBLE)),
  };
}

function createGesture(handlers) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_STARTS)
    .averageTouches(true)
    .onBegin(handlers.touchDown)
    .onChange(handlers.drag);
  const pinch = Gesture.Pinch().runOnJS(true).onChange(handlers.pinch);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_STARTS).onStart(handlers.tap);
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

/** Pan, pinch, wheel and trace. Call `follow({ size, tracer, trace, onTrace })` after each redraw. */
export function usePlotGestures() {
  const [handlers] = useState(createHandlers);
  const [gesture] = useState(() => createGesture(handlers));
  return { gesture, onWheel: handlers.wheel, follow: handlers.follow };
}
