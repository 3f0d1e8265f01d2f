import { readFileSync } from 'node:fs';

import { sampleScenes } from '../../../test/support/sampleScenes.js';
import { typeset } from '../../typeset/typeset.js';
import { figureFaults } from '../checkFigure.js';
import { drawingFaults } from '../drawingFaults.js';
import { createMeasure } from '../measure.js';

import { arrange } from './arrange.js';
import { backdrops } from './backdrops/index.js';
import { layoutScene } from './layout.js';
import { props } from './props/index.js';
import { looks } from './props/teenLooks.js';
import { poses } from './props/teenPoses.js';

const measure = createMeasure(typeset);
const BIRD = { prop: 'bird', id: 'bystander', at: 6, up: 56, size: 0.5 };

const inThePark = (requests, more) => ({
  kind: 'scene',
  description: 'A park.',
  backdrop: 'park',
  props: [BIRD, ...requests],
  ...more,
});
const faultsOf = (requests, more) => figureFaults(inThePark(requests, more), { measure });
const arranged = (...requests) => arrange(requests, { ground: 200 }).actors;

describe('a sound scene', () => {
  test.each(Object.keys(sampleScenes))('%s has no faults', (name) => {
    expect(figureFaults(sampleScenes[name], { measure })).toEqual([]);
  });

  test('can show any prop with a label', () => {
    expect(Object.keys(props).flatMap((prop) => faultsOf([{ prop, at: 50, label: 12 }]))).toEqual(
      [],
    );
  });

  test('can show any teenager in any pose', () => {
    const teens = Object.keys(poses).flatMap((pose) =>
      looks.map((_, index) => ({ prop: 'teen', at: 50, pose, look: index + 1 })),
    );
    expect(teens.flatMap((teen) => faultsOf([teen]))).toEqual([]);
  });
});

describe('faults', () => {
  test.each([
    ['unknown prop "unicorn"', [{ prop: 'unicorn', at: 50 }]],
    ['"dog" takes no slices', [{ prop: 'dog', at: 50, slices: 4 }]],
    ['"dog" needs a place', [{ prop: 'dog' }]],
    ['"dog" has nowhere to write text', [{ prop: 'dog', at: 50, text: 'Rex' }]],
    ['no prop before "dog" is called "table"', [{ prop: 'dog', on: 'table' }]],
    ['can only be held by a teen', [{ prop: 'dog', heldBy: 'bystander' }]],
    ['more pieces left', [{ prop: 'pizza', at: 50, slices: 6, left: 7 }]],
    ['a rise and run that match', [{ prop: 'ramp', at: 50, height: '2 ft', width: '10 ft' }]],
    ['"bus" (63 to 117 across) is cut off at the right by 17', [{ prop: 'bus', at: 90 }]],
    [
      'overlap',
      [
        { prop: 'car', at: 50 },
        { prop: 'dog', at: 55 },
      ],
    ],
    [
      'has no room, and covers',
      [
        {
          prop: 'tiles',
          at: 55,
          columns: 17,
          rows: 12,
          label: 'A wall of tiles',
          size: 1.05,
          up: -6,
        },
      ],
    ],
    ['a lone icon is not a picture', []],
  ])('say: %s', (message, requests) => {
    expect(faultsOf(requests)).toContainEqual(expect.stringContaining(message));
  });

  test('name an arrow that leaves the picture', () => {
    const arrows = [{ from: 'dog', to: [50, 90], label: 'up' }];
    expect(faultsOf([{ prop: 'dog', at: 50 }], { arrows })).toEqual([
      expect.stringContaining('the line for "up" leaves the picture'),
    ]);
  });
});

describe('placing', () => {
  test('a ramp is drawn to scale, and tilts what stands on it', () => {
    const [ramp, board] = arranged(
      { prop: 'ramp', at: 50, rise: 2, run: 2 },
      { prop: 'skateboard', on: 'ramp' },
    );
    expect(ramp.box.height).toBeCloseTo(ramp.box.width);
    expect(board.turn).toBeCloseTo(-45);
  });

  test('a ladder touches the wall it leans against', () => {
    const [wall, ladder] = arranged(
      { prop: 'building', at: 70 },
      { prop: 'ladder', against: 'building' },
    );
    expect(ladder.box.x + ladder.box.width).toBeCloseTo(wall.box.x);
  });

  test('words twice as long still fit a small screen', () => {
    const translated = inThePark([
      { prop: 'teen', at: 24, says: 'Meine Fahrt hat mich 17 $ gekostet.' },
      { prop: 'sign', at: 84, text: ['3 $ für das Entsperren', '2 $ für jede Meile'] },
    ]);
    const { faults: _atFullSize, ...drawing } = layoutScene(translated, { width: 256, measure });
    expect(drawing.labels).toHaveLength(2);
    expect(drawingFaults(drawing)).toEqual([]);
  });
});

test('the manual names every backdrop, prop and pose', () => {
  const manual = readFileSync('docs/figures/scenes.md', 'utf8');
  const names = [backdrops, props, poses].flatMap((named) => Object.keys(named));
  expect(names.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
