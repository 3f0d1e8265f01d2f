import {
  ascending,
  ask,
  frac,
  gridIn,
  holds,
  matchPairs,
  math,
  mcq,
  move,
  near,
  numericChoice,
  point,
  poly,
  slip,
  solve,
  state,
  t,
  terms,
  valueOf,
} from '../../kit/index.js';
import {
  curveThrough,
  defineF,
  exponential,
  gridGraph,
  mistake,
  outputOf,
  parabolaGraph,
  say,
  signedSizes,
  tableOf,
  vertexForm,
  vertexOf,
} from '../shared/nonlinearFunctions.js';

export const needs = ['quadratic-forms', 'exponential-graphs'];

export const story = {
  text: t`You are animating a basketball shot. The ball follows the curve \(y = f(x)\), and the top of its arc is at \((2, 4)\). It misses the hoop!
    The same arc would score if it were 3 units farther right and 2 units higher. How do you change the rule without drawing a new curve?`,
  picture: {
    kind: 'scene',
    description: t`A basketball falls short of the hoop. Its arc must move 3 right and 2 up.`,
    backdrop: 'court',
    props: [
      { prop: 'teen', at: 13, look: 7, pose: 'wave', size: 0.8 },
      { prop: 'basketball', heldBy: 'teen' },
      { prop: 'hoop', at: 87 },
    ],
    arrows: [
      { from: 'basketball', to: [48, 20], style: 'arc', peak: 46 },
      { from: [48, 18], to: [72, 18], label: t`3 right` },
      { from: [74, 19], to: [74, 35], label: t`2 up` },
    ],
  },
};

const firstArc = 'y=-(x-2)^2+4';

const movedArc = (curve, top, parts) => ({
  kind: 'graph',
  description: t`The first arc is dashed. The new one turns at ${point(...top)}.`,
  x: { range: [-4, 9], step: 1 },
  y: { range: [-1, 8], step: 1 },
  curves: [{ equation: firstArc, dashed: true }, curve],
  points: [[2, 4], { at: top, coordinates: true }],
  ...parts,
});

const outsideRule = t`Adding outside the function moves its graph up. Subtracting moves it down.`;
const insideRule = t`Subtracting from \(x\) moves a graph right. Adding to \(x\) moves it left.`;
const flipRule = t`The graph of \(-f(x)\) is flipped over the \(x\)-axis. The graph of \(f(-x)\) is flipped over the \(y\)-axis.`;

export const worked = {
  steps: [
    {
      math: math`f(x)`,
      caption: t`Follow one point, the top of the arc. The function \(f\) peaks when its input is 2.`,
      figure: movedArc(firstArc, [2, 4], {
        description: curveThrough([
          [0, 0],
          [2, 4],
          [4, 0],
        ]),
        curves: [firstArc],
        points: [{ at: [2, 4], coordinates: true }],
      }),
    },
    {
      math: math`f(x \changed{- 3})`,
      caption: t`You want the peak at 5, but \(f\) still needs an input of 2. So subtract 3 from \(x\) first. The arc moves right.`,
      figure: movedArc('y=-(x-5)^2+4', [5, 4]),
    },
    {
      math: math`f(x - 3) \changed{+ 2}`,
      caption: t`Now add 2 to every output. The arc moves up, and the shot scores. Sliding a graph like this is called translating it.`,
      figure: movedArc('y=-(x-5)^2+6', [5, 6]),
    },
    {
      caption: t`The dashed curve is the graph of \(x^2\). The solid one adds \(a\) to the input and \(k\) to the output. Move its vertex onto the dot.`,
      figure: gridGraph(say.followsSliders, {
        y: { range: [-3, 5], step: 1 },
        curves: [{ equation: 'y=x^2', dashed: true }, 'y=(x+a)^2+k'],
        sliders: [
          { name: 'a', range: [-4, 4], start: -3 },
          { name: 'k', range: [-3, 3], start: 2 },
        ],
        points: [{ at: [-3, -1], coordinates: true }],
        goal: {
          prompt: t`Move the vertex to \((-3, -1)\).`,
          when: { a: 3, k: -1 },
          found: t`That is \(f(x + 3) - 1\). Adding 3 inside moved it left.`,
        },
      }),
    },
    {
      math: math`\changed{-f(x)}`,
      caption: t`A minus sign in front changes the sign of every output. That flips, or reflects, the graph over the \(x\)-axis.`,
      figure: movedArc('y=(x-2)^2-4', [2, -4], { x: [-6, 10], y: [-6, 6] }),
    },
  ],
};

export const review = {
  points: [outsideRule, insideRule, flipRule],
  trap: t`The graph of \(f(x + 2)\) moves left, not right. The graph of \(f(x) + 2\) moves up.`,
};

const translated = (right, up, letter = 'x') => terms(math`f(${poly([1, -right], letter)})`, up);
const defineG = (body) => state.functionRule('g', math`g(x) = ${body}`);
const wrongWayAcross = t`That moves the wrong way. ${insideRule}`;
const wrongWayUp = t`That moves the wrong way. ${outsideRule}`;
const swapsRoles = t`That mixes up the input and the output. A change inside the parentheses moves a graph sideways.`;

const movesAcross = (right) =>
  right > 0 ? t`The graph moves ${right} units right.` : t`The graph moves ${-right} units left.`;
const movesUp = (up) =>
  up > 0 ? t`The graph moves ${up} units up.` : t`The graph moves ${-up} units down.`;

/** Where a rule built on `f` takes the vertex of a parabola that turns at `[h, k]`. */
const imageOf = ([h, k], rule) =>
  vertexOf(rule.replaceAll('f(', 'p('), { p: `p(x) = (x - (${h}))^2 + (${k})` });

export const templates = [
  mcq('write-the-translation', {
    difficulty: 1,
    build(draw) {
      const [across, up] = draw.distinct(2, 2, 9);
      const right = across * draw.pick([-1, 1]);
      const rule = (...shift) => math`g(x) = ${translated(...shift)}`;
      const moved =
        right > 0
          ? t`The graph of \(y = f(x)\) is translated ${across} units right and ${up} units up to give the graph of \(y = g(x)\).`
          : t`The graph of \(y = f(x)\) is translated ${across} units left and ${up} units up to give the graph of \(y = g(x)\).`;
      return {
        prompt: t`${moved} Which equation defines \(g\)?`,
        answer: rule(right, up),
        wrong: [
          [rule(-right, up), wrongWayAcross],
          [rule(right, -up), wrongWayUp],
          [rule(-up, right), swapsRoles],
        ],
        hints: [insideRule],
        steps: [
          [insideRule, translated(right, 0)],
          [outsideRule, rule(right, up)],
        ],
      };
    },
    check: (rule, { numbers: [across, up], text }) =>
      near(imageOf([0, 0], rule), [text.includes('units left') ? -across : across, up]),
  }),

  mcq('move-a-vertex', {
    difficulty: 1,
    build(draw) {
      const [h, k] = signedSizes(draw, 2, 1, 4);
      const right = draw.signed(2, 5);
      return {
        prompt: t`${say.graphShown()} What is the vertex of the graph of \(y = ${translated(right, 0)}\)?`,
        figure: parabolaGraph({ a: -Math.sign(k), h, k }, [h]),
        answer: point(h + right, k),
        wrong: [
          [point(h - right, k), wrongWayAcross],
          [point(h, k - right), swapsRoles],
          [point(h, k + right), swapsRoles],
        ],
        hints: [insideRule],
        steps: [
          say.vertexIs(h, k),
          [
            t`${insideRule} ${movesAcross(right)}`,
            math`(${h} + ${right}, ${k}) = ${point(h + right, k)}`,
          ],
        ],
      };
    },
    check: (vertex, { equations, figure }) =>
      near(valueOf(vertex), imageOf(figure.points[0], equations.at(-1))),
  }),

  matchPairs('match-the-move', {
    difficulty: 2,
    build(draw) {
      const [h, k, shift] = draw.distinct(3, 2, 9);
      draw.require(shift !== 2 * h);
      const pairs = [
        [translated(-shift, 0), point(h - shift, k)],
        [translated(shift, 0), point(h + shift, k)],
        [translated(0, shift), point(h, k + shift)],
        draw.pick([
          [math`-f(x)`, point(h, -k)],
          [math`f(-x)`, point(-h, k)],
        ]),
      ];
      const [left, right, raised, flipped] = pairs.map(
        ([rule, image]) => t`So ${rule} takes the point to ${image}.`,
      );
      return {
        prompt: t`The point ${point(h, k)} is on the graph of \(f\). Match each new rule to where that point moves.`,
        answer: pairs,
        hints: [t`A change inside the parentheses changes \(x\). A change outside changes \(y\).`],
        steps: [
          t`${insideRule} ${left} ${right}`,
          t`${outsideRule} ${raised}`,
          t`${flipRule} ${flipped}`,
        ],
      };
    },
    check: (rule, image, { points: [start] }) =>
      near(valueOf(image), imageOf(start, `y = ${rule}`)),
  }),

  numericChoice('shifted-table', {
    difficulty: 2,
    build(draw) {
      const [right, up, x] = [draw.signed(2, 3), draw.signed(4, 9), draw.int(1, 5)];
      const inputs = ascending([x - right, x, x + right]);
      const outputs = draw.distinct(3, 1, 25);
      const f = (input) => outputs[inputs.indexOf(input)];
      const answer = f(x - right) + up;
      return {
        prompt: t`${say.tableShown} ${defineG(translated(right, up))} ${ask.valueOf(math`g(${x})`)}`,
        figure: tableOf(inputs, f),
        answer,
        wrong: [
          [
            f(x + right) + up,
            t`That reads the row for \(${x + right}\). The input is \(${x} + ${-right} = ${x - right}\).`,
          ],
          [f(x) - right + up, swapsRoles],
          [f(x - right), slip.otherValue(math`f(${x - right})`, math`g(${x})`)],
        ],
        hints: [t`${move.substitute(x, 'x')} Which input does \(f\) get?`],
        steps: [
          [
            move.substitute(x, 'x'),
            math`g(${x}) = f(${x} + ${-right}) + ${up}`,
            math`= f(${x - right}) + ${up}`,
          ],
          [
            t`The table gives \(f(${x - right}) = ${f(x - right)}\).`,
            math`${f(x - right)} + ${up} = ${answer}`,
          ],
        ],
        where: { f },
      };
    },
    check: (value, { formulas: [g, asked], figure }) =>
      near(value, valueOf(asked, { g, f: (x) => new Map(figure.rows).get(x) })),
  }),

  mcq('later-and-higher', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [peak, delay, higher] = [draw.int(4, 6), draw.int(2, 3), draw.int(7, 15)];
      const top = 5 * peak ** 2;
      const height = (right, up) => vertexForm(-5, peak + right, top + up, 't');
      const later = t`Later means that the graph moves right.`;
      return {
        prompt: t`The height of a firework, in meters, is ${height(0, 0)} at \(t\) seconds into a show. An identical one is launched ${delay} seconds later from ${higher} meters higher. Which expression gives its height at \(t\) seconds into the show?`,
        answer: height(delay, higher),
        wrong: [
          [height(-delay, higher), t`That one peaks earlier. ${later}`],
          [height(delay, -higher), wrongWayUp],
          [height(higher, delay), swapsRoles],
        ],
        hints: [t`When does each firework peak, and how high?`],
        steps: [
          t`${say.vertexIs(peak, top)} ${later}`,
          [
            t`${movesAcross(delay)} ${movesUp(higher)}`,
            math`(${peak} + ${delay}, ${top} + ${higher}) = ${point(peak + delay, top + higher)}`,
          ],
          [say.writeVertexForm, height(delay, higher)],
        ],
      };
    },
    check: (second, { formulas: [first], numbers: [delay, higher] }) =>
      [0, 1, 2].every((time) =>
        near(valueOf(second, { t: time + delay }), valueOf(first, { t: time }) + higher),
      ),
  }),

  numericChoice('undo-a-translation', {
    difficulty: 3,
    build(draw) {
      const [h, k] = signedSizes(draw, 2, 1, 4);
      const [right, up] = signedSizes(draw, 2, 2, 7);
      const a = -2 * Math.sign(k);
      const atZero = (across, rise, stretch = a) => stretch * (h - across) ** 2 + k - rise;
      draw.require(Math.abs(h - right) > 2 && Math.abs(h - right) < 7);
      const undo = t`The graph shown has already been moved. Move its vertex back to get the vertex of \(f\).`;
      const sameShape = t`Moving a parabola does not change \(a\). One step sideways from the vertex changes the height by \(a\).`;
      return {
        prompt: t`The graph of \(y = ${translated(right, up)}\) is shown, where \(f\) is a quadratic function. ${ask.valueOf('f(0)')}`,
        figure: parabolaGraph({ a, h, k }, [h - 1, h, h + 1]),
        answer: atZero(right, up),
        wrong: [
          [atZero(-right, -up), t`That makes the move again instead of undoing it.`],
          [atZero(0, 0), t`That treats the graph shown as the graph of \(f\).`],
          [atZero(right, 0), t`That undoes only the sideways move.`],
          [atZero(right, up, a / 2), mistake.assumesA(a / 2, a)],
        ],
        hints: [undo, sameShape],
        steps: [
          [translated(right, up), t`${movesAcross(right)} ${movesUp(up)}`],
          [undo, math`(${h} + ${-right}, ${k} + ${-up}) = ${point(h - right, k - up)}`],
          [
            t`${sameShape} Here it goes from \(${k}\) to \(${k + a}\).`,
            math`a = ${k + a} - ${k} = ${a}`,
          ],
          [say.writeVertexForm, math`f(x) = ${vertexForm(a, h - right, k - up)}`],
          [
            move.substitute(0, 'x'),
            math`f(0) = ${terms(math`${a}(${right - h})^2`, k - up)} = ${atZero(right, up)}`,
          ],
        ],
        where: { a, f: (x) => a * (x + right - h) ** 2 + k - up },
      };
    },
    check(value, { equations: [shown], figure }) {
      const [, call] = shown.match(/(f\(.*?\))/);
      const [x] = solve(`${call} = 0`, { f: 'f(x) = x' });
      return holds(shown, { x, y: outputOf(figure.curves[0], x), f: () => value });
    },
  }),

  mcq('flip-and-shift', {
    difficulty: 3,
    build(draw) {
      const [h, k] = signedSizes(draw, 2, 1, 5);
      const [right, up] = signedSizes(draw, 2, 2, 9);
      const a = draw.int(2, 3);
      const [b, c] = [-2 * a * h, a * h ** 2 + k];
      const findVertex = t`Find the vertex of \(f\) first.`;
      const newOutput = t`Each output of \(f\) is subtracted from \(${up}\).`;
      const noFlip = t`That misses the flip. ${newOutput}`;
      return {
        prompt: t`${defineF(poly([a, b, c]))} What is the vertex of the graph of \(y = ${up} - ${translated(right, 0)}\)?`,
        answer: point(h + right, up - k),
        wrong: [
          [point(h - right, up - k), wrongWayAcross],
          [point(h + right, up + k), noFlip],
          [point(h - right, up + k), t`${noFlip} ${insideRule}`],
        ],
        hints: [findVertex, t`${insideRule} ${newOutput}`],
        steps: [
          [t`${findVertex} ${say.vertexShortcut}`, math`-\frac{${b}}{2(${a})} = ${h}`],
          [move.substitute(h, 'x'), math`f(${h}) = ${a * h ** 2} + ${b * h} + ${c} = ${k}`],
          [movesAcross(right), math`${h} + ${right} = ${h + right}`],
          [newOutput, math`${up} - ${k} = ${up - k}`],
          say.vertexIs(h + right, up - k),
        ],
      };
    },
    check: (vertex, { equations: [f, moved] }) =>
      near(valueOf(vertex), imageOf(vertexOf(f), moved)),
  }),

  gridIn('shift-hidden-in-a-coefficient', {
    difficulty: 3,
    build(draw) {
      const [prime, inBase, inRatio] = draw.pick([
        [2, 2, 3],
        [2, 2, 5],
        [2, 3, 2],
        [2, 3, 4],
        [2, 3, 5],
        [3, 2, 3],
        [3, 3, 2],
        [2, 4, 3],
      ]);
      const [base, ratio, start] = [prime ** inBase, prime ** inRatio, draw.pick([5, 7, 11])];
      const k = frac(inRatio, inBase);
      const shiftIt = t`Moving right by \(k\) gives \(f(x - k)\). Subtracting \(k\) in the exponent divides by \(${base}^k\).`;
      const sameBase = t`Write ${base} and ${ratio} as powers of ${prime}.`;
      return {
        prompt: t`In the \(xy\)-plane, the graph of \(f(x) = ${exponential(start * ratio, base)}\) is translated \(k\) units right. The result is the graph of \(g(x) = ${exponential(start, base)}\). ${ask.valueOf('k')}`,
        answer: k,
        wrong: [
          [k.neg(), wrongWayAcross],
          [ratio, slip.otherValue(math`${base}^k`, 'k')],
          [frac(ratio, base), mistake.exponentAsFactor],
        ],
        hints: [shiftIt, sameBase],
        steps: [
          [shiftIt, math`f(x - k) = \frac{${start * ratio}}{${base}^k}(${base})^x`],
          [
            t`The number in front must be ${start}.`,
            math`${base}^k = \frac{${start * ratio}}{${start}} = ${ratio}`,
          ],
          [sameBase, math`${prime}^{${inBase}k} = ${prime}^${inRatio}`],
          [t`The exponents must be equal.`, math`${inBase}k = ${inRatio}`, math`k = ${k}`],
        ],
        where: { k },
      };
    },
    check: (k, { equations: [f, g] }) =>
      [0, 1].every((x) => near(outputOf(f, x), outputOf(g, x + k))),
  }),
];
