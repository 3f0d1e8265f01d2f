import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/Components/Common';
import { Drawing } from '@/Components/Figure/Drawing';
import { Goal } from '@/Components/Figure/Goal';
import { Formula } from '@/Components/Math';
import { angleTex, coordinatesTex } from '@/figures/unitCircle/exactValues';
import { layoutUnitCircle } from '@/figures/unitCircle/layout';
import { goalAngles, sliderOf } from '@/figures/unitCircle/slider';
import { useTranslation } from '@/i18n';
import { colors, space } from '@/theme';

// Tall enough for a fraction, so that one appearing moves nothing.
const LINE_HEIGHT = 34;

function AngleControls({ figure, angle, onChange }) {
  const { t } = useTranslation();
  const { range, step } = sliderOf(figure);
  const [cosine, sine] = coordinatesTex(angle).map((tex) =>
    tex.includes('.') ? `\\approx ${tex}` : `=${tex}`,
  );
  const units = figure.unit === 'radians' ? ['degrees', 'radians'] : ['degrees'];
  const size = units.map((unit) => angleTex(angle, unit)).join('=');
  return (
    <>
      <View style={styles.line}>
        <Formula tex={`\\cos\\theta${cosine}`} size={16} color={colors.blue} display={false} />
        <Formula tex={`\\sin\\theta${sine}`} size={16} color={colors.green} display={false} />
      </View>
      <Slider
        label={t('solid.angle')}
        value={angle}
        min={range[0]}
        max={range[1]}
        step={step}
        onChange={onChange}
      >
        <View style={styles.line}>
          <Formula tex={`\\theta=${size}`} size={16} display={false} />
        </View>
      </Slider>
    </>
  );
}

export function UnitCircle({ figure, width, measure }) {
  const [slid, setSlid] = useState(null);
  const angle = slid?.figure === figure ? slid.angle : figure.angle;
  const drawing = useMemo(
    () => layoutUnitCircle({ ...figure, angle }, { width, measure }),
    [figure, angle, width, measure],
  );
  return (
    <View style={[styles.figure, { width }]}>
      {figure.goal && <Goal {...figure.goal} isFound={goalAngles(figure).includes(angle)} />}
      <Drawing drawing={drawing} description={figure.description} step={figure} />
      {figure.slider && (
        <AngleControls
          figure={figure}
          angle={angle}
          onChange={(to) => setSlid({ figure, angle: to })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: space.xs },
  line: {
    minHeight: LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});
