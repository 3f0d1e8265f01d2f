import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCalculatorTabs } from '@/Components/Calculator/loadCalculator';
import { layoutGraph } from '@/figures/graph/layout';
import { layoutScatter } from '@/figures/graph/scatter';
import { isGoalMet, startValues } from '@/figures/graph/sliders';
import { space } from '@/theme';

import { Drawing } from './Drawing';
import { Goal } from './Goal';
import { GraphSlider, Readouts } from './GraphControls';

const LAYOUTS = { graph: layoutGraph, scatter: layoutScatter };

/** The sliders' values, which go back to their starts when the figure changes. */
function useSliderValues(figure) {
  const starts = useMemo(() => startValues(figure), [figure]);
  const [moved, setMoved] = useState(null);
  const valuesIn = (state) => (state?.starts === starts ? state.values : starts);
  const move = (name, value) =>
    setMoved((state) => ({ starts, values: { ...valuesIn(state), [name]: value } }));
  return [valuesIn(moved), move];
}

export function Graph({ figure, width, compact, measure }) {
  const { description, sliders, goal } = figure;
  const equations = useCalculatorTabs()?.graphEquations;
  const [values, move] = useSliderValues(figure);
  const drawing = useMemo(
    () => LAYOUTS[figure.kind](figure, { width, compact, measure, equations, values }),
    [figure, width, compact, measure, equations, values],
  );
  const isFound = Boolean(goal && equations && isGoalMet(goal, values, equations));

  return (
    <View style={[styles.graph, { width }]}>
      {goal && <Goal prompt={goal.prompt} found={goal.found} isFound={isFound} />}
      {sliders && <Readouts figure={figure} values={values} equations={equations} />}
      <Drawing drawing={drawing} description={description} step={figure} />
      {sliders?.map((slider) => (
        <GraphSlider
          key={slider.name}
          slider={slider}
          values={values}
          equations={equations}
          onChange={(value) => move(slider.name, value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { gap: space.xs },
});
