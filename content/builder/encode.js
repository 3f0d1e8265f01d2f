import { createHash } from 'node:crypto';

import { SOURCE_LANGUAGE } from '../../src/course/format.js';
import { remember } from '../../src/rules/remember.js';
import { resolve } from '../../src/course/resolve.js';
import { clean } from '../kit/draw.js';
import { isNumeric } from '../kit/numbers.js';
import { Formula, Literal, Prose, isPrintable } from '../kit/values.js';

export const sha256 = (data) => createHash('sha256').update(data).digest('hex');

/** Derived from the English, so a reworded sentence has no translation until it gets a new one. */
const messageId = remember((english) => sha256(english).slice(0, 10));

export const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

/** The reader regroups thousands within one part, so verbatim text is parted at its commas. */
const partsOf = ({ kind, text }) => (kind === 'text' ? text.split(/(?=,\d{3})/) : [text]);

/** Authored data as it is packed. The English of its messages is added to `strings`. */
export function encode(data, strings) {
  function encodePart(part) {
    if (typeof part === 'string') return part;
    if (part instanceof Formula) return `\\(${part.tex}\\)`;
    if (part instanceof Literal) return partsOf(part).length > 1 ? walk(part) : part.text;
    if (part instanceof Prose) return { $prose: part.parts.map(encodePart) };
    const id = messageId(part.text);
    strings[id] = part.text;
    return [id, mapValues(part.values, encodePart)];
  }

  function walk(node) {
    if (node instanceof Literal) return { $prose: partsOf(node) };
    if (isPrintable(node)) return encodePart(node);
    if (isNumeric(node) && Number.isFinite(Number(node))) return clean(Number(node));
    if (isNumeric(node) || typeof node === 'function')
      throw new Error(`a pack cannot hold ${node}`);
    if (node === null || typeof node !== 'object') return node;
    if (Array.isArray(node)) return node.map(walk);
    const present = Object.entries(node).filter(([, value]) => value !== undefined);
    return mapValues(Object.fromEntries(present), walk);
  }

  return walk(data);
}

/** Authored data as the app shows it in English, by way of the app's own reader. */
export function inEnglish(data) {
  const strings = {};
  return resolve(encode(data, strings), { strings, language: SOURCE_LANGUAGE });
}

/** Authored data without its words, so that rewording or translating it changes nothing. */
export function mathematicsOf(data) {
  const strings = {};
  return JSON.stringify(encode(data, strings), (_key, node) =>
    Array.isArray(node) && Object.hasOwn(strings, String(node[0])) ? Object.values(node[1]) : node,
  );
}
