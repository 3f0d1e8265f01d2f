import { matchSymbols, onOneSide } from './matchSymbols.js';
import { edgesOf } from './outlines.js';

const SAME_JOURNEY = 0.05;
const HOP_EMS = 0.9;
const HEADROOM_EMS = 0.25;

const isSameJourney = (a, b) =>
  Object.keys(a).every((part) => Math.abs(a[part] - b[part]) < SAME_JOURNEY);

/** A taller old line starts lower, by this many points, so that it stays clear of the caption. */
const dropOf = (before, after) =>
  Math.max(0, Math.round(before.height * before.size - (after.height + HEADROOM_EMS) * after.size));

/**
 * A term that changes sides goes round the equals sign: over it rightward and under it leftward,
 * so that two never collide. One that joins or leaves a denominator is low already, and dips.
 */
function hopOf(source, target) {
  if (onOneSide(source, target)) return 0;
  if ([source, target].some(({ y, baseline }) => y > baseline)) return HOP_EMS / 2;
  return target.side === 'right' ? -HOP_EMS : HOP_EMS;
}

function journeyOf(source, before, target, after) {
  const scale = (source.scale * before.size) / (target.scale * after.size);
  const middle = ((after.depth - after.height) / 2) * after.size;
  const fromCentre = ({ x, y }, { width, size }) => [(x - width / 2) * size, y * size - middle];
  const [fromX, fromY] = fromCentre(source, before);
  const [toX, toY] = fromCentre(target, after);
  return {
    dx: fromX - toX * scale,
    dy: fromY + dropOf(before, after) - toY * scale,
    scale,
    hop: hopOf(source, target) * after.size,
  };
}

/** One box, in ems, for each `\class{changed}`, or for each line of one that was broken. */
export function findChanges({ symbols }) {
  const groups = new Map();
  for (const symbol of symbols.filter(({ change }) => change)) {
    const key = `${symbol.change} ${symbol.baseline}`;
    groups.set(key, [...(groups.get(key) ?? []), symbol]);
  }
  return [...groups.values()].map(edgesOf);
}

/**
 * How one centred formula turns into the next; each comes with the font `size` it is set at.
 * Gives the symbols that fade out and in, and groups that slide `from` an offset in points and a
 * scale about the new formula's centre. Symbols that make the same journey share a group.
 */
export function planMove(before, after) {
  if (!before) return { leaving: [], sliding: [], entering: after.symbols, drop: 0 };
  const sources = matchSymbols(before.symbols, after.symbols);

  const sliding = [];
  after.symbols.forEach((symbol, index) => {
    if (sources[index] === null) return;
    const from = journeyOf(before.symbols[sources[index]], before, symbol, after);
    const group = sliding.find((other) => isSameJourney(other.from, from));
    if (group) group.symbols.push(symbol);
    else sliding.push({ from, symbols: [symbol] });
  });

  return {
    leaving: before.symbols.filter((_symbol, index) => !sources.includes(index)),
    sliding,
    entering: after.symbols.filter((_symbol, index) => sources[index] === null),
    drop: dropOf(before, after),
  };
}
