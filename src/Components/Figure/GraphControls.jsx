import { StyleSheet, View } from 'react-native';

import { LeftToRight, Slider } from '@/Components/Common';
import { Formula, Prose, useSpoken } from '@/Components/Math';
import { curvesOf } from '@/figures/graph/curves';
import { colors, space, textStyles } from '@/theme';

// Tall enough for a fraction, so that one appearing moves nothing.
const LINE_HEIGHT = 34;

function NamedValue({ label, tex }) {
  return (
    <LeftToRight style={styles.named}>
      {label && <Prose text={label} color={colors.softInk} />}
      <Formula tex={tex} size={textStyles.body.fontSize} display={false} />
    </LeftToRight>
  );
}

/** The equations that the sliders change, each in its curve's colour, and any other readouts. */
export function Readouts({ figure, values, equations }) {
  if (!equations) return <View style={styles.line} />;
  const changing = curvesOf(figure).filter(
    ({ equation }) => equations.read(equation).parameters.length > 0,
  );
  return (
    <View>
      {changing.map(({ key, equation, color }) => (
        <View key={key} style={styles.line}>
          <Formula tex={equations.texOf(equation, values)} color={color} display={false} bold />
        </View>
      ))}
      {figure.readouts?.map(({ label, value }) => (
        <View key={value} style={styles.line}>
          <NamedValue label={label} tex={`=${equations.texOf(value, values)}`} />
        </View>
      ))}
    </View>
  );
}

export function GraphSlider({ slider, values, equations, onChange }) {
  const spoken = useSpoken();
  const { name, label, range, step = 1 } = slider;
  return (
    <Slider
      label={label ? spoken(label) : name}
      value={values[name]}
      min={range[0]}
      max={range[1]}
      step={step}
      onChange={onChange}
      style={styles.slider}
    >
      <NamedValue label={label} tex={`${name}=${equations?.texOf(name, values) ?? ''}`} />
    </Slider>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: LINE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  slider: { marginTop: space.xs },
  named: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
  },
});
