import { drawingFaults } from '../drawingFaults.js';
import { SMALL_LABEL_SIZE, fixedLabel } from '../labels.js';
import { path } from '../shapes.js';

import { arrange } from './arrange.js';
import { backdrops } from './backdrops/index.js';
import { CANVAS, USUAL_GROUND, centerOf } from './canvas.js';
import { placeCaptions } from './captions.js';
import { arrowMarks, propMarks, ringMarks } from './marks.js';
import { toPaths } from './parts.js';
import { sceneFaults } from './sceneFaults.js';

const TEXT_SIZE = 13.5;
// A long translation is set smaller before it is allowed to crowd the picture.
const SQUEEZES = [0.92, 0.84];

const asProse = (lines) => [lines].flat().join('\n');
const partsOf = (things) => things.map((thing) => thing.parts);

function compose({ backdrop: name, props, arrows = [], rings = [], notes = [] }, measure) {
  const backdrop = { ground: USUAL_GROUND, ...backdrops[name] };
  const { actors, find } = arrange(props, { ...backdrop, measure });
  const setting = { ground: backdrop.ground, find, measure };
  const marks = [
    ...actors.flatMap((actor) => propMarks(actor, actors)),
    ...arrows.flatMap((arrow) => arrowMarks(arrow, setting)),
    ...rings.flatMap((ring) => ringMarks(ring, setting)),
  ];
  const captions = placeCaptions({ actors, marks, notes }, setting);
  const layers = [
    backdrop.draw(),
    partsOf(actors.filter((actor) => actor.isBehindCounter)),
    backdrop.counter?.draw(),
    captions.map((caption) => caption.behindProps),
    partsOf([...actors.filter((actor) => !actor.isBehindCounter), ...marks, ...captions]),
  ];
  return { layers, captions, faults: sceneFaults({ actors, marks, captions }) };
}

function drawWithText(size, figure, { width, measure }) {
  const zoom = width / CANVAS.width;
  const { layers, captions, faults } = compose(figure, (text, maxWidth) => {
    const extent = measure(asProse(text), size, { bold: true, maxWidth: maxWidth * zoom });
    return { width: extent.width / zoom, height: extent.height / zoom };
  });
  const toLabel = ({ text, box, maxWidth, color }, index) => {
    const anchor = centerOf(box).map((part) => part * zoom);
    const look = { size, color, bold: true, maxWidth: maxWidth * zoom };
    return fixedLabel({ key: `caption ${index}`, text: asProse(text), anchor, ...look }, measure);
  };
  return {
    width,
    height: Math.floor(CANVAS.height * zoom),
    shapes: toPaths(layers, zoom).map(({ d, ...style }, index) => path(`part ${index}`, d, style)),
    labels: captions.map(toLabel),
    faults,
  };
}

export function layoutScene(figure, frame) {
  const size = Math.max(SMALL_LABEL_SIZE, Math.round((TEXT_SIZE * frame.width) / CANVAS.width));
  const drawing = drawWithText(size, figure, frame);
  const faults = drawingFaults(drawing);
  if (faults.length === 0) return drawing;

  for (const squeeze of SQUEEZES) {
    const squeezed = drawWithText(size * squeeze, figure, frame);
    // The faults stay, since an author must make the scene fit at full size.
    if (drawingFaults(squeezed).length === 0) return { ...squeezed, faults };
  }
  return drawing;
}
