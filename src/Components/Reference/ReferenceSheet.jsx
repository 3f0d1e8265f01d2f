import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Sheet } from '@/Components/Common';
import { Figure } from '@/Components/Figure';
import { Formula, Prose } from '@/Components/Math';
import { useLargeText } from '@/hooks/useRoom';
import { useTranslation } from '@/i18n';
import { colors, radii, space } from '@/theme';

import { FORMULA_GROUPS } from './formulas';

const FACTS = ['degrees', 'radians', 'angleSum'];

function Heading({ name }) {
  const { t } = useTranslation();
  return (
    <AppText role="heading" variant="label" style={styles.wide}>
      {t(`reference.groups.${name}`)}
    </AppText>
  );
}

const FormulaGroup = memo(function FormulaGroup({ name }) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  return (
    <View style={styles.group}>
      <Heading name={name} />
      {FORMULA_GROUPS[name].map(({ id, figure, formulas, wide }) => (
        <Card key={id} style={[styles.card, (wide || isLarge) && styles.wide]}>
          <AppText variant="captionBold" color={colors.softInk} centered>
            {t(`reference.shapes.${id}.title`)}
          </AppText>
          <View style={[styles.figure, wide && styles.wideFigure]}>
            <Figure
              compact
              figure={{ ...figure, description: t(`reference.shapes.${id}.description`) }}
            />
          </View>
          {formulas.map((tex) => (
            <Formula key={tex} centered tex={tex} size={18} />
          ))}
        </Card>
      ))}
    </View>
  );
});

export function ReferenceSheet({ onClose }) {
  const { t } = useTranslation();
  // The sheet opens with what fits on screen, and the solids follow.
  const showsRest = useDeferredValue(true, false);

  return (
    <Sheet title={t('reference.title')} onClose={onClose}>
      <FormulaGroup name="area" />
      <FormulaGroup name="special" />
      {showsRest && <FormulaGroup name="volume" />}
      <View style={styles.group}>
        <Heading name="angles" />
        <Card style={styles.facts}>
          {FACTS.map((fact) => (
            <Prose key={fact} text={t(`reference.facts.${fact}`)} />
          ))}
        </Card>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  card: {
    width: '40%',
    flexGrow: 1,
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radii.control,
  },
  wide: { width: '100%' },
  figure: {
    width: '100%',
    maxWidth: 168,
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  wideFigure: { maxWidth: 220 },
  facts: { width: '100%', borderRadius: radii.control },
});
