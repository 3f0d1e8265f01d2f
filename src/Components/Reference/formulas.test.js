import { figureFaults } from '@/figures/checkFigure';
import { createMeasure } from '@/figures/measure';
import english from '@/i18n/locales/en.json';
import { typeset } from '@/typeset/typeset';

import { FORMULA_GROUPS } from './formulas';

const measure = createMeasure(typeset);

test.each(Object.values(FORMULA_GROUPS).flat())(
  'the $id is described, drawn to scale and typeset',
  ({ id, figure, formulas }) => {
    const { description } = english.reference.shapes[id];

    expect(figureFaults({ ...figure, description }, { measure, compact: true })).toEqual([]);
    expect(() => formulas.map((tex) => typeset(tex))).not.toThrow();
  },
);
