import { compile, lettersIn } from './compile.js';
import { compileLink, samplesFor } from './relations.js';
import { rootsOf } from './roots.js';

const FLIPPED = { '<': '>', '>': '<', '\\le': '\\ge', '\\ge': '\\le' };
const SLICES = 6;

export const lettersOfLinks = (links) =>
  lettersIn(...links.flatMap(({ left, right }) => [left, right]));

function gapOf({ left, right }) {
  return compile({ op: '+', args: [left, { op: 'negate', args: [right] }] });
}

/** Where a link's two sides meet as `letter` varies and the other letters stay at `fixed`. */
export function meetingPoints(link, letter, fixed = {}) {
  const gap = gapOf(link);
  const values = { ...fixed };
  return rootsOf((x) => {
    values[letter] = x;
    return gap(values);
  });
}

/** Whether one link is the other with terms moved across and both sides scaled. */
function isRescaling(link, other) {
  const gaps = [gapOf(link), gapOf(other)];
  const [scale, ...rest] = samplesFor(lettersOfLinks([link, other]), { wide: true })
    .map((values) => gaps[0](values) / gaps[1](values))
    .filter((ratio) => !Number.isNaN(ratio));
  const isConstant = rest.length > 0 && rest.every((ratio) => Math.abs(ratio / scale - 1) < 1e-8);
  const expected = scale < 0 ? (FLIPPED[other.relation] ?? other.relation) : other.relation;
  return isConstant && link.relation === expected;
}

/** Compares two statements along one letter: at every boundary of either, and on both sides of it. */
function compareAlong(letter, fixed, statements) {
  const boundaries = statements.flat().flatMap((link) => meetingPoints(link, letter, fixed));
  const probes = boundaries.flatMap((x) =>
    [-1, 0, 1].map((side) => x + side * 1e-3 * (1 + Math.abs(x))),
  );
  const [first, second] = statements.map((links) => {
    const tests = links.map((link) => compileLink(link));
    return probes.map((x) => tests.every((test) => test({ ...fixed, [letter]: x })));
  });
  return {
    agree: first.every((isTrue, index) => isTrue === second[index]),
    shareASolution: first.includes(true),
  };
}

/** Whether two statements, each a list of links that hold together, have the same solutions. */
export function haveSameSolutions(links, others) {
  if (links.length === others.length) {
    const covers = (some, all) =>
      all.every((link) => some.some((other) => isRescaling(link, other)));
    if (covers(links, others) && covers(others, links)) return true;
  }
  const letters = lettersOfLinks([...links, ...others]);
  const slices = letters.length > 1 ? samplesFor(letters).slice(0, SLICES) : [{}];
  let hasEvidence = false;

  for (const [index, fixed] of slices.entries()) {
    const result = compareAlong(letters[index % letters.length], fixed, [links, others]);
    if (!result.agree) return false;
    hasEvidence ||= result.shareASolution;
  }
  return hasEvidence;
}
