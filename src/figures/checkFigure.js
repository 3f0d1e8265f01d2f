import { z } from 'zod';

import { checkedKinds } from './checkedKinds.js';
import { drawingFaults } from './drawingFaults.js';

// What a card, and an answer option, leave for a figure on screens 320 and 390 points wide.
const WIDTHS = { full: [256, 326], compact: [200, 260] };

const schemas = new Map(
  Object.entries(checkedKinds).map(([kind, { fields }]) => [
    kind,
    z.strictObject({ kind: z.string(), description: z.string().trim().min(1), ...fields }),
  ]),
);

function describeIssue(issue, schema) {
  const field = z.core.toDotPath(issue.path);
  if (issue.code !== 'unrecognized_keys') return `${field}: ${issue.message}`;
  const unknown = `unknown field "${issue.keys.join('", "')}"`;
  if (field) return `${field}: ${unknown}`;
  return `${unknown}; the fields are ${Object.keys(schema.shape).join(', ')}`;
}

function faultsOfKnownKind(figure, { measure, compact }) {
  const schema = schemas.get(figure.kind);
  const { error } = schema.safeParse(figure);
  if (error) return error.issues.map((issue) => describeIssue(issue, schema));

  const { faults, layout } = checkedKinds[figure.kind];
  const widths = compact ? WIDTHS.compact : WIDTHS.full;
  const ownFaults = faults?.(figure, { measure, compact, width: widths[0] }) ?? [];
  if (ownFaults.length > 0 || !layout) return ownFaults;

  for (const width of widths) {
    const found = drawingFaults(layout(figure, { measure, compact, width }));
    if (found.length > 0) return found.map((fault) => `at ${width} points wide, ${fault}`);
  }
  return [];
}

/** Messages for a figure's author; none when it is sound. `compact` checks an answer option. */
export function figureFaults(figure, { measure, compact = false }) {
  if (!schemas.has(figure?.kind)) {
    const known = [...schemas.keys()].join(', ');
    return [`unknown figure kind "${figure?.kind}"; the kinds are ${known}`];
  }
  const named = (fault) => `${figure.kind}: ${fault}`;
  try {
    return faultsOfKnownKind(figure, { measure, compact }).map(named);
  } catch (error) {
    return [named(`cannot be drawn: ${error.message}`)];
  }
}
