import { bind, functionRule, isStatement, linksOf } from '../evaluator/bind.js';
import { RELATIONS } from '../evaluator/parse.js';
import { isAlwaysTrue } from '../evaluator/relations.js';
import { haveSameSolutions, lettersOfLinks } from '../evaluator/solutions.js';
import { tokenize } from '../evaluator/tokens.js';
import { faultIf, formulasIn } from './walk.js';

/** `{ k: 1, x: [2, 3] }` as the cases `{ k: 1, x: 2 }` and `{ k: 1, x: 3 }`. */
function casesOf(where = {}) {
  if (Array.isArray(where)) return where.flatMap(casesOf);
  return Object.entries(where).reduce(
    (cases, [name, values]) =>
      cases.flatMap((others) => [values].flat().map((value) => ({ ...others, [name]: value }))),
    [{}],
  );
}

/** The functions that formulas such as `f(x) = 2x + 1` define. The first rule for a name counts. */
function functionsIn(formulas) {
  const functions = {};
  for (const formula of formulas) {
    const rule = functionRule(formula);
    const usesInput = rule && tokenize(rule.body).some((token) => token.name === rule.input);
    if (usesInput) functions[rule.name] ??= formula;
  }
  return functions;
}

/** A prompt may hold notation that the evaluator does not know. It is then no premise. */
function premiseLinks(premise, values) {
  try {
    return bind(premise, values).map(linksOf);
  } catch {
    return [];
  }
}

function followsFrom(premises, links, values) {
  const statements = premises
    .flatMap((premise) => premiseLinks(premise, values))
    .filter((statement) => lettersOfLinks(statement).length > 0);
  const restates = (some) =>
    lettersOfLinks(some).length > 0 && statements.some((other) => haveSameSolutions(some, other));
  const open = links.filter((link) => !isAlwaysTrue(link));
  return open.every((link) => restates([link])) || (open.length > 1 && restates(open));
}

/** True in one of the cases, or with the same solutions as one of the premises. */
function isProved(tex, { cases, premises }) {
  const functions = functionsIn(premises);
  const readings = [...cases, {}].map((each) => {
    const values = { ...functions, ...each };
    return { values, chains: bind(tex, values).map(linksOf) };
  });
  return readings[0].chains.every(
    (_, index) =>
      readings.slice(0, cases.length).some(({ chains }) => chains[index]?.every(isAlwaysTrue)) ||
      readings.some(
        ({ chains, values }) => chains[index] && followsFrom(premises, chains[index], values),
      ),
  );
}

function notTrue(tex, { cases, premises }) {
  const lettersWith = (values) =>
    lettersOfLinks(bind(tex, { ...functionsIn(premises), ...values }).flatMap(linksOf));
  const unknown = lettersWith(cases[0]);
  if (unknown.length > 0) {
    return `\\(${tex}\\) is false, or needs a value for ${unknown.join(', ')} in "where"`;
  }
  const settings = cases.map((values) =>
    lettersWith({})
      .map((name) => `${name} = ${values[name]}`)
      .filter((text) => !text.endsWith('undefined'))
      .join(', '),
  );
  const when = [...new Set(settings)].join(' or ');
  return `\\(${tex}\\) is false${when && ` where ${when}`}`;
}

function arithmeticFaults(tex) {
  const isFalse = bind(tex)
    .flatMap(linksOf)
    .some((link) => lettersOfLinks([link]).length === 0 && !isAlwaysTrue(link));
  return faultIf(isFalse, `\\(${tex}\\) is false`);
}

function statementFaults(tex, marks, context) {
  if (marks.includes('definition')) {
    const letters = new Set(tokenize(tex).flatMap((token) => token.name ?? []));
    return faultIf(
      letters.size < 2,
      `\\(${tex}\\) is no general formula, so it cannot be a definition`,
    );
  }
  if (marks.includes('untrue')) {
    return faultIf(isProved(tex, context), `\\(${tex}\\) is marked untrue, but it is true`);
  }
  if (context.onlyArithmetic) return arithmeticFaults(tex);
  return isProved(tex, context) ? [] : [notTrue(tex, context)];
}

/** A lone `<`, or `x = ?`, claims nothing. */
function isClaim(tex) {
  const tokens = tokenize(tex);
  const isOpenEnded = [tokens[0], tokens.at(-1)].some((token) => RELATIONS.includes(token));
  return isStatement(tex) && !isOpenEnded && !/\?|\\square/.test(tex);
}

/**
 * Proves every equation and inequality in `data`. A formula that starts with = continues the one
 * before it. With `onlyArithmetic`, statements about letters are let be, since they may quote a mistake.
 */
export function truthFaults(data, { where, given = [], onlyArithmetic = false }) {
  const premises = formulasIn(given)
    .map(({ formula }) => formula.tex)
    .filter(isStatement);
  let tex = '';

  return formulasIn(data).flatMap(({ formula, localValues }) => {
    try {
      tex = /^(=|\\approx)./.test(formula.tex) ? `${tex} ${formula.tex}` : formula.tex;
      if (!isClaim(tex)) return [];
      const cases = casesOf(where).flatMap((outer) =>
        casesOf(localValues).map((local) => ({ ...outer, ...local })),
      );
      return statementFaults(tex, formula.marks, { cases, premises, onlyArithmetic });
    } catch (error) {
      return [error.message];
    }
  });
}
