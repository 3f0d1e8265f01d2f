import { TabScreen } from '@/Components/Navigation/TabScreen';

export function TestsScreen() {
  return <TabScreen />;
}
