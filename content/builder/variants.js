import { seededRandom } from '../../src/rules/random.js';
import { Redraw, createDraw } from '../kit/draw.js';
import { toProse } from '../kit/prose.js';
import { mathematicsOf, sha256 } from './encode.js';
import { appearanceOf, isOneOfFour, layOutAnswer } from './options.js';
import { draftSchemas, requireShape } from './schemas.js';

export const MAX_VARIANTS = 10;
const MAX_DRAWS = 5000;
const MAX_REPEATS = 60;
const SORTED_CANDIDATES = 24;

function drawVariant(template, attempt) {
  const { id: templateId, lessonId, skillId, type, difficulty, inTests } = template;
  const { draw, picks } = createDraw(`${templateId} ${attempt}`);
  const draft = requireShape(draftSchemas[type], template.build(draw));

  const prompt = toProse(draft.prompt);
  const figure = draft.figure ?? null;
  const random = seededRandom(`${templateId} ${attempt} options`);
  const { options, answer, traps } = layOutAnswer(type, draft, random);
  const shown = options.map((option) => [option.text, option.figure]);
  const hash = sha256(mathematicsOf([prompt, figure, shown, answer, picks])).slice(0, 8);

  return {
    question: {
      id: `${templateId}#${hash}`,
      ...{ templateId, lessonId, skillId, type, difficulty, inTests },
      ...{ prompt, figure, options, answer, traps },
      hints: draft.hints.map(toProse),
      solutionSteps: draft.steps.map(toProse),
    },
    where: draft.where,
    given: draft.given,
  };
}

/** Other wrong options, or another order, do not make another question. */
function identityOf({ type, prompt, figure, options, answer }) {
  const telling = isOneOfFour({ type }) ? options.filter(({ id }) => id === answer[0]) : options;
  return [appearanceOf({ text: prompt, figure }), ...telling.map(appearanceOf).sort()].join();
}

function drawDistinct(template, count) {
  const variants = new Map();
  const refusals = new Set();
  let repeats = 0;

  for (let attempt = 0; attempt < MAX_DRAWS; attempt += 1) {
    try {
      const variant = drawVariant(template, attempt);
      const identity = identityOf(variant.question);
      if (variants.has(identity)) repeats += 1;
      else variants.set(identity, variant);
    } catch (error) {
      if (!(error instanceof Redraw)) throw error;
      refusals.add(error.message);
    }
    if (variants.size === count || repeats === MAX_REPEATS) break;
  }
  if (variants.size === 0) throw new Error(`every draw failed: ${[...refusals].join(', or ')}`);
  return [...variants.values()];
}

/** Sorted options cannot be shuffled, so keep the variants that spread the key over the positions. */
function withKeysSpread(variants) {
  const seen = {};
  const ranked = variants.map((variant) => {
    const [position] = variant.question.answer;
    seen[position] = (seen[position] ?? 0) + 1;
    return { variant, rank: seen[position] };
  });
  return ranked.sort((a, b) => a.rank - b.rank).map(({ variant }) => variant);
}

/** Up to ten distinct `{ question, where, given }`, the same ones every time. */
export function drawVariants(template) {
  if (template.type !== 'numericChoice') return drawDistinct(template, MAX_VARIANTS);
  return withKeysSpread(drawDistinct(template, SORTED_CANDIDATES)).slice(0, MAX_VARIANTS);
}
