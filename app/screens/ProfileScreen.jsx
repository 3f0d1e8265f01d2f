import { TabScreen } from '@/Components/Navigation/TabScreen';

export function ProfileScreen() {
  return <TabScreen />;
}
