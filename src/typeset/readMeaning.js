const WRAPPERS = new Set(['math', 'inferredMrow', 'mrow', 'mstyle', 'mpadded', 'TeXAtom']);
const SILENT = new Set(['mphantom', 'mspace']);
const INVISIBLE_OPERATORS = /[\u2061-\u2064]/g;

/**
 * A MathML node as a row of plain data, without the nodes that only group or space things.
 * A token is `{ kind, text }`; a structure such as a fraction is `{ kind, rows }`.
 */
export function readMeaning(node) {
  if (!node || SILENT.has(node.kind)) return [];
  if (WRAPPERS.has(node.kind)) return node.childNodes.flatMap(readMeaning);
  if (!node.isToken) return [{ kind: node.kind, rows: node.childNodes.map(readMeaning) }];

  const text = node.getText().replace(INVISIBLE_OPERATORS, '').trim();
  return text ? [{ kind: node.kind, text }] : [];
}
