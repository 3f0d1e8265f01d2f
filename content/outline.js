export const unitIds = ['algebra', 'advanced', 'data', 'geometry', 'test-day'];

/**
 * In teaching order. `perTest` is how many of the real test's 44 questions a skill gets, and
 * `figurePercent` how many in a hundred of those come with a figure or table.
 */
export const skills = [
  {
    id: 'foundations',
    unitId: 'algebra',
    perTest: 0,
    lessonIds: [
      'signed-numbers',
      'order-of-operations',
      'equivalent-fractions',
      'adding-fractions',
      'multiplying-fractions',
      'decimals-and-rounding',
      'powers-and-roots',
      'variables-and-like-terms',
      'distributing',
      'coordinate-plane',
      'words-to-math',
    ],
  },
  {
    id: 'A1',
    unitId: 'algebra',
    perTest: 2.7,
    figurePercent: 0,
    lessonIds: [
      'two-step-equations',
      'multi-step-equations',
      'solve-for-an-expression',
      'how-many-solutions',
      'equations-from-stories',
    ],
  },
  {
    id: 'A2',
    unitId: 'algebra',
    perTest: 4.1,
    figurePercent: 22,
    lessonIds: [
      'function-notation',
      'slope',
      'slope-intercept-form',
      'line-from-points',
      'linear-models',
      'interpret-linear-models',
    ],
  },
  {
    id: 'A3',
    unitId: 'algebra',
    perTest: 3.6,
    figurePercent: 27,
    lessonIds: [
      'standard-form',
      'two-quantity-constraints',
      'parallel-perpendicular',
      'shifting-lines',
    ],
  },
  {
    id: 'A4',
    unitId: 'algebra',
    perTest: 3.1,
    figurePercent: 13,
    lessonIds: [
      'systems-by-graph',
      'substitution',
      'elimination',
      'system-shortcuts',
      'system-solution-count',
      'system-word-problems',
    ],
  },
  {
    id: 'A5',
    unitId: 'algebra',
    perTest: 1.8,
    figurePercent: 21,
    lessonIds: [
      'solving-inequalities',
      'inequality-word-problems',
      'inequality-graphs',
      'inequality-systems',
    ],
  },
  {
    id: 'B1',
    unitId: 'advanced',
    perTest: 2.4,
    figurePercent: 0,
    lessonIds: [
      'exponent-rules',
      'rational-exponents',
      'adding-polynomials',
      'multiplying-polynomials',
      'common-factors-and-squares',
      'factoring-trinomials',
      'matching-coefficients',
      'rational-expressions',
    ],
  },
  {
    id: 'B2',
    unitId: 'advanced',
    perTest: 4.4,
    figurePercent: 8,
    lessonIds: [
      'zero-product',
      'completing-the-square',
      'quadratic-formula',
      'sum-product-of-roots',
      'discriminant',
      'absolute-value-equations',
      'radical-equations',
      'rational-equations',
      'rearranging-formulas',
      'line-meets-curve',
    ],
  },
  {
    id: 'B3',
    unitId: 'advanced',
    perTest: 7.4,
    figurePercent: 24,
    lessonIds: [
      'nonlinear-function-values',
      'parabola-vertex',
      'quadratic-forms',
      'quadratic-models',
      'exponential-models',
      'exponential-graphs',
      'exponential-time-units',
      'polynomial-graphs',
      'rational-radical-graphs',
      'function-transformations',
    ],
  },
  {
    id: 'C1',
    unitId: 'data',
    perTest: 1.6,
    figurePercent: 3,
    lessonIds: ['ratios-and-proportions', 'rates-and-density', 'unit-conversion'],
  },
  {
    id: 'C2',
    unitId: 'data',
    perTest: 1.6,
    figurePercent: 7,
    lessonIds: ['percent-basics', 'percent-change', 'reverse-and-chained-percents'],
  },
  {
    id: 'C3',
    unitId: 'data',
    perTest: 1.8,
    figurePercent: 63,
    lessonIds: ['mean-median-range', 'frequency-displays', 'box-plots-and-spread', 'outliers'],
  },
  {
    id: 'C4',
    unitId: 'data',
    perTest: 1.6,
    figurePercent: 93,
    lessonIds: ['scatterplots', 'line-of-best-fit', 'choosing-a-model'],
  },
  {
    id: 'C5',
    unitId: 'data',
    perTest: 0.8,
    figurePercent: 57,
    lessonIds: ['probability-basics', 'conditional-probability'],
  },
  {
    id: 'C6',
    unitId: 'data',
    perTest: 0.4,
    figurePercent: 14,
    lessonIds: ['samples-and-margin-of-error'],
  },
  { id: 'C7', unitId: 'data', perTest: 0.1, figurePercent: 17, lessonIds: ['judging-studies'] },
  {
    id: 'D1',
    unitId: 'geometry',
    perTest: 1.8,
    figurePercent: 17,
    lessonIds: [
      'area-and-perimeter',
      'prisms-and-cylinders',
      'cones-pyramids-spheres',
      'surface-area',
      'scale-factors',
    ],
  },
  {
    id: 'D2',
    unitId: 'geometry',
    perTest: 2.2,
    figurePercent: 63,
    lessonIds: [
      'angles-and-parallel-lines',
      'triangle-angles',
      'similar-triangles',
      'congruence-and-proof',
    ],
  },
  {
    id: 'D3',
    unitId: 'geometry',
    perTest: 1.5,
    figurePercent: 48,
    lessonIds: [
      'pythagorean-theorem',
      'special-right-triangles',
      'trig-ratios',
      'trig-relationships',
    ],
  },
  {
    id: 'D4',
    unitId: 'geometry',
    perTest: 1.5,
    figurePercent: 13,
    lessonIds: [
      'arcs-and-sectors',
      'circle-angles-and-tangents',
      'radians-and-unit-circle',
      'circle-equations',
      'circle-general-form',
    ],
  },
  {
    id: 'test-day',
    unitId: 'test-day',
    perTest: 0,
    lessonIds: [
      'how-the-test-works',
      'entering-answers',
      'reference-sheet',
      'reading-the-question',
      'backsolve-and-pick-numbers',
      'calculator-intersections',
      'calculator-sliders',
      'calculator-regression',
      'calculator-stats-and-modes',
      'pacing-and-review',
    ],
  },
];

export const outline = skills
  .flatMap(({ id: skillId, unitId, lessonIds }) => lessonIds.map((id) => ({ id, unitId, skillId })))
  .map((lesson, index) => ({ ...lesson, order: index + 1 }));

export const testSkills = skills.filter((skill) => skill.perTest > 0);

/** The first lesson of each unit ships inside the app. */
export const starterLessonIds = unitIds.map(
  (unitId) => outline.find((lesson) => lesson.unitId === unitId).id,
);
