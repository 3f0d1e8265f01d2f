/** Outlines are drawn in whole thousandths of an em, which keeps path strings short. */
export const UNITS_PER_EM = 1000;

const UNCLIPPED = { x: [-Infinity, Infinity], y: [-Infinity, Infinity] };

const clamp = (value, [low, high]) => Math.min(Math.max(value, low), high);

/** MathJax's glyphs use the absolute commands M, L, H, V, Q, T and Z only. */
function readCommands(path) {
  let pen = [0, 0];
  return Array.from(path.matchAll(/([A-Z])([^A-Z]*)/g), ([, letter, rest]) => {
    if (letter === 'Z') return { letter: 'z', points: [] };
    const [a, b, c, d] = rest.trim().split(' ').map(Number);
    if (letter === 'Q') {
      pen = [c, d];
      return { letter: 'q', points: [[a, b], pen] };
    }
    if (letter === 'H' || letter === 'V') {
      pen = letter === 'H' ? [a, pen[1]] : [pen[0], a];
      return { letter: 'l', points: [pen] };
    }
    pen = [a, b];
    return { letter: letter.toLowerCase(), points: [pen] };
  });
}

/**
 * Scales a path and rewrites it as relative `steps`, so that any number of copies can be placed
 * in one path by moving the pen. Also gives the edges of its ink, in ems.
 * `within` trims the straight pieces that MathJax stretches and then clips.
 */
export function traceOutline(path, { scaleX, scaleY, within = UNCLIPPED }) {
  const place = ([x, y]) => [
    Math.round(clamp(x * scaleX, within.x)),
    Math.round(clamp(y * scaleY, within.y)),
  ];
  const ink = [];
  let steps = '';
  let pen = [0, 0];
  let contourStart = pen;

  for (const { letter, points } of readCommands(path)) {
    const placed = points.map(place);
    steps += letter + placed.map(([x, y]) => `${x - pen[0]} ${y - pen[1]}`).join(' ');
    ink.push(...placed);
    pen = letter === 'z' ? contourStart : placed.at(-1);
    if (letter === 'm') contourStart = pen;
  }

  const xs = ink.map(([x]) => x);
  const ys = ink.map(([, y]) => y);
  return {
    steps,
    left: Math.min(...xs) / UNITS_PER_EM,
    right: Math.max(...xs) / UNITS_PER_EM,
    top: Math.min(...ys) / UNITS_PER_EM,
    bottom: Math.max(...ys) / UNITS_PER_EM,
  };
}

/** A stroke as a filled shape. It winds the way glyphs do, or an overlap would leave a hole. */
export function strokePath([x1, y1], [x2, y2], thickness) {
  const share = thickness / 2 / Math.hypot(x2 - x1, y2 - y1);
  const [dx, dy] = [(y1 - y2) * share, (x2 - x1) * share];
  const corners = [
    [x1 + dx, y1 + dy],
    [x2 + dx, y2 + dy],
    [x2 - dx, y2 - dy],
    [x1 - dx, y1 - dy],
  ];
  return `M${corners.map((corner) => corner.map(Math.round).join(' ')).join('L')}Z`;
}

/** The box round things that each have a left, right, top and bottom. */
export function edgesOf(boxes) {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    right: Math.max(...boxes.map((box) => box.right)),
    top: Math.min(...boxes.map((box) => box.top)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

export function moveEdges({ left, right, top, bottom }, dx, dy) {
  return { left: left + dx, right: right + dx, top: top + dy, bottom: bottom + dy };
}
