import { useCalculatorStore } from '@/stores/useCalculatorStore';

import { GraphTab } from './Graph/GraphTab';
import { ScientificTab } from './Scientific/ScientificTab';

export function CurrentTab() {
  const tab = useCalculatorStore((state) => state.tab);
  const graphsLoaded = useCalculatorStore((state) => state.graphsLoaded);
  return tab === 'graph' ? <GraphTab key={graphsLoaded} /> : <ScientificTab />;
}
