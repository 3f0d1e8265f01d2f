import { outsideFaults, stepFaults } from '../fields.js';
import { isMultiple, ticksBetween } from '../ticks.js';

import { graphAxes } from './axes.js';
import { curvesOf, traceCurve } from './curves.js';
import * as equations from './equations.js';
import { PLACE_FIELDS, locate } from './layout.js';
import { pointsOf } from './marks.js';
import { isGoalMet, startValues } from './sliders.js';

const MOST_NOTCHES = 60;
const PRINTED_PAIR = /\((-?[\d.]+),\s*(?:\\[ ,;])?\s*(-?[\d.]+)\)/;

const placesOf = (figure) =>
  [...pointsOf(figure), ...(figure.segments ?? []), ...(figure.slopeTriangles ?? [])].flatMap(
    (mark) => PLACE_FIELDS.map((field) => mark[field]).filter(Boolean),
  );

function textFaults(figure, values) {
  const texts = [
    ...curvesOf(figure).map((curve) => curve.equation),
    ...placesOf(figure).flat(),
    ...(figure.readouts ?? []).map((readout) => readout.value),
    ...Object.keys(figure.goal?.when ?? {}),
  ].filter((text) => typeof text === 'string');

  return texts.flatMap((text) => {
    const { kind, code, parameters } = equations.read(text);
    if (kind === 'error') return `the calculator cannot read "${text}" (${code}); it is not TeX`;
    const unknown = parameters.filter((name) => !(name in values));
    return unknown.map((name) => `"${text}" uses ${name}, which is not a slider`);
  });
}

function windowFaults(figure, { x, y }, values) {
  const window = [...x.range, ...y.range];
  const unseen = curvesOf(figure).filter(
    (curve) => traceCurve(curve, window, values, equations).polylines.length === 0,
  );
  const outside = placesOf(figure)
    .map((place) => locate(place, values, equations))
    .filter((place) =>
      [x, y].some(
        ({ range }, axis) =>
          !Number.isFinite(place[axis]) || outsideFaults('', [place[axis]], range).length > 0,
      ),
    );
  return [
    ...unseen.map(({ equation }) => `no part of "${equation}" is in the window; widen x or y`),
    ...outside.map((place) => `(${place.join(', ')}) is outside the window; widen x or y`),
  ];
}

const mislabelledPoints = (figure) =>
  pointsOf(figure).flatMap(({ at, label = '' }) => {
    const printed = label.replace(/−/g, '-').match(PRINTED_PAIR)?.slice(1);
    const disagrees = printed?.some((text, axis) => Math.abs(text - at[axis]) > 0.051);
    return disagrees ? `the point at (${at.join(', ')}) is labelled "${label}"` : [];
  });

const notchesOf = ({ range: [min, max], step = 1 }) =>
  ticksBetween(0, max - min, step).map((offset) => min + offset);

function sliderFaults(slider) {
  const { name, range, start, step = 1 } = slider;
  if (notchesOf(slider).length > MOST_NOTCHES + 1) {
    return [`slider ${name} has over ${MOST_NOTCHES} steps, too fine for a thumb`];
  }
  if (!isMultiple(start - range[0], step)) return [`slider ${name} starts between two steps`];
  return outsideFaults(`slider ${name}'s start`, [start], range);
}

function canReach(goal, [slider, ...rest], values = {}) {
  if (!slider) return isGoalMet(goal, values, equations);
  return notchesOf(slider).some((value) =>
    canReach(goal, rest, { ...values, [slider.name]: value }),
  );
}

function goalFaults({ goal, sliders = [] }, values) {
  if (!goal) return [];
  if (isGoalMet(goal, values, equations)) return ['the goal is met before any slider is moved'];
  return canReach(goal, sliders) ? [] : ['no setting of the sliders meets the goal'];
}

export function graphFaults(figure, { compact }) {
  const { sliders = [] } = figure;
  const axes = graphAxes(figure, compact);
  const values = startValues(figure);
  const setUpFaults = [
    ...['x', 'y'].flatMap((name) =>
      axes[name].range[1] < 0 ? `${name} must reach up to 0` : stepFaults(name, axes[name]),
    ),
    ...sliders.flatMap(sliderFaults),
    ...(compact && sliders.length > 0 ? ['an answer option cannot have sliders'] : []),
    ...textFaults(figure, values),
    ...mislabelledPoints(figure),
  ];
  if (setUpFaults.length > 0) return setUpFaults;
  return [...windowFaults(figure, axes, values), ...goalFaults(figure, values)];
}
