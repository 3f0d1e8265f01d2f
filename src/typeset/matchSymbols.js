import { isRelation, opens } from './operators.js';

const isValue = ({ kind }) => kind === 'mn' || kind === 'mi';
const isScript = ({ role }) => role === 'script';
export const onOneSide = (a, b) => !a.side || !b.side || a.side === b.side;

/** The width tells apart fraction bars, and brackets of different heights. */
const shapeOf = ({ text, left, right, scale, kind }) =>
  isValue({ kind }) ? text : `${text} ${((right - left) / scale).toFixed(1)}`;

/** The 2s of 2x, x² and x + 2 are different things. */
function roleOf(symbol, next) {
  if (symbol.inside?.startsWith('msu')) return 'script';
  const multiplies = next && next.inside === symbol.inside && (next.kind === 'mi' || opens(next));
  return symbol.kind === 'mn' && multiplies && next.x > symbol.x ? 'coefficient' : 'plain';
}

const describe = (symbols) =>
  symbols.map((symbol, index) => ({
    ...symbol,
    index,
    shape: shapeOf(symbol),
    role: roleOf(symbol, symbols[index + 1]),
  }));

/** The longest stretch that both lines share; of equals, the one that travels least. */
function bestRun(before, after, canPair) {
  let best = null;
  for (const target of after) {
    for (const source of before) {
      let length = 0;
      while (canPair(before[source.index + length], after[target.index + length])) length += 1;
      const run = after.slice(target.index, target.index + length);
      // A sign or a bracket travels only with its term.
      if (!run.some((symbol) => isValue(symbol) || isRelation(symbol))) continue;

      const distance = Math.hypot(target.x - source.x, 2 * (target.y - source.y));
      if (!best || length > best.length || (length === best.length && distance < best.distance)) {
        best = { from: source.index, to: target.index, length, distance };
      }
    }
  }
  return best;
}

/** For each symbol of a step, the index of the one it continues in the step before, or null. */
export function matchSymbols(symbolsBefore, symbolsAfter) {
  const [before, after] = [describe(symbolsBefore), describe(symbolsAfter)];
  const sources = after.map(() => null);
  const free = new Set([...before, ...after]);

  function pairRuns(isAllowed) {
    const canPair = (a, b) => free.has(a) && free.has(b) && a.shape === b.shape && isAllowed(a, b);
    for (let run = bestRun(before, after, canPair); run; run = bestRun(before, after, canPair)) {
      for (let offset = 0; offset < run.length; offset += 1) {
        sources[run.to + offset] = run.from + offset;
        free.delete(before[run.from + offset]);
        free.delete(after[run.to + offset]);
      }
    }
  }

  // First what the step left alone, then the last step's result wherever it is put to use.
  pairRuns((a, b) => !b.change && a.role === b.role && onOneSide(a, b));
  pairRuns((a, b) => !b.change && a.change && isScript(a) === isScript(b));

  // Then what the step moved. Where a number was used up, a new one is a result and not a move:
  // the 3 that 6 − 3 comes to is not the 3 that was subtracted.
  const reappears = (old) => after.some((symbol) => free.has(symbol) && symbol.text === old.text);
  const usedUp = before.filter((old) => free.has(old) && old.kind === 'mn' && !reappears(old));
  const isNearArithmetic = (symbol) => usedUp.some((old) => onOneSide(old, symbol));
  pairRuns(
    (a, b) => isScript(a) === isScript(b) && (b.kind !== 'mn' || ![a, b].some(isNearArithmetic)),
  );

  // A line that is mostly new starts afresh, and shares its few symbols by coincidence.
  const isMostlyUnmatched = (values) =>
    values.filter((value) => free.has(value)).length > values.length / 2;
  const unchanged = after.filter((symbol) => isValue(symbol) && !symbol.change);
  const oldValues = before.filter(isValue);
  return isMostlyUnmatched(unchanged) && isMostlyUnmatched(oldValues)
    ? after.map(() => null)
    : sources;
}
