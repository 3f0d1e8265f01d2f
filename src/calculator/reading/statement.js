import { InputError } from './InputError.js';
import { parseTokens } from './parseTokens.js';
import { checkLength, tokenize } from './tokens.js';

const POINT_CALL = { type: 'function', text: 'point' };

/** Whether the text is one pair of brackets with a comma directly inside. */
function looksLikePoint(text) {
  let inside =
    text
      .normalize('NFKC')
      .trim()
      .match(/^\((.*)$/)?.[1] ?? '';
  const innermost = /\([^()]*\)/;
  while (innermost.test(inside)) inside = inside.replace(innermost, '');
  return /^[^()]*[,،][^)]*\)?$/.test(inside);
}

/** A row as it was typed: one or two `sides`, and the `relation` between two. */
export function readStatement(text, ownFunctions) {
  checkLength(text);
  const isPoint = looksLikePoint(text);
  const tokens = tokenize(text, { ownFunctions, isPoint });
  if (!tokens.length) return { sides: [] };

  const [relation, ...extra] = tokens.filter(({ type }) => type === 'relation');
  if (isPoint && relation) throw new InputError('pointNeedsTwo');
  if (!relation) return { sides: [parseTokens(isPoint ? [POINT_CALL, ...tokens] : tokens)] };
  if (extra.length) throw new InputError('twoRelations');

  const at = tokens.indexOf(relation);
  if (at === 0) throw new InputError('missingBefore', { symbol: relation.text });
  if (at === tokens.length - 1) throw new InputError('missingAfter', { symbol: relation.text });
  return {
    relation: relation.text,
    sides: [tokens.slice(0, at), tokens.slice(at + 1)].map(parseTokens),
  };
}
