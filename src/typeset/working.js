import { stackLines, wrapFormula } from './lines.js';
import { isRelation } from './operators.js';

const relationAt = ({ symbols }) =>
  symbols.find((symbol) => !symbol.inside && isRelation(symbol))?.x;

/**
 * How far to indent each formula so that their equals signs form a column, as on paper.
 * Where that would be wider than `room` ems, they are centred instead.
 */
export function alignFormulas(formulas, room) {
  const alignOn = (anchorOf) => {
    const column = Math.max(...formulas.map(anchorOf));
    const indents = formulas.map((formula) => column - anchorOf(formula));
    return { indents, width: Math.max(...formulas.map(({ width }, at) => indents[at] + width)) };
  };
  const middleOf = (formula) => formula.width / 2;
  const aligned = alignOn((formula) => relationAt(formula) ?? middleOf(formula));
  return aligned.width <= room ? aligned : alignOn(middleOf);
}

/** The lines of one worked step as one formula. Each symbol learns its side of its equation. */
export function layOutStep(formulas, room) {
  const lines = formulas.map((formula) => wrapFormula(withSides(formula), room));
  return stackLines(lines, alignFormulas(lines, room).indents);
}

function withSides(formula) {
  const relation = relationAt(formula);
  if (relation === undefined) return formula;
  const sideOf = (symbol) => (symbol.x < relation ? 'left' : 'right');
  const symbols = formula.symbols.map((symbol) => ({ ...symbol, side: sideOf(symbol) }));
  return { ...formula, symbols };
}
