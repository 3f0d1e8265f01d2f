import { useCalculatorStore } from '@/stores/useCalculatorStore';

import { GraphTab } from './Graph/GraphTab';
import { ScientificTab } from './Scientific/ScientificTab';

// Lesson graphs need mathjs too. With an import() of their own, the bundler would load it at start-up.
export * as graphEquations from '@/figures/graph/equations';

export function CurrentTab() {
  const tab = useCalculatorStore((state) => state.tab);
  const graphsLoaded = useCalculatorStore((state) => state.graphsLoaded);
  return tab === 'graph' ? <GraphTab key={graphsLoaded} /> : <ScientificTab />;
}
