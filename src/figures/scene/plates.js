import { colors, paint } from '../../theme/index.js';
import { padded } from '../boxes.js';

import { centerOf, nearestIn } from './canvas.js';
import { box, disc, flat, ink, solid, through } from './parts.js';

const roundedBox = ({ x, y, width, height }, radius) =>
  box(x, y, width, height, Math.min(radius, height / 2));

/** A plate with a tail that points at `tip`, outlined as one shape. */
function withTail(plate, tip, { radius, spread }) {
  const pieces = [roundedBox(plate, radius)];
  if (tip) {
    const root = nearestIn(padded(plate, -spread - 2), tip);
    const heading = Math.atan2(tip[1] - root[1], tip[0] - root[0]);
    const aside = (side) => [
      root[0] - side * Math.sin(heading),
      root[1] + side * Math.cos(heading),
    ];
    pieces.push(`${through(aside(spread), tip, aside(-spread))}Z`);
  }
  return [ink(pieces.join(''), 2.6), pieces.map((piece) => flat(piece, paint.white))];
}

const sideFacing = (plate, tip) => (tip[0] > centerOf(plate)[0] + 1 ? 1 : -1);

function tagString(plate, tip) {
  const [middleX, middleY] = centerOf(plate);
  const outward = (distance) => middleX + sideFacing(plate, tip) * (plate.width / 2 + distance);
  return ink(`M${outward(0)} ${middleY}Q${outward(12)} ${(middleY + tip[1]) / 2} ${tip}`, 1.1);
}

function priceTag(plate, tip) {
  const [middleX, middleY] = centerOf(plate);
  const toward = sideFacing(plate, tip);
  const [nose, end] = [
    middleX + (toward * plate.width) / 2,
    middleX - toward * (plate.width / 2 - 5),
  ];
  const [top, bottom, shoulder] = [plate.y, plate.y + plate.height, nose - toward * 10];
  const hole = [nose - toward * 6.5, middleY];
  return {
    card: solid(
      `${through([nose, middleY], [shoulder, top], [end, top], [end, bottom], [shoulder, bottom])}Z`,
      paint.sunlight,
      1.3,
    ),
    hole: solid(disc(...hole, 1.8), paint.white, 1),
    knot: ink(through(hole, [nose, middleY]), 1.1),
  };
}

/** What words are written on. `padding` is [across, down], and `gap` is kept from the subject. */
export const plates = {
  says: {
    padding: [8, 5],
    gap: 7,
    draw: (plate, tip) =>
      withTail(plate, tip, { radius: 12, spread: Math.min(8, plate.width / 6) }),
  },
  label: {
    padding: [6, 2.5],
    gap: 6,
    draw: (plate, tip) => withTail(plate, tip, { radius: 5, spread: 6 }),
  },
  tag: { padding: [12, 2.5], gap: 4, draw: priceTag, drawBehindProps: tagString },
  mark: {
    padding: [5, 1.5],
    gap: 2,
    color: colors.rustDark,
    draw: (plate) => ({ ...ink(roundedBox(plate, 8), 1.3, paint.rust), fill: paint.white }),
  },
  sticker: { padding: [3, 0.5], draw: (plate) => flat(roundedBox(plate, 4), paint.paper) },
};
