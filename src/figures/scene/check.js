import { z } from 'zod';

import { hues } from '../../theme/index.js';
import { listOf, prose } from '../fields.js';

import { idOf } from './arrange.js';
import { backdrops } from './backdrops/index.js';
import { layoutScene } from './layout.js';
import { ARROW_STYLES } from './marks.js';
import { props } from './props/index.js';
import { colorsOf } from './props/mix.js';
import { looks } from './props/teenLooks.js';
import { poses } from './props/teenPoses.js';

const MOST_IN_A_MIX = 20;

const oneOf = (named) => z.enum(Object.keys(named));
const whole = (least, most) => z.int().min(least).max(most);
const line = z.union([prose, z.number()]);
const words = z.union([line, z.array(line).min(1)]);
const across = z.number().min(0).max(100);
const place = z.union([z.string(), z.tuple([across, z.number()])]);

const propOptions = {
  look: whole(1, looks.length),
  pose: oneOf(poses),
  level: z.number().min(0).max(1),
  marks: whole(1, 12),
  slices: whole(1, 16),
  left: whole(0, 144),
  columns: whole(1, 18),
  rows: whole(1, 12),
  stack: whole(1, 24),
  floors: whole(1, 12),
  steps: whole(2, 12),
  rise: z.number().positive(),
  run: z.number().positive(),
  length: z.number().min(5).max(90),
  snowy: z.boolean(),
  pips: whole(1, 6),
  hour: whole(0, 24),
  minute: whole(0, 59),
  mix: z.partialRecord(oneOf(hues), whole(1, MOST_IN_A_MIX)),
};

const propRequest = z
  .strictObject({
    id: z.string(),
    at: across,
    up: z.number(),
    on: z.string(),
    heldBy: z.string(),
    against: z.string(),
    behind: z.boolean(),
    size: z.number().min(0.2).max(4),
    flip: z.boolean(),
    color: oneOf(hues),
    count: whole(1, 32),
    perRow: whole(1, 16),
    ...Object.fromEntries(
      ['text', 'label', 'tag', 'says', 'height', 'width', 'angle'].map((name) => [name, words]),
    ),
    ...propOptions,
  })
  .partial()
  .extend({ prop: z.string() });

const fields = {
  backdrop: oneOf(backdrops),
  props: z
    .array(propRequest)
    .min(2, 'a lone icon is not a picture: use at least two props')
    .max(14),
  arrows: listOf(
    z.strictObject({
      from: place,
      to: place,
      style: oneOf(ARROW_STYLES).optional(),
      label: words.optional(),
      angle: words.optional(),
      peak: z.number().optional(),
    }),
  ),
  rings: listOf(
    z.strictObject({ around: place, radius: z.number().positive(), label: words.optional() }),
  ),
  notes: listOf(z.strictObject({ text: words, at: across, up: z.number() })),
};

function referenceFaults(id, requests, where) {
  if (typeof id !== 'string') return [];
  const matches = requests.filter((request) => idOf(request) === id).length;
  if (matches === 0) return [`no prop ${where} is called "${id}"`];
  return matches > 1 ? [`several props are called "${id}"; give the one you mean an id`] : [];
}

/** Whether a slope's `height` and `width`, when they are in one unit, match its rise and run. */
function isToScale({ rise, run, height, width }) {
  const [up, along] = [height, width].map((text) => /^([\d.]+)(\D*)$/.exec(text));
  if (!rise || !up || up[2] !== along?.[2]) return true;
  return Math.abs(up[1] / along[1] / (rise / run) - 1) < 0.02;
}

function propFaults(request, index, requests) {
  if (!Object.hasOwn(props, request.prop)) {
    return [`unknown prop "${request.prop}"; the props are ${Object.keys(props).join(', ')}`];
  }
  const { options = {}, holds, face } = props[request.prop];
  const has = (field) => request[field] !== undefined;
  const earlier = requests.slice(0, index);
  const supports = ['on', 'heldBy', 'against'].filter(has);
  const holder = earlier.find((other) => idOf(other) === request.heldBy);
  const { slices, columns, rows, left, mix = {} } = { ...options, ...request };
  const problems = [
    ...Object.keys(propOptions).map(
      (name) => has(name) && !(name in options) && `takes no ${name}`,
    ),
    supports.length === 0 && !has('at') && 'needs a place: at, on, heldBy or against',
    supports.length > 1 && `cannot have both ${supports.join(' and ')}`,
    holder && !props[holder.prop]?.person && 'can only be held by a teen',
    has('text') && !holds && !face && 'has nowhere to write text; give it a label',
    has('angle') && !('rise' in options) && 'has no slope, so it takes no angle',
    !isToScale({ ...options, ...request }) &&
      'needs a rise and run that match its height and width',
    left > (slices ?? columns * rows) && 'has more pieces left than it started with',
    colorsOf(mix).length > MOST_IN_A_MIX && `can mix at most ${MOST_IN_A_MIX} pieces`,
  ];
  return [
    ...problems.filter(Boolean).map((problem) => `"${idOf(request)}" ${problem}`),
    ...supports.flatMap((field) =>
      referenceFaults(request[field], earlier, `before "${idOf(request)}"`),
    ),
  ];
}

function faults({ props: requests, arrows = [], rings = [] }) {
  const ends = [
    ...arrows.flatMap(({ from, to }) => [from, to]),
    ...rings.map((ring) => ring.around),
  ];
  return [
    ...requests.flatMap(propFaults),
    ...ends.flatMap((end) => referenceFaults(end, requests, 'in the scene')),
  ];
}

export const scene = { fields, faults, layout: layoutScene };
