import { hues } from '../../theme/index.js';

import { props } from './props/index.js';

/** The size of a prop that grows round its text, which stays one size however the prop is scaled. */
function grownShape({ holds, legs }, text, scale, measure) {
  const {
    margins: [top, side, bottom],
    least,
    wrap,
    tallness = 0,
  } = holds;
  const maxWidth = wrap * scale;
  const writing = text === undefined ? { width: 0, height: 0 } : measure(text, maxWidth);
  const across = Math.max(least[0], writing.width / scale);
  const down = Math.max(least[1], writing.height / scale, across * tallness);
  const [width, height] = [across + 2 * side, top + down + bottom];
  const bulk = legs && [
    [0, 0, width, height - legs],
    [width / 2 - 4, height - legs, 8, legs],
  ];
  return { size: [width, height], face: [side, top, across, down], maxWidth, bulk };
}

/** One prop as its author asked for it, in its own coordinates, with every default filled in. */
export function shapeProp(request, scale, measure) {
  const prop = props[request.prop];
  const given = Object.entries(request).filter(([, value]) => value !== undefined);
  const options = { ...prop.options, ...Object.fromEntries(given) };
  const shape = {
    ...prop,
    ...prop.shape?.(options),
    ...(prop.holds && grownShape(prop, request.text, scale, measure)),
  };
  const [width, height] = shape.size;
  return {
    foot: [width / 2, height],
    seat: [width / 2, 0],
    grip: [width * 0.3, height * 0.9],
    ...shape,
    bulk: shape.bulk ?? [[0, 0, width, height]],
    parts: prop.draw({ ...options, hue: hues[options.color], width, height, face: shape.face }),
  };
}
