import { questionsOf } from '../builder/pack.js';
import { toProse } from '../kit/prose.js';
import { drawingFaults } from './figures.js';
import { arrivalFaults, checkFaults, gradingFaults } from './key.js';
import { ROOMS, finishFaults, notationFaults } from './notation.js';
import { longKeyFaults, sameValueFaults } from './options.js';
import { lessonShapeFaults, questionShapeFaults, templateShapeFaults } from './shape.js';
import { truthFaults } from './truth.js';
import { grammarFaults, messageFaults, sentenceFaults } from './wording.js';

const proseFaults = (passages) => [
  ...passages.flatMap(sentenceFaults),
  ...notationFaults(passages),
];

function optionFaults(question, { comparesForm }) {
  const texts = question.options.map((option) => option.text);
  return [
    ...texts.flatMap(grammarFaults),
    ...notationFaults(texts, question.type === 'matchPairs' ? ROOMS.tile : ROOMS.option),
    ...question.options.flatMap(({ figure }) => drawingFaults(figure, { compact: true })),
    ...(comparesForm ? [] : sameValueFaults(question)),
  ];
}

/** What a solution may restate: the prompt, and the options that are not wrong. */
function premisesOf({ prompt, options }) {
  return [prompt, options.filter((option) => !option.whyWrong).map((option) => option.text)];
}

function variantFaults({ question, where, given }, template) {
  const { prompt, figure, options, traps, hints, solutionSteps } = question;
  const mistakes = [...options, ...traps].flatMap(({ whyWrong }) => whyWrong ?? []);
  const premises = { where, given: [given, premisesOf(question)] };
  return [
    ...questionShapeFaults(question),
    ...(template.check ? checkFaults(question, template.check) : []),
    ...gradingFaults(question),
    ...truthFaults([hints, solutionSteps], premises),
    ...truthFaults(mistakes, { ...premises, onlyArithmetic: true }),
    ...arrivalFaults(question),
    ...optionFaults(question, template),
    ...finishFaults(question),
    ...proseFaults([prompt, ...hints, ...solutionSteps, ...mistakes]),
    ...messageFaults(question),
    ...notationFaults(figure),
    ...drawingFaults(figure),
  ];
}

const at = (place, faults) => [...new Set(faults)].map((fault) => `${place}: ${fault}`);

/** Variants mostly fail alike, so only the first faulty one is spelled out. */
export function templateFaults(template) {
  const { id, variants } = template;
  const faulty = variants
    .map((variant) => variantFaults(variant, template))
    .filter((faults) => faults.length > 0);
  return [
    ...at(id, [...templateShapeFaults(template), ...longKeyFaults(questionsOf(template))]),
    ...at(`${id} (${faulty.length} of ${variants.length})`, faulty[0] ?? []),
  ];
}

function storyFaults(story) {
  return [
    ...proseFaults([story.text]),
    ...truthFaults(story.text, { onlyArithmetic: true }),
    ...messageFaults(story),
    ...drawingFaults(story.picture),
  ];
}

function workedFaults({ steps, ...premises }) {
  const stepFaults = ({ caption, math, figure }) => [
    ...proseFaults([toProse(caption)]),
    ...truthFaults(caption, premises),
    ...messageFaults([caption, figure]),
    ...notationFaults(math, ROOMS.worked),
    ...notationFaults(figure),
    ...drawingFaults(figure),
  ];
  return [
    ...at(
      'worked',
      truthFaults(
        steps.map((step) => step.math),
        premises,
      ),
    ),
    ...steps.flatMap((step, index) => at(`worked step ${index + 1}`, stepFaults(step))),
  ];
}

function reviewFaults(review) {
  const points = review.map((point) => point.text);
  return [...proseFaults(points), ...truthFaults(points, {}), ...messageFaults(points)];
}

/** Everything that is wrong with a drafted lesson, as messages for its author. */
export function lessonFaults(lesson) {
  return [
    ...at(lesson.id, [
      ...lessonShapeFaults(lesson),
      ...at('story', storyFaults(lesson.story)),
      ...workedFaults(lesson.worked),
      ...at('review', reviewFaults(lesson.review)),
    ]),
    ...lesson.templates.flatMap(templateFaults),
  ];
}
