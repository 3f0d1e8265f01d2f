import { Formula, Message, Prose } from '../kit/values.js';

function childrenOf(node) {
  if (node instanceof Prose) return node.parts;
  if (node instanceof Message) return Object.values(node.values);
  return Array.isArray(node) || node?.constructor === Object ? Object.values(node) : [];
}

/** Each `{ formula, localValues }` in authored data, in reading order. */
export function formulasIn(node, outerValues) {
  const localValues = node?.localValues ?? outerValues;
  if (node instanceof Formula) return [{ formula: node, localValues }];
  return childrenOf(node).flatMap((child) => formulasIn(child, localValues));
}

export function messagesIn(node) {
  const own = node instanceof Message ? [node.text] : [];
  return [...own, ...childrenOf(node).flatMap(messagesIn)];
}

/** The advice of each `[pattern, advice]` rule that `text` breaks. */
export function brokenRules(rules, text) {
  return rules.flatMap(([pattern, advice]) => {
    const match = pattern.exec(text);
    return match ? [`"${match[0].trim()}" in "${text}": ${advice}`] : [];
  });
}

export const faultIf = (condition, message) => (condition ? [message] : []);
