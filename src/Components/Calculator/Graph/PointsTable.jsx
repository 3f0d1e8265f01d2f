import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TABLE_FIELDS, TABLE_LINES } from '@/calculator/fields';
import { FIT_KINDS } from '@/calculator/fit';
import { coordinateText } from '@/calculator/numberText';
import { windowAround } from '@/calculator/viewport';
import { AppText, IconButton, LeftToRight, SegmentedControl } from '@/Components/Common';
import { Formula } from '@/Components/Math';
import { useTranslation } from '@/i18n';
import { useCalculatorStore } from '@/stores/useCalculatorStore';
import { colors, radii, space } from '@/theme';

import { MathField } from '../MathField';
import { Problem } from '../Problem';
import { Swatch } from './Swatch';
import { TABLE_STYLE } from './useGraph';

const AXES = ['x', 'y'];

const { removeTable, setFit, setView, stopEditing } = useCalculatorStore.getState();

function FitResult({ fit: { error, tex, rSquared } }) {
  const { t } = useTranslation();
  if (error) return <Problem error={error} isUnfinished={error.code === 'fitNeedsPoints'} />;
  return (
    <>
      <Formula tex={tex} size={16} />
      <AppText variant="caption" color={colors.softInk}>
        {rSquared === 1
          ? t('calculator.table.exact')
          : t('calculator.table.closest', { value: coordinateText(rSquared) })}
      </AppText>
    </>
  );
}

/** Points, and the curve that fits them best. A blank line always follows the last one in use. */
export const PointsTable = memo(function PointsTable({
  table: { lineCount, errors, points, fit },
}) {
  const { t } = useTranslation();
  const kind = useCalculatorStore((state) => state.fit);
  const editedLine = useCalculatorStore(({ cursor }) =>
    Math.floor(TABLE_FIELDS.indexOf(cursor?.field) / AXES.length),
  );
  const showPoints = () => {
    stopEditing();
    setView({ window: windowAround(points), isSquare: false });
  };

  return (
    <View role="group" aria-label={t('calculator.table.title')} style={styles.table}>
      <LeftToRight style={styles.line}>
        <Swatch {...TABLE_STYLE} />
        <View style={styles.cell}>
          <FitResult fit={fit} />
        </View>
        <IconButton
          icon="scan-outline"
          label={t('calculator.table.show')}
          disabled={!points.length}
          onPress={showPoints}
        />
        <IconButton
          icon="trash-outline"
          label={t('calculator.table.remove')}
          onPress={removeTable}
        />
      </LeftToRight>
      <SegmentedControl
        label={t('calculator.table.fit')}
        options={FIT_KINDS.map((value) => ({ value, title: t(`calculator.table.${value}`) }))}
        value={kind}
        onChange={setFit}
        style={styles.line}
      />
      {TABLE_LINES.slice(0, Math.max(lineCount, editedLine) + 1).map((fields, line) => (
        <Fragment key={line}>
          <LeftToRight style={styles.line}>
            {AXES.map((axis, index) => (
              <MathField
                key={axis}
                field={fields[index]}
                label={t('calculator.table.cell', { axis, number: line + 1 })}
                placeholder={axis}
                isInvalid={Boolean(errors[line]) && line !== editedLine}
                style={styles.cell}
              />
            ))}
          </LeftToRight>
          {errors[line] && line !== editedLine && <Problem error={errors[line]} />}
        </Fragment>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  table: {
    gap: space.xs,
    padding: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.cream3,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  cell: { flex: 1 },
});
