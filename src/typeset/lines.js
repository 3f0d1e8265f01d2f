import {
  closes,
  endsValue,
  isProduct,
  isRelation,
  isSeparator,
  isSign,
  opens,
} from './operators.js';
import { edgesOf, moveEdges } from './outlines.js';

const COST = { line: 10, sign: 4, product: 7, bracket: 14, unevenness: 3, shrinking: 150 };
const LINE_GAP = 0.5;
const MIN_LINE_PITCH = 1.6;
const INDENT = 1;

export function moveSymbols(symbols, dx, dy) {
  return symbols.map((symbol) => ({
    ...symbol,
    ...moveEdges(symbol, dx, dy),
    x: symbol.x + dx,
    y: symbol.y + dy,
    baseline: symbol.baseline + dy,
  }));
}

function costOfBreak(previous, symbol) {
  if (!previous.inside && isSeparator(previous)) return 0;
  if (symbol.inside || !endsValue(previous)) return undefined;
  if (isRelation(symbol)) return 0;
  if (isSign(symbol)) return COST.sign;
  if (isProduct(symbol) || (closes(previous) && opens(symbol))) return COST.product;
  return undefined;
}

function findBreaks(symbols) {
  const breaks = [];
  let brackets = 0;
  symbols.forEach((symbol, index) => {
    const cost = index > 0 ? costOfBreak(symbols[index - 1], symbol) : undefined;
    if (cost !== undefined) breaks.push({ index, cost: cost + brackets * COST.bracket });
    if (!symbol.inside && opens(symbol)) brackets += 1;
    if (!symbol.inside && closes(symbol)) brackets -= 1;
  });
  return breaks;
}

function costOfLine(symbols, room) {
  const { left, right } = edgesOf(symbols);
  const share = (right - left) / room;
  const misfit = share > 1 ? COST.shrinking * (share - 1) : COST.unevenness * (1 - share) ** 2;
  return COST.line + misfit;
}

function lineOf(symbols) {
  const { left, right, top, bottom } = edgesOf(symbols);
  return {
    width: right - left,
    height: -top,
    depth: bottom,
    symbols: moveSymbols(symbols, -left, 0),
  };
}

/**
 * Splits a formula wider than `room` ems into lines, each a formula: before a relation if it can,
 * then before an operator, and inside brackets last. A line that is still too wide, because it has
 * nowhere to break or misses by a hair, is for the caller to shrink.
 */
export function breakFormula(formula, room) {
  const { symbols } = formula;
  if (formula.width <= room || symbols.length === 0) return [formula];

  const best = [{ index: 0, cost: 0, lines: [] }];
  for (const { index, cost } of [...findBreaks(symbols), { index: symbols.length, cost: 0 }]) {
    const ways = best.map((start) => {
      const line = symbols.slice(start.index, index);
      const total = start.cost + cost + costOfLine(line, room);
      return { index, cost: total, lines: [...start.lines, line] };
    });
    best.push(ways.reduce((cheapest, way) => (way.cost < cheapest.cost ? way : cheapest)));
  }
  return best.at(-1).lines.map(lineOf);
}

/** Sets lines under each other as one formula, on the first one's baseline. */
export function stackLines(lines, indents) {
  let baseline = 0;
  const symbols = lines.flatMap((line, index) => {
    if (index > 0)
      baseline += Math.max(lines[index - 1].depth + LINE_GAP + line.height, MIN_LINE_PITCH);
    return moveSymbols(line.symbols, indents[index], baseline);
  });
  return {
    width: Math.max(...lines.map((line, index) => indents[index] + line.width)),
    height: lines[0].height,
    depth: baseline + lines.at(-1).depth,
    symbols,
  };
}

/** A formula broken to fit `room` ems, with the lines after the first indented. */
export function wrapFormula(formula, room) {
  const lines = breakFormula(formula, room);
  if (lines.length === 1) return formula;
  const indentOf = (line) => Math.max(0, Math.min(INDENT, room - line.width));
  return stackLines(lines, [0, ...lines.slice(1).map(indentOf)]);
}
