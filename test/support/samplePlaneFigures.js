import {
  along,
  foot,
  intersection,
  polar,
  rectangle,
  regularPolygon,
  rightTriangle,
  tangentPoints,
  transformed,
  transversal,
  triangleFromAngles,
  triangleFromSides,
} from '../../src/figures/geometry/index.js';

const math = (parts) => `\\(${parts.raw[0]}\\)`;
const labelled = (labels) => Object.entries(labels).map(([of, label]) => ({ of, label }));
const right = (of) => ({ of, right: true });

const large = triangleFromSides('BCA', 15, 12, 9);
const small = triangleFromSides('ABC', 6, 5, 4);
const overHypotenuse = triangleFromSides('ACB', 25, 20, 15);
const [upperTouch, lowerTouch] = tangentPoints([13, 0], [0, 0], 5);
const bowtie = { A: [0, 6], B: [5, 6], C: [-1, 0], D: [9, 0] };

/** The fields of the plane figures that lessons typically need, and some awkward ones. */
export const samplePlaneFigures = {
  specialTriangle: {
    points: rightTriangle('ABC', 4 * Math.sqrt(3), 4),
    names: 'ABC',
    polygons: ['ABC'],
    segments: [
      ...labelled({ AB: math`4\sqrt{3}`, BC: 4 }),
      { of: 'AC', label: math`x`, highlight: true },
    ],
    angles: [right('ABC'), { of: 'BAC', label: 30 }],
  },
  parallelLines: {
    points: transversal(60),
    lines: [
      { of: 'AB', label: math`m`, arrows: 1 },
      { of: 'CD', label: math`n`, arrows: 1 },
      { of: 'FE', label: math`t` },
    ],
    angles: labelled({ EPB: math`(3x+15)^\circ`, CQP: math`(7x+15)^\circ`, PQD: math`y^\circ` }),
  },
  exteriorAngle: {
    points: { ...triangleFromAngles('ABC', 45, 70), D: [15, 0] },
    names: 'ABCD',
    polygons: ['ABC'],
    segments: ['BD'],
    angles: [
      ...labelled({ BAC: math`(2x+5)^\circ`, ACB: 65 }),
      { of: 'CBD', label: math`(5x+10)^\circ`, highlight: true },
    ],
  },
  narrowAngle: {
    points: triangleFromAngles('ABC', 15, 120),
    names: 'ABC',
    polygons: ['ABC'],
    angles: labelled({ BAC: math`(3x-15)^\circ`, ABC: 120, ACB: 45 }),
  },
  isosceles: {
    points: triangleFromAngles('PQR', 72, 72),
    names: 'PQR',
    polygons: ['PQR'],
    segments: [
      { of: 'PR', ticks: 1, label: math`\frac{17}{2}` },
      { of: 'QR', ticks: 1 },
    ],
    angles: [
      { of: 'QPR', marks: 2 },
      { of: 'PQR', marks: 2 },
      { of: 'PRQ', label: 36 },
    ],
  },
  nestedTriangles: {
    points: { ...large, D: along(large.A, large.B, 1 / 3), E: along(large.A, large.C, 1 / 3) },
    names: 'ABCDE',
    polygons: ['ABC', { of: 'ADE', fill: true }],
    segments: [
      { of: 'DE', arrows: 1, label: 5 },
      { of: 'BC', arrows: 1, label: math`x` },
      ...labelled({ AD: 3, DB: 6, AE: 4 }),
      { of: 'AC', label: 12, bracket: true },
    ],
  },
  similarPair: {
    points: { ...small, ...transformed(small, { names: 'DEF', scale: 1.5, shift: [9.5, 0] }) },
    names: 'ABCDEF',
    polygons: ['ABC', 'DEF'],
    segments: labelled({ AB: 6, CA: 4, DE: 9, FD: math`k` }),
    angles: [
      { of: 'BAC', marks: 1 },
      { of: 'EDF', marks: 1 },
    ],
  },
  altitude: {
    points: { ...overHypotenuse, D: foot(overHypotenuse.B, [overHypotenuse.A, overHypotenuse.C]) },
    names: 'ABCD',
    polygons: ['ABC'],
    heights: [{ of: 'BAC', label: math`h` }],
    segments: labelled({ AD: 9, DC: 16 }),
    angles: [right('ABC')],
  },
  bowtie: {
    points: { ...bowtie, E: intersection([bowtie.A, bowtie.D], [bowtie.B, bowtie.C]) },
    names: 'ABCDE',
    polygons: ['ABE', 'CDE'],
    segments: labelled({ AB: 5, CD: 10 }),
    angles: [
      { of: 'AEB', marks: 1, highlight: 'blue' },
      { of: 'CED', marks: 1, highlight: 'blue' },
    ],
  },
  outsideHeight: {
    points: { A: [0, 0], B: [8, 0], C: [12, 6] },
    polygons: [{ of: 'ABC', fill: true }],
    heights: [{ of: 'CAB', label: `${math`6`} cm` }],
    segments: labelled({ AB: `${math`8`} cm` }),
  },
  floorPlan: {
    points: { A: [0, 0], B: [8, 0], C: [8, 3], D: [5, 3], E: [5, 6], F: [0, 6] },
    polygons: [{ of: 'ABCDEF', fill: true, grid: true }],
    segments: labelled({ AB: '8 ft', BC: '1 yd', EF: '5 ft', FA: '6 ft' }),
  },
  shadedCorners: {
    points: { ...rectangle('ABCD', 10, 10), O: [5, 5], P: [10, 5] },
    dots: 'O',
    polygons: ['ABCD'],
    circles: ['OP'],
    regions: [{ of: 'ABCD', holes: [{ circle: 'OP' }] }],
    segments: [
      { of: 'OP', label: math`r` },
      { of: 'AB', label: 10, bracket: true },
    ],
  },
  sector: {
    points: { O: [0, 0], A: polar(9, 10), B: polar(9, 90) },
    names: 'OAB',
    dots: 'O',
    circles: ['OA'],
    sectors: [{ of: 'AOB', fill: true }],
    segments: labelled({ OA: 9 }),
    arcs: [{ of: 'AOB', label: math`4\pi`, highlight: true }],
    angles: labelled({ AOB: math`\frac{4\pi}{9}` }),
  },
  inscribedAngle: {
    points: { O: [0, 0], A: polar(5, 220), B: polar(5, 320), C: polar(5, 100) },
    names: 'OABC',
    dots: 'OABC',
    circles: ['OA'],
    segments: ['OA', 'OB', 'CA', 'CB'],
    angles: labelled({ AOB: 100, ACB: math`x^\circ` }),
  },
  tangents: {
    points: { O: [0, 0], P: [13, 0], A: upperTouch, B: lowerTouch },
    names: 'OPAB',
    dots: 'O',
    circles: ['OA'],
    segments: [...labelled({ OA: 5, AP: 12 }), 'OB', 'BP', { of: 'OP', dashed: true }],
    angles: [right('OAP'), right('OBP')],
  },
  hexagon: {
    points: { ...regularPolygon('ABCDEF', 6), O: [0, 0] },
    dots: 'O',
    polygons: ['ABCDEF', { of: 'OAB', fill: 'rust' }],
    heights: ['OAB'],
    segments: labelled({ AB: 6 }),
    angles: labelled({ CDE: 120 }),
  },
  anglesAtAPoint: {
    points: { O: [0, 0], A: polar(5, 0), B: polar(5, 25), C: polar(5, 115), D: polar(5, 180) },
    names: 'O',
    rays: ['OA', 'OB', 'OC', 'OD'],
    angles: [...labelled({ AOB: 25, COD: math`(2x+5)^\circ` }), right('BOC')],
  },
  squaresOnSides: {
    points: {
      ...rightTriangle('ABC', 4, 3),
      D: [0, -4],
      E: [4, -4],
      F: [7, 0],
      G: [7, 3],
      H: [1, 7],
      I: [-3, 4],
    },
    polygons: [
      { of: 'ABED', fill: true, label: 16 },
      { of: 'BFGC', fill: 'green', label: 9 },
      { of: 'ACHI', fill: 'rust', label: 25 },
    ],
    angles: [right('ABC')],
  },
};
