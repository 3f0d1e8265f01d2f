import { UNITS_PER_EM, edgesOf, moveEdges, strokePath, traceOutline } from './outlines.js';

/** TeX's letters are small for their size. This brings them up to those of the text font. */
const OPTICAL_SCALE = 1.15;
const TABLE_RULE = 60;
const TOKENS = new Set(['mn', 'mi', 'mo', 'mtext']);

// One entry for each glyph at each script size, so the font bounds it.
const tracedGlyphs = new Map();

const numbersIn = (text) => text.split(/[ ,]+/).map(Number);

const translated = (frame, dx, dy) => ({
  ...frame,
  x: frame.x + dx * frame.scaleX,
  y: frame.y + dy * frame.scaleY,
});

function transformed(outer, transform) {
  let frame = outer;
  for (const [, name, values] of transform.matchAll(/(translate|scale)\(([^)]*)\)/g)) {
    const [a, b] = numbersIn(values);
    frame =
      name === 'translate'
        ? translated(frame, a, b ?? 0)
        : { ...frame, scaleX: frame.scaleX * a, scaleY: frame.scaleY * (b ?? a) };
  }
  return frame;
}

/** A nested <svg> is a window onto a stretched piece of a brace, bar or arrow. */
function windowed(frame, { x, y, width, height, viewBox }) {
  const [viewX, viewY] = numbersIn(viewBox);
  const low = translated(frame, Number(x), Number(y));
  const high = translated(low, Number(width), Number(height));
  return { ...translated(low, -viewX, -viewY), clip: { x: [low.x, high.x], y: [high.y, low.y] } };
}

function traceGlyph({ d }, frame) {
  if (frame.clip) {
    const x = frame.clip.x.map((edge) => edge - frame.x);
    const y = frame.clip.y.map((edge) => edge - frame.y);
    return traceOutline(d, { ...frame, within: { x, y } });
  }
  const key = frame.scaleX + d;
  if (!tracedGlyphs.has(key)) tracedGlyphs.set(key, traceOutline(d, frame));
  return tracedGlyphs.get(key);
}

function rulePath({ kind, attributes }) {
  const read = (...names) => names.map((name) => Number(attributes[name] ?? 0));
  const thickness = Number(attributes['stroke-width'] ?? TABLE_RULE);
  if (kind === 'line') return strokePath(read('x1', 'y1'), read('x2', 'y2'), thickness);

  const [x, y, width, height] = read('x', 'y', 'width', 'height');
  if (attributes.fill !== 'none' && !attributes['data-frame']) {
    return strokePath([x, y + height / 2], [x + width, y + height / 2], height);
  }
  const [start, end] = [x - thickness / 2, x + width + thickness / 2];
  return [
    ...[y, y + height].map((level) => strokePath([start, level], [end, level], thickness)),
    ...[x, x + width].map((side) => strokePath([side, y], [side, y + height], thickness)),
  ].join('');
}

function placed(outline, frame, text) {
  const edges = moveEdges(outline, frame.x / UNITS_PER_EM, frame.y / UNITS_PER_EM);
  return { ...edges, steps: outline.steps, frame, text };
}

function symbolOf(kind, marks) {
  const { x, y, scaleY, change, inside } = marks[0].frame;
  return {
    kind,
    text: marks.map((mark) => mark.text).join(''),
    x: x / UNITS_PER_EM,
    y: y / UNITS_PER_EM,
    ...edgesOf(marks),
    baseline: 0,
    scale: -scaleY / OPTICAL_SCALE,
    change,
    inside,
    glyphs: marks.map(({ frame, steps }) => ({ dx: frame.x - x, dy: frame.y - y, steps })),
  };
}

/**
 * Flattens MathJax's SVG into symbols: a whole number, a letter, an operator or a rule.
 * Each has its origin (`x`, `y`, downward from the baseline) and the edges of its ink, in ems.
 * `change` numbers the `\class{changed}` that holds it; `inside` names its fraction, root or script.
 */
export function readSymbols(svg) {
  const symbols = [];
  let changes = 0;

  function visit(node, outer) {
    const { kind, attributes, children } = node;
    if (kind === 'text') throw new Error(`The math font has no "${children[0].value}"`);
    let frame = attributes.transform ? transformed(outer, attributes.transform) : outer;

    if (kind === 'path') {
      const text = String.fromCodePoint(parseInt(attributes['data-c'], 16));
      return attributes.d ? [placed(traceGlyph(attributes, frame), frame, text)] : [];
    }
    if (kind === 'rect' || kind === 'line') {
      symbols.push(symbolOf('rule', [placed(traceOutline(rulePath(node), frame), frame, '')]));
      return [];
    }

    const element = attributes['data-mml-node'];
    if (kind === 'svg') frame = windowed(frame, attributes);
    if (attributes.class?.includes('changed')) frame = { ...frame, change: ++changes };
    const marks = children.flatMap((child, index) => visit(child, entered(frame, element, index)));
    if (!TOKENS.has(element)) return marks;
    if (marks.length > 0) symbols.push(symbolOf(element, marks));
    return [];
  }

  visit(svg.children[0], { x: 0, y: 0, scaleX: OPTICAL_SCALE, scaleY: OPTICAL_SCALE });
  const [, top, width, span] = numbersIn(svg.attributes.viewBox).map(
    (length) => (length * OPTICAL_SCALE) / UNITS_PER_EM,
  );
  return { width, height: -top, depth: span + top, symbols };
}

function entered(frame, element, childIndex) {
  const isScript = /^msu[bp]/.test(element) && childIndex > 0;
  const isPart = /^m(frac|sqrt|root|table|over|under|enclose)/.test(element);
  return isScript || isPart ? { ...frame, inside: `${element}.${childIndex}` } : frame;
}
