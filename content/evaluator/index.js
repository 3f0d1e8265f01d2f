import { remember } from '../../src/rules/remember.js';
import { bind, linksOf } from './bind.js';
import { compile, contains, lettersIn } from './compile.js';
import { compileLink, isAlwaysTrue } from './relations.js';
import { haveSameSolutions, lettersOfLinks, meetingPoints } from './solutions.js';

const PRINTED_NUMBER = /^[−-]?\$?(\d{1,3}(,\d{3})+|\d*)(\.\d+)?(?<=\d)%?$/;

/** The number in `$1,200`, `−3` or `15%`. */
export const plainValue = (text) => Number(text.replace('−', '-').replace(/[$,%]/g, ''));

function statementLinks(source, values) {
  const links = bind(source, values).flatMap(linksOf);
  if (links.length === 0) throw new Error(`"${source}" is not an equation or inequality`);
  return links;
}

/** The value of a printed expression: a number, `[x, y]` for a point, or NaN where undefined. */
export function valueOf(source, values) {
  if (typeof source === 'string' && PRINTED_NUMBER.test(source)) return plainValue(source);
  // Being handed to Array.map must be harmless.
  const chains = bind(source, typeof values === 'object' ? values : {});
  if (chains.length !== 1 || chains[0].sides.length !== 1) {
    throw new Error(`"${source}" is not one expression`);
  }
  const [tree] = chains[0].sides;
  const unknown = lettersIn(tree);
  if (unknown.length > 0) throw new Error(`"${source}" needs a value for ${unknown.join(', ')}`);
  return compile(tree)({});
}

/** Whether every printed statement is true. Letters given no value must not matter. */
export const holds = (source, values) => statementLinks(source, values).every(isAlwaysTrue);

/** Whether two expressions are always equal, or two statements have the same solutions. */
export function equivalent(source, otherSource, values) {
  const [chains, others] = [source, otherSource].map((each) => bind(each, values));
  const [links, otherLinks] = [chains, others].map((each) => each.flatMap(linksOf));
  if (links.length > 0 && otherLinks.length > 0) return haveSameSolutions(links, otherLinks);
  if (links.length > 0 || otherLinks.length > 0 || chains.length !== others.length) return false;
  return chains.every(({ sides: [left] }, index) =>
    isAlwaysTrue({ left, relation: '=', right: others[index].sides[0] }),
  );
}

function solveLinks(links) {
  const letters = lettersOfLinks(links);
  if (letters.length > 1) throw new Error(`give values for all but one of ${letters.join(', ')}`);
  const [letter] = letters;
  const tests = links.map((link) => compileLink({ ...link, relation: '=' }));
  const [solved] = links.filter((link) => !isAlwaysTrue(link));
  if (!solved) throw new Error('every number is a solution: use countSolutions');
  return meetingPoints(solved, letter).filter((x) =>
    tests.every((test, index) => links[index] === solved || test({ [letter]: x })),
  );
}

// A check runs once for each candidate answer, and mostly solves the same equation each time.
const solveOnce = remember((json) => solveLinks(JSON.parse(json)));

/** The real solutions for the one letter that has no value, in increasing order. */
export function solve(source, values) {
  const links = statementLinks(source, values);
  const callsCode = links.some(
    ({ left, right }) => contains(left, 'call') || contains(right, 'call'),
  );
  return callsCode ? solveLinks(links) : [...solveOnce(JSON.stringify(links))];
}

/** 0, 1, 2, … or Infinity. */
export const countSolutions = (source, values) =>
  holds(source, values) ? Infinity : solve(source, values).length;
