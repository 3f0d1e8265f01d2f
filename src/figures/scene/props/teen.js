import { hairColors, hues, paint } from '../../../theme/index.js';
import {
  box,
  disc,
  discs,
  flat,
  ink,
  merged,
  oval,
  partWay,
  placed,
  solid,
  spokes,
  through,
  tube,
} from '../parts.js';

import { hairStyles, looks } from './teenLooks.js';
import { poses } from './teenPoses.js';

const HEIGHT = 124;
const TORSO = 'M-12 39Q-11 34 -4 34H4Q11 34 12 39L12.5 74Q0 77 -12.5 74Z';
const SIDES = { left: -1, right: 1 };

const mouths = {
  smile: () => ink('M0.5 24.5Q3.5 27 6.5 24.3', 1.2),
  unsure: () => ink('M1.5 25.5L6 24.8', 1.2),
  open: () => solid('M0 23.5H7Q6.5 28 3.5 28T0 23.5Z', paint.white, 1),
};

const gear = {
  phone: () => ({
    over: placed(solid(box(-4.5, -15, 9, 16, 2), paint.glass), { x: 31, y: 45, turn: 12 }),
  }),
  stool: () => ({
    behind: [
      tube('M-10 102L-14 122M8 102L11 122', paint.darkWood, 3),
      solid(box(-17, 97, 32, 6, 3), paint.wood),
    ],
  }),
  wheelchair: () => ({
    behind: tube('M-24 60H-17L-14 94H18L22 117H42', paint.steel, 2.5),
    over: {
      spokes: ink(spokes(-4, 102, 0, 19, 10), 0.9, paint.steel),
      tyre: tube(disc(-4, 102, 19.5), paint.charcoal, 2),
      hubs: solid(disc(-4, 102, 3) + disc(24, 120, 4), paint.silver),
    },
  }),
};

const eachSide = (limbs, draw) =>
  Object.entries(limbs).map(([side, limb]) => draw(SIDES[side], limb));

function legs(pose, look) {
  const hip = 74 + (pose.drop ?? 0);
  const shoe = solid('M-5 1H4Q6 4 10 4.5Q13 5.5 12.5 9H-5.5Z', paint.white);
  return eachSide(pose.legs, (side, [kneeX, kneeY, x, y]) => [
    tube(through([6 * side, hip], [kneeX, kneeY], [x, y - 2]), look.legs, 9.5),
    placed(shoe, { x, y, turn: side < 0 ? pose.heelTurn : 0 }),
  ]).reverse();
}

function body(pose, look, hue) {
  const long = look.hoodie || look.sleeves;
  const arms = eachSide(pose.arms, (side, [elbowX, elbowY, x, y]) => {
    const [shoulder, elbow] = [
      [10 * side, 39.5],
      [elbowX, elbowY],
    ];
    const cuff = long ? [elbow, partWay(elbow, [x, y], 0.55)] : [partWay(shoulder, elbow, 0.55)];
    return {
      bare: through(shoulder, elbow, [x, y]) + disc(x, y, 1),
      sleeve: through(shoulder, ...cuff),
    };
  });
  const [sleeveEdge, sleeves] = tube(arms.map((arm) => arm.sleeve).join(''), hue.main, 8);
  return {
    arms: tube(arms.map((arm) => arm.bare).join(''), look.skin, 5),
    top: [sleeveEdge, merged(TORSO, hue.main), sleeves],
    trim: look.hoodie
      ? [
          flat('M-6 59H7L10 69H-9Z', hue.shade),
          solid(oval(0, 35, 10, 5), hue.shade),
          ink('M-2 41V49M4 41V48', 1.2, paint.white),
        ]
      : flat(box(-11.8, 51, 23.6, 4) + box(-12, 58, 24, 2), paint.paper, 0.75),
    neck: solid('M-3.5 28V34Q0.5 39 4.5 34V28Z', look.skin, 1.3),
  };
}

function head(pose, look, hair) {
  return {
    collar: hair.collar,
    face: solid(hair.opening ?? oval(0.5, 18, 11.5, 13), look.skin),
    hair: hair.over,
    ear: !hair.opening && solid('M-9 18Q-13.5 16 -13.5 20T-9 23', look.skin, 1.3),
    glasses: look.glasses && [
      solid(discs(3.6, [-0.5, 18], [8, 18]), paint.glass, 1.1),
      ink('M-4 17.5H-9', 1.1),
    ],
    eyes: flat(oval(-0.5, 18, 1.3, 1.7) + oval(7.5, 18, 1.3, 1.7), hairColors.black),
    nose: ink('M4 19.5L4.8 21.5H3.6', 0.8),
    mouth: mouths[pose.mouth ?? 'smile'](),
  };
}

function draw(options) {
  const [pose, look] = [poses[options.pose], looks[options.look - 1]];
  const [style, hairColor] = look.hair;
  const hair = hairStyles[style](hairColor);
  const { behind, over } = gear[pose.gear]?.() ?? {};
  const upperHalf = [
    hair.behind,
    body(pose, look, options.hue ?? hues[look.top]),
    head(pose, look, hair),
  ];
  return placed([behind, legs(pose, look), placed(upperHalf, { y: pose.drop }), over], {
    x: -pose.span[0],
  });
}

function shape({ pose }) {
  const {
    span: [left, right],
    arms,
    drop = 0,
  } = poses[pose];
  const [handX, handY] = arms.right.slice(2);
  return {
    size: [right - left, HEIGHT],
    foot: [-left, HEIGHT],
    hand: [handX - left, handY + drop],
    upright: pose !== 'wheelchair',
    bulk: [
      [-left - 15, drop, 30, 34],
      [-left - 21, drop + 34, 42, HEIGHT - drop - 34],
      ...Object.values(arms).map(([, , x, y]) => [x - left - 4, y + drop - 4, 8, 8]),
    ],
  };
}

export const teen = { options: { look: 1, pose: 'stand' }, person: true, shape, draw };
