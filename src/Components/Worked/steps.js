export const linesOf = (step) => [step.math ?? []].flat();

/** A step's math as prose, which is what speech and warming take. */
export const mathAsProse = (step) =>
  linesOf(step)
    .map((tex) => `\\(${tex}\\)`)
    .join('\n');

export const stepAsProse = (step) => `${step.caption}\n${mathAsProse(step)}`;

/** A step with no figure keeps the one before it, and `figure: null` clears it. */
export const figureAt = (steps, index) =>
  steps.slice(0, index + 1).findLast((step) => step.figure !== undefined)?.figure;

/** A step's lines as formulas. None if it has no math, or if any of it is bad TeX. */
export function typesetStep(step, typesetter) {
  const formulas = linesOf(step).map((tex) => typesetter?.tryTypeset(tex, { display: true }));
  return formulas.every(Boolean) ? formulas : [];
}
