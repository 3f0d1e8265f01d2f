/*
 * Joints of a teenager who faces right, with the spine on x = 0 and the soles on y = 124.
 * A limb is [middle joint x, y, end x, y], left limb first. `span` is how far the pose reaches.
 */

const HANGING = [-18, 56, -18, 73];
const ON_HIP = [-24, 55, -14, 68];
const STANDING = { left: [-7, 95, -8, 115], right: [7, 95, 7, 115] };

const pose = (span, left, right, more) => ({
  span,
  arms: { left, right },
  legs: STANDING,
  ...more,
});

export const poses = {
  stand: pose([-23, 23], HANGING, [18, 56, 19, 73]),
  wave: pose([-23, 37], HANGING, [27, 46, 32, 26]),
  point: pose([-28, 48], ON_HIP, [27, 47, 43, 41]),
  hold: pose([-23, 38], HANGING, [19, 58, 33, 53]),
  phone: pose([-23, 38], HANGING, [19, 58, 30, 48], { gear: 'phone' }),
  think: pose([-28, 32], ON_HIP, [27, 31, 15, 15], { mouth: 'unsure' }),
  shrug: pose([-38, 38], [-20, 56, -34, 46], [20, 56, 34, 46], { mouth: 'unsure' }),
  cheer: pose([-34, 34], [-25, 30, -30, 11], [25, 30, 30, 11], { mouth: 'open' }),
  walk: pose([-26, 31], [-19, 54, -22, 71], [17, 56, 27, 68], {
    legs: { left: [-8, 96, -18, 115], right: [13, 94, 16, 115] },
  }),
  run: pose([-37, 38], [-26, 49, -21, 64], [21, 54, 34, 43], {
    legs: { left: [-10, 97, -29, 93], right: [20, 91, 15, 115] },
    heelTurn: 80,
    mouth: 'open',
  }),
  ride: pose([-34, 34], [-22, 53, -29, 67], [18, 55, 29, 62], {
    legs: { left: [-10, 95, -26, 106], right: [9, 95, 3, 115] },
    heelTurn: 45,
  }),
  sit: pose([-23, 44], [-17, 57, -10, 73], [19, 57, 33, 56], {
    legs: { left: [20, 93, 20, 115], right: [29, 91, 30, 115] },
    drop: 18,
    gear: 'stool',
  }),
  wheelchair: pose([-28, 48], [-21, 55, -16, 70], [19, 56, 33, 51], {
    legs: { left: [22, 88, 25, 107], right: [29, 85, 33, 107] },
    drop: 12,
    gear: 'wheelchair',
  }),
};
