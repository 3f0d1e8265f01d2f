import { cornersOf } from '../shapes.js';
import { add, boxAround, evenSteps } from '../sketch/vectors.js';

import { bodyOf } from './bodies.js';
import { MOST_PITCH, RESTING_VIEW, axesOf, projector } from './view.js';
import { outlineOf } from './visibility.js';

/*
 * Solids side by side each turn about their own middle, so neither hides the other. Stacked or
 * nested solids turn together as one group. `lift` is how far a solid's base is above that middle.
 */

const ORIGIN = [0, 0];
const RESTING_AXES = axesOf(RESTING_VIEW);

function groupsOf({ solids, arrangement = 'beside' }) {
  const members = solids.map((solid, index) => {
    const body = bodyOf(solid);
    return { key: `solid ${index}`, solid, body, lift: -body.height / 2 };
  });
  if (arrangement === 'beside') return members.map((member) => [member]);
  if (arrangement === 'nested') return [members];

  const heightOf = (pile) => pile.reduce((sum, { body }) => sum + body.height, 0);
  const stacked = members.map((member, index) => ({
    ...member,
    lift: heightOf(members.slice(0, index)) - heightOf(members) / 2,
    isCovered: index < members.length - 1,
  }));
  return [stacked];
}

function placeMember(member, { axes, pivot, scale }) {
  const origin = projector(axes, pivot, scale)([0, member.lift, 0]);
  const project = projector(axes, origin, scale);
  const outline = outlineOf(member.body, { axes, project });
  return { ...member, axes, scale, origin, project, outline };
}

/** Points that bound everywhere a solid can be turned to. */
function sweptCorners({ body, lift }) {
  return body.levels.flatMap((y) => {
    const reach = Math.max(...body.sliceAt(y).map(([x, , z]) => Math.hypot(x, z)));
    return evenSteps(-MOST_PITCH, MOST_PITCH, 16).flatMap((pitch) => {
      const rise = (lift + y) * Math.cos(pitch) + reach * Math.sin(pitch);
      return [-reach, reach].map((x) => [x, -rise]);
    });
  });
}

const restingCorners = (member) =>
  placeMember(member, { axes: RESTING_AXES, pivot: ORIGIN, scale: 100 }).outline.map(([x, y]) => [
    x / 100,
    y / 100,
  ]);

/** Each group with the `box` it needs and its `pivot`, standing on y = 0, in the figure's units. */
export function stageOf(figure, { still }) {
  return groupsOf(figure).map((members) => {
    const pivot = [0, members[0].lift * RESTING_AXES.up[1]];
    const corners = members.flatMap(still ? restingCorners : sweptCorners);
    return { members, pivot, box: boxAround(corners.map((corner) => add(corner, pivot))) };
  });
}

/** Every solid as it is seen in this view, with the outlines of any that cover it, and their frame. */
export function placeSolids(figure, stage, { view, scale, gap }) {
  const axes = axesOf(view);
  const boxes = [];
  let left = 0;
  const solids = stage.flatMap(({ members, pivot, box }) => {
    const at = [left - box.x * scale, pivot[1] * scale];
    boxes.push({ x: left, y: box.y * scale, width: box.width * scale, height: box.height * scale });
    left += box.width * scale + gap;
    return members.map((member) => placeMember(member, { axes, pivot: at, scale }));
  });

  const outlines = solids.map(({ outline }) => outline);
  const coversOf = (index) => {
    if (figure.arrangement !== 'stacked') return [];
    return view.pitch > 0 ? outlines.slice(index + 1) : outlines.slice(0, index);
  };
  return {
    solids: solids.map((solid, index) => ({ ...solid, outlines, covers: coversOf(index) })),
    frame: boxAround(boxes.flatMap(cornersOf)),
  };
}
