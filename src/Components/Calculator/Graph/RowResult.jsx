import { memo } from 'react';

import { uses } from '@/calculator/expression/tree';
import { numberText } from '@/calculator/numberText';
import { valueOfRow } from '@/calculator/readRows';
import { isEquationInX, solutionsOf } from '@/calculator/solutions';
import { AppText } from '@/Components/Common';
import { useTranslation } from '@/i18n';

import { UNDER_ROW } from './Swatch';

const SOLUTION_DIGITS = 7;

const solutionText = (x) => `x\u00a0=\u00a0${numberText(x, SOLUTION_DIGITS)}`;

function resultOf(row, settings, t) {
  // `x = 4` and `y = -3` already say all there is to say.
  const isPlain = row.statement?.sides.every(({ size, op }) => size === (op === 'negate' ? 2 : 1));
  if (isPlain) return null;

  if (isEquationInX(row)) {
    const { kind, values } = solutionsOf(row, settings);
    return t(`calculator.solutions.${kind}`, { list: values.map(solutionText).join(',  ') });
  }
  if (!row.expression || uses(row.expression, 'x')) return null;
  const value = valueOfRow(row, settings);
  return Number.isNaN(value) ? t('calculator.undefined') : `= ${numberText(value)}`;
}

/** The value of a row such as `f(3)`, or the solutions of one such as `2x + 3 = x²`. */
export const RowResult = memo(function RowResult({ row, settings }) {
  const { t } = useTranslation();
  const result = resultOf(row, settings, t);
  if (!result) return null;
  return (
    <AppText variant="label" style={UNDER_ROW}>
      {result}
    </AppText>
  );
});
